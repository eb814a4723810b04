import { createStore } from 'zustand/vanilla';
import type {
  AccessibilityService,
  AccessibilitySettings,
} from '../services/accessibility/accessibilityService';

/**
 * Simulates what a browser lacks: text scaling, bold text and a screen reader, whose speech goes
 * to the console. Reduced motion follows the browser through `system`.
 */
export function createPreviewAccessibility(
  system: AccessibilityService,
  parameters: URLSearchParams,
): AccessibilityService {
  const fontScale = Number(parameters.get('fontScale')) || 1;
  const readSettings = (): AccessibilitySettings => ({
    fontScale,
    manualFontScale: fontScale,
    isBoldTextEnabled: parameters.get('boldText') === '1',
    isScreenReaderEnabled: parameters.get('screenReader') === '1',
    isReduceMotionEnabled: system.getSettings().isReduceMotionEnabled,
  });
  const settings = createStore(readSettings);
  system.subscribe(() => settings.setState(readSettings()));

  return {
    getSettings: settings.getState,
    subscribe: settings.subscribe,
    announceMessage: (message) => console.info(`Announcement: ${message}`),
    moveFocus: (element) => element.focus(),
  };
}
