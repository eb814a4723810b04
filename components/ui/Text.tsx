import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { useAccessibility } from '../../hooks/useAccessibility';
import { hyphenateLongWords } from '../../i18n/hyphenation';
import type { ColorName } from '../../theme/colors';
import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
  type TextVariantStyle,
} from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

export interface TextProps {
  children: string | number;
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'center' | 'right';
  /**
   * Takes the free width of a row. Android's bold setting draws text wider than it was measured,
   * which clips a label that has no spare width.
   */
  grow?: boolean;
  isHeading?: boolean;
  style?: StyleProp<TextStyle>;
}

export function Text(props: TextProps): ReactElement {
  const {
    children,
    variant = 'body',
    weight,
    color = 'text',
    align,
    grow,
    isHeading,
    style,
  } = props;
  const { colors } = useTheme();
  const { fontScale, manualFontScale, isBoldTextEnabled, accessibilityLanguage, minLineWidth } =
    useAccessibility();
  const variantStyle: TextVariantStyle = TEXT_VARIANTS[variant];
  const families = FONT_FAMILIES[weight ?? variantStyle.weight];
  const maxScale = variantStyle.maxFontScale ?? Infinity;
  const scale = Math.min(manualFontScale, maxScale);
  const text = String(children);
  const displayedText = hyphenateLongWords(
    text,
    variantStyle.fontSize * Math.min(fontScale, maxScale),
    minLineWidth,
  );
  const isHyphenated = displayedText !== text;

  return (
    <NativeText
      // iOS keeps the old measurements when the text size changes, unless the element remounts.
      key={fontScale}
      role={isHeading ? 'heading' : undefined}
      aria-label={isHyphenated ? text : undefined}
      android_hyphenationFrequency={isHyphenated ? 'normal' : 'none'}
      accessibilityLanguage={accessibilityLanguage}
      maxFontSizeMultiplier={variantStyle.maxFontScale}
      style={[
        styles.text,
        grow && styles.grow,
        {
          color: colors[color],
          fontFamily: isBoldTextEnabled ? families.boldText : families.normal,
          fontSize: variantStyle.fontSize * scale,
          lineHeight: variantStyle.lineHeight * scale,
          textAlign: align,
        },
        style,
      ]}
    >
      {displayedText}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  grow: { flexGrow: 1 },
});
