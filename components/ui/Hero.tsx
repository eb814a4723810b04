import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';

interface HeroProps {
  children: ReactNode;
  /** Shown in an inset panel at the bottom. */
  figures: ReactNode;
}

/** The saturated card that opens a result screen. Its text uses the `onHero` colour. */
export function Hero({ children, figures }: HeroProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={styles.hero}>
      {children}
      <View style={styles.panel}>{figures}</View>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xl, borderRadius: RADIUS.xl },
  panel: {
    marginTop: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.heroPanel,
  },
}));
