import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { IconLabel } from './IconLabel';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  spokenLabel?: string;
  isChecked: boolean;
  onPress: () => void;
}

/** A checkbox in the shape of a pill, for a wrapping row. */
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
      <IconLabel
        isCentered
        icon={isChecked ? 'check' : undefined}
        iconSize={16}
        variant="label"
        weight={isChecked ? 'semibold' : 'medium'}
        color={isChecked ? 'primary' : 'text'}
      >
        {label}
      </IconLabel>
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
    borderRadius: RADIUS.xl,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
