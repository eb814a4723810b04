import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { RADIUS } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  trackColor?: ColorName;
}

/** Decorative: the text beside it gives the value. */
export function ProgressBar({ fraction, trackColor = 'divider' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      <View style={[styles.fill, { width: `${100 * fraction}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
