import type { ReactElement, Ref } from 'react';
import { StyleSheet, type StyleProp, type View, type ViewStyle } from 'react-native';
import { useAccessibility } from '../../hooks/useAccessibility';
import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { IconName } from './Icon';
import { IconLabel } from './IconLabel';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  filled: { background: 'primary', text: 'onPrimary' },
  tonal: { background: 'primaryTint', text: 'primary' },
  destructive: { background: 'incorrectTint', text: 'incorrect' },
  disabled: { background: 'fill', text: 'textSecondary' },
} satisfies Record<string, { background: ColorName; text: ColorName }>;

/** Above this text scale the label needs the icon's width. */
const MAX_ICON_FONT_SCALE = 2;

interface ButtonProps {
  label: string;
  /** The accessible name, when `label` is unclear without its surroundings. */
  spokenLabel?: string;
  onPress: () => void;
  icon?: IconName;
  variant?: Exclude<keyof typeof VARIANT_COLORS, 'disabled'>;
  isCompact?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    spokenLabel,
    icon,
    variant = 'filled',
    isCompact,
    style,
    ...touchableProps
  } = props;
  const { colors } = useTheme();
  const { fontScale } = useAccessibility();
  const { background, text } = VARIANT_COLORS[props.disabled ? 'disabled' : variant];
  return (
    <Touchable
      {...touchableProps}
      label={spokenLabel ?? label}
      style={[
        isCompact ? styles.compact : styles.regular,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <IconLabel
        isCentered
        icon={fontScale > MAX_ICON_FONT_SCALE ? undefined : icon}
        iconSize={isCompact ? 18 : 22}
        variant={isCompact ? 'label' : 'body'}
        weight="semibold"
        color={text}
      >
        {label}
      </IconLabel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  regular: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
  },
  compact: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
});
