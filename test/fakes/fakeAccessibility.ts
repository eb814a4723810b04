import { createStore } from 'zustand/vanilla';

/** An `AccessibilityService` whose settings a test changes, and which records its requests. */
export function createFakeAccessibility(initialSettings = {}) {
  const settings = createStore(() => ({
    fontScale: 1,
    manualFontScale: 1,
    isBoldTextEnabled: false,
    isReduceMotionEnabled: false,
    isScreenReaderEnabled: false,
    ...initialSettings,
  }));
  const announcements = [];
  const focusedLabels = [];

  return {
    /** The announced messages, oldest first. */
    announcements,
    /** The accessible name of each element that received the focus, oldest first. */
    focusedLabels,
    updateSettings: (changes) => settings.setState(changes),
    getSettings: settings.getState,
    subscribe: settings.subscribe,
    announceMessage: (message) => void announcements.push(message),
    // The Jest preset's View is a class component, so a ref exposes its props.
    moveFocus: ({ props }) =>
      void focusedLabels.push(props['aria-label'] ?? props.accessibilityLabel),
  };
}

export const createScreenReader = () => createFakeAccessibility({ isScreenReaderEnabled: true });
