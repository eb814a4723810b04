import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type PressableProps } from 'react-native';
import type { Interval } from '../../domain/intervals';
import type { ColorName } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { TileSize } from './IntervalGrid';

export type TileAppearance =
  'answer' | 'locked' | 'correct' | 'incorrect' | 'unchecked' | 'checked';

interface IntervalTileProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'accessibilityHint' | 'disabled' | 'onPress'
> {
  interval: Interval;
  size: TileSize;
  appearance: TileAppearance;
}

const CONTENT: Record<TileAppearance, { label: ColorName; name: ColorName; icon?: IconName }> = {
  answer: { label: 'text', name: 'textSecondary' },
  locked: { label: 'text', name: 'textSecondary' },
  correct: { label: 'correct', name: 'correct', icon: 'check-circle' },
  incorrect: { label: 'incorrect', name: 'incorrect', icon: 'cancel' },
  unchecked: { label: 'text', name: 'textSecondary', icon: 'check-box-outline-blank' },
  checked: { label: 'primary', name: 'primary', icon: 'check-box' },
};

/** An answer button or a checkbox. Its accessible name is the interval's full name. */
export function IntervalTile({
  interval,
  size,
  appearance,
  ...touchableProps
}: IntervalTileProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const content = CONTENT[appearance];
  const name = t(`interval.name.${interval}`);
  const isLarge = size === 'large';
  return (
    <Touchable
      {...touchableProps}
      label={name}
      style={[styles.tile, styles[size], styles[appearance]]}
    >
      <TileText
        label={t(`interval.label.${interval}`)}
        name={name}
        isLarge={isLarge}
        labelColor={content.label}
        nameColor={content.name}
      />
      {content.icon && (
        <View style={styles.icon}>
          <Icon isInline name={content.icon} size={isLarge ? 20 : 16} color={content.name} />
        </View>
      )}
    </Touchable>
  );
}

interface TileTextProps {
  label: string;
  name: string;
  isLarge: boolean;
  labelColor: ColorName;
  nameColor: ColorName;
}

/** Memoized, because an answer locks all 13 tiles but recolours the text of two at most. */
const TileText = memo(function TileText(props: TileTextProps): ReactElement {
  const { label, name, isLarge, labelColor, nameColor } = props;
  return (
    <>
      <Text variant={isLarge ? 'title' : 'body'} weight="bold" color={labelColor} align="center">
        {label}
      </Text>
      <Text variant={isLarge ? 'label' : 'caption'} color={nameColor} align="center">
        {name}
      </Text>
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tile: { flex: 1, justifyContent: 'center', paddingVertical: SPACING.xs, borderWidth: 1.5 },
  compact: { minHeight: 48, borderRadius: RADIUS.md, paddingHorizontal: 1 },
  large: { minHeight: 76, borderRadius: RADIUS.lg, paddingHorizontal: SPACING.xs },
  icon: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  answer: { borderColor: colors.divider, backgroundColor: colors.card },
  locked: { borderColor: colors.divider },
  correct: { borderColor: colors.correct, backgroundColor: colors.correctTint },
  incorrect: { borderColor: colors.incorrect, backgroundColor: colors.incorrectTint },
  unchecked: { borderColor: colors.divider },
  checked: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
