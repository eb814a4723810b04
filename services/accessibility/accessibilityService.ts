import type { HostInstance } from 'react-native';

export interface AccessibilitySettings {
  /** The text size relative to the default. Layouts reflow by it. */
  fontScale: number;
  /** The part of `fontScale` that the platform does not apply to text by itself: 1 on a phone. */
  manualFontScale: number;
  isBoldTextEnabled: boolean;
  isReduceMotionEnabled: boolean;
  isScreenReaderEnabled: boolean;
}

export interface AccessibilityService {
  /** Returns the same object until a setting changes, as `useSyncExternalStore` requires. */
  getSettings(): AccessibilitySettings;
  subscribe(listener: () => void): () => void;
  /** Has the screen reader speak `message`. On iOS it is queued after the current speech. */
  announceMessage(message: string): void;
  /** Moves the screen reader's cursor to `element`. */
  moveFocus(element: HostInstance): void;
}
