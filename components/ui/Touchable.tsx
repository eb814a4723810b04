import type { ReactElement, Ref } from 'react';
import {
  Platform,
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

/**
 * React Native gives VoiceOver the checkbox and radio roles and their states as English text in
 * every language. iOS itself translates a selected button.
 */
function getIosChoiceProps(props: Pick<PressableProps, 'role' | 'aria-checked'>): PressableProps {
  const isChoice = props.role === 'checkbox' || props.role === 'radio';
  if (Platform.OS !== 'ios' || !isChoice) return {};
  return {
    role: 'button',
    'aria-checked': undefined,
    'aria-selected': props['aria-checked'] === true,
  };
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
      {...getIosChoiceProps(props)}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.98 }] },
});
