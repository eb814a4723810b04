import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  spokenLabel?: string;
  isChecked: boolean;
  onPress: () => void;
}

/** A checkbox for a wrapping row. */
export function Chip({ label, spokenLabel, isChecked, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={spokenLabel ?? label}
      onPress={onPress}
      style={[styles.chip, isChecked && styles.checked]}
    >
      <Text variant="label" weight="medium" color={isChecked ? 'primary' : 'text'} align="center">
        {label}
      </Text>
      {isChecked && (
        // In the corner, the mark leaves the chip's width unchanged, so the row does not rewrap.
        <View style={styles.mark}>
          <Icon isInline name="check" size={12} color="onPrimary" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.md,
  },
  mark: {
    position: 'absolute',
    top: -3,
    right: -3,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
