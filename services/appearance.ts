import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';
import type { Settings } from '../domain/settings';

/** Makes native controls and system bars follow `choice`. */
export function setNativeColorScheme(choice: Settings['theme']): void {
  if (Platform.OS === 'web') return;
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}

/** Sets the colour that shows behind the screens during a rotation. */
export function setWindowBackground(color: string): void {
  void setBackgroundColorAsync(color);
}
