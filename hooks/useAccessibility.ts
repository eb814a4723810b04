import { createContext } from 'react';
import type { AccessibilitySettings } from '../services/accessibility/accessibilityService';
import { useRequiredContext } from './useRequiredContext';

export interface Accessibility extends AccessibilitySettings {
  /** The language for VoiceOver's voice, set only while it differs from the system's language. */
  accessibilityLanguage: string | undefined;
  /** The width of a line of text inside a card, in the narrower orientation. */
  minLineWidth: number;
}

export const AccessibilityContext = createContext<Accessibility | null>(null);

export function useAccessibility(): Accessibility {
  return useRequiredContext(AccessibilityContext, 'AccessibilityContext');
}
