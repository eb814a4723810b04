import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import { Onest_800ExtraBold } from '@expo-google-fonts/onest/800ExtraBold';

export const FONT_ASSETS = {
  Onest_400Regular,
  Onest_500Medium,
  Onest_600SemiBold,
  Onest_700Bold,
  Onest_800ExtraBold,
};

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';
type FontFamily = keyof typeof FONT_ASSETS;

/** The system's Bold Text setting does not affect bundled fonts, so each weight has a heavier one. */
export const FONT_FAMILIES: Record<FontWeight, { normal: FontFamily; boldText: FontFamily }> = {
  regular: { normal: 'Onest_400Regular', boldText: 'Onest_600SemiBold' },
  medium: { normal: 'Onest_500Medium', boldText: 'Onest_700Bold' },
  semibold: { normal: 'Onest_600SemiBold', boldText: 'Onest_800ExtraBold' },
  bold: { normal: 'Onest_700Bold', boldText: 'Onest_800ExtraBold' },
};

export interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** Headings stop at the largest body size. Tab labels and labels in drawings stop sooner. */
  maxFontScale?: number;
}

export const TEXT_VARIANTS = {
  display: { fontSize: 28, lineHeight: 36, weight: 'bold', maxFontScale: 2 },
  title: { fontSize: 22, lineHeight: 28, weight: 'bold', maxFontScale: 2.6 },
  heading: { fontSize: 18, lineHeight: 24, weight: 'bold', maxFontScale: 3.2 },
  body: { fontSize: 16, lineHeight: 21, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 18, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  tab: { fontSize: 12, lineHeight: 16, weight: 'medium', maxFontScale: 1.3 },
  drawing: { fontSize: 10, lineHeight: 13, weight: 'semibold', maxFontScale: 1 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
