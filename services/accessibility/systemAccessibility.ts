import { AccessibilityInfo, Dimensions, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { AccessibilityService, AccessibilitySettings } from './accessibilityService';

/** Follows the system's settings for the lifetime of the process. */
export function createSystemAccessibility(): AccessibilityService {
  const settings = createStore<AccessibilitySettings>(() => ({
    fontScale: Dimensions.get('window').fontScale,
    manualFontScale: 1,
    isBoldTextEnabled: false,
    isReduceMotionEnabled: false,
    isScreenReaderEnabled: false,
  }));

  function updateSetting<Name extends keyof AccessibilitySettings>(
    name: Name,
    value: AccessibilitySettings[Name],
  ): void {
    settings.setState((state) => (state[name] === value ? state : { ...state, [name]: value }));
  }

  function subscribeToSetting(
    name: 'isBoldTextEnabled' | 'isReduceMotionEnabled' | 'isScreenReaderEnabled',
    eventName: 'boldTextChanged' | 'reduceMotionChanged' | 'screenReaderChanged',
  ): void {
    void AccessibilityInfo[name]().then((value) => updateSetting(name, value));
    AccessibilityInfo.addEventListener(eventName, (value) => updateSetting(name, value));
  }

  Dimensions.addEventListener('change', ({ window }) =>
    updateSetting('fontScale', window.fontScale),
  );
  subscribeToSetting('isReduceMotionEnabled', 'reduceMotionChanged');
  subscribeToSetting('isScreenReaderEnabled', 'screenReaderChanged');
  if (Platform.OS === 'ios') subscribeToSetting('isBoldTextEnabled', 'boldTextChanged');

  return {
    getSettings: settings.getState,
    subscribe: settings.subscribe,
    // The only announcement mechanism: a live region beside it would speak twice on Android.
    announceMessage(message) {
      if (Platform.OS === 'web') return;
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    },
    moveFocus(element) {
      if (Platform.OS === 'web') return;
      AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
    },
  };
}
