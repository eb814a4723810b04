import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { useAccessibility } from '../../hooks/useAccessibility';
import { DURATION_MS } from '../../theme/tokens';

export type Animation = CSSAnimationProperties;

interface AnimatedViewProps {
  animation: Animation;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export const POP_ANIMATION: Animation = {
  animationName: {
    '0%': { opacity: 0, transform: [{ scale: 0.4 }] },
    '70%': { opacity: 1, transform: [{ scale: 1.15 }] },
    '100%': { opacity: 1, transform: [{ scale: 1 }] },
  },
  animationDuration: DURATION_MS.normal,
  animationFillMode: 'backwards',
};

/** Runs `animation` on mount. With reduced motion it shows `style` alone, as the final state. */
export function AnimatedView({ animation, children, style }: AnimatedViewProps): ReactElement {
  const { isReduceMotionEnabled } = useAccessibility();
  return (
    <Animated.View style={[style, isReduceMotionEnabled ? undefined : animation]}>
      {children}
    </Animated.View>
  );
}
