import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { useAccessibility } from '../../hooks/useAccessibility';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  color: ColorName;
  size?: number;
  /** Grows with the text size, for an icon beside a label. */
  isInline?: boolean;
}

export const ICON_FONT_ASSETS = MaterialIcons.font;
const MAX_INLINE_SCALE = 1.75;

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, color, size = 24, isInline }: IconProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useAccessibility();
  const scale = isInline ? Math.min(fontScale, MAX_INLINE_SCALE) : 1;
  return <MaterialIcons aria-hidden name={name} size={size * scale} color={colors[color]} />;
}
