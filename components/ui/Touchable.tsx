import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useAccessibility } from '../../hooks/useAccessibility';

interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default press feedback. */
  pressedStyle?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: it has an accessible name, a role and press feedback. */
export function Touchable({ label, style, pressedStyle, ...props }: TouchableProps): ReactElement {
  const { isReduceMotionEnabled, accessibilityLanguage } = useAccessibility();
  const feedbackStyle = pressedStyle ?? [styles.dimmed, !isReduceMotionEnabled && styles.scaled];
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityLanguage={accessibilityLanguage}
      // Android's touch sound would cover the start of a note.
      android_disableSound
      style={({ pressed }) => [style, pressed && feedbackStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.98 }] },
});
