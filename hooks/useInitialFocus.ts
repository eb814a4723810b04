import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useAccessibility } from './useAccessibility';
import { useServices } from './useServices';

/** Outlasts a screen or dialog transition, whose end would reset the focus. */
export const FOCUS_DELAY_MS = 550;

/** Returns a ref whose element gets the screen reader's focus after mounting. */
export function useInitialFocus(): RefObject<View | null> {
  const ref = useRef<View>(null);
  const { accessibility } = useServices();
  const { isScreenReaderEnabled } = useAccessibility();

  useEffect(() => {
    if (!isScreenReaderEnabled) return;
    const timer = setTimeout(() => {
      if (ref.current) accessibility.moveFocus(ref.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [accessibility, isScreenReaderEnabled]);

  return ref;
}
