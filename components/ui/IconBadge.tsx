import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';

export type Tone = 'primary' | 'correct' | 'incorrect';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconBadge({ icon, tone = 'primary', size = 36 }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
