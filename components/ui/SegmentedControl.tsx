import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Option extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option[];
  value: Option;
  onChange: (option: Option) => void;
  getLabel: (option: Option) => string;
  /** Shows icons instead of the labels. */
  getIcon?: (option: Option) => IconName;
}

export function SegmentedControl<Option extends string>(
  props: SegmentedControlProps<Option>,
): ReactElement {
  const { label, options, value, onChange, getLabel, getIcon } = props;
  const styles = useStyles();
  const { isStacked } = useLayout();
  const isColumn = isStacked && !getIcon;

  return (
    <View
      collapsable={false}
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isColumn && styles.row]}
    >
      {options.map((option) => {
        const isSelected = option === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            label={getLabel(option)}
            onPress={() => onChange(option)}
            style={[styles.segment, getIcon && styles.iconSegment, isSelected && styles.selected]}
          >
            {getIcon ? (
              <Icon name={getIcon(option)} size={22} color={color} />
            ) : (
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                align="center"
              >
                {getLabel(option)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { backgroundColor: colors.fill, borderRadius: RADIUS.md },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.md,
  },
  // Yoga stretches a row inside a row to the full width if any child of it can grow.
  iconSegment: { flexGrow: 0, alignItems: 'center' },
  selected: { borderColor: colors.primary, backgroundColor: colors.card },
}));
