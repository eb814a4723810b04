import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createRange } from '../../domain/collections';
import { MAX_STARS } from '../../domain/scoring';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

interface StarsProps {
  earnedCount: number;
  size: number;
  totalCount?: number;
  emptyColor?: ColorName;
}

const VIEW_BOX_SIZE = 24;
const STAR_PATH = 'M12 2.2l3 6.4 7 .9-5.1 4.8 1.3 7L12 17.9l-6.2 3.4 1.3-7L2 9.5l7-.9z';

/** Decorative: the enclosing element's label gives the count. */
export function Stars({
  earnedCount,
  size,
  totalCount = MAX_STARS,
  emptyColor = 'outline',
}: StarsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={size * totalCount}
        height={size}
        viewBox={`0 0 ${VIEW_BOX_SIZE * totalCount} ${VIEW_BOX_SIZE}`}
      >
        {createRange(0, totalCount - 1).map((index) => (
          <Path
            key={index}
            d={STAR_PATH}
            transform={`translate(${index * VIEW_BOX_SIZE})`}
            fill={index < earnedCount ? colors.accent : 'none'}
            stroke={colors[index < earnedCount ? 'accentOutline' : emptyColor]}
            strokeWidth={(1.2 * VIEW_BOX_SIZE) / size}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
