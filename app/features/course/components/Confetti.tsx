import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AnimatedView, type Animation } from '../../../../components/ui/AnimatedView';
import { createRange, getItemAt } from '../../../../domain/collections';
import { useAccessibility } from '../../../../hooks/useAccessibility';
import type { ColorName } from '../../../../theme/colors';
import { useTheme } from '../../../../theme/useTheme';

const PIECE_COUNT = 32;
const PIECE_COLORS: ColorName[] = ['accent', 'correct', 'primary', 'incorrect', 'accent'];
/** Outlasts the last star's animation delay. */
const START_DELAY_MS = 700;

/** Returns a value in [0, 1) that is evenly spread over consecutive indexes for an irrational `step`. */
function getQuasiRandomValue(index: number, step: number): number {
  return (index * step) % 1;
}

function createFallAnimation(index: number, distance: number): Animation {
  const drift = 120 * (getQuasiRandomValue(index, Math.SQRT2) - 0.5);
  return {
    animationName: {
      from: { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '0deg' }] },
      '80%': { opacity: 1 },
      to: {
        opacity: 0,
        transform: [
          { translateX: drift },
          { translateY: distance },
          { rotate: `${12 * drift}deg` },
        ],
      },
    },
    animationDelay: START_DELAY_MS + 600 * getQuasiRandomValue(index, Math.E),
    animationDuration: 1500 + 900 * getQuasiRandomValue(index, Math.sqrt(3)),
    animationTimingFunction: 'ease-in',
  };
}

/** Falls once over the whole screen. Renders nothing with reduced motion. */
export function Confetti(): ReactElement | null {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { isReduceMotionEnabled } = useAccessibility();
  if (isReduceMotionEnabled) return null;

  return (
    <View aria-hidden pointerEvents="none" testID="confetti" style={styles.area}>
      {createRange(0, PIECE_COUNT - 1).map((index) => (
        <AnimatedView
          key={index}
          animation={createFallAnimation(index, 0.8 * height)}
          style={[
            styles.piece,
            {
              left: `${(100 * index) / PIECE_COUNT}%`,
              backgroundColor: colors[getItemAt(PIECE_COLORS, index % PIECE_COLORS.length)],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  piece: { position: 'absolute', top: -16, width: 8, height: 14, borderRadius: 2 },
});
