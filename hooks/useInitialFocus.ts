import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { DURATION_MS } from '../theme/tokens';
import { useAccessibility } from './useAccessibility';
import { useServices } from './useServices';

/**
 * Returns a ref whose element gets the screen reader's focus after mounting, and again when
 * `focusKey` changes. The delay lets layout and screen transitions end, which would reset it.
 */
export function useInitialFocus(focusKey?: string | number): RefObject<View | null> {
  const ref = useRef<View>(null);
  const { accessibility } = useServices();
  const { isScreenReaderEnabled } = useAccessibility();

  useEffect(() => {
    if (!isScreenReaderEnabled) return;
    const timer = setTimeout(() => {
      if (ref.current) accessibility.moveFocus(ref.current);
    }, DURATION_MS.normal);
    return () => clearTimeout(timer);
  }, [accessibility, isScreenReaderEnabled, focusKey]);

  return ref;
}
