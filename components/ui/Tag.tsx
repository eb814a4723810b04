import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccessibility } from '../../hooks/useAccessibility';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Text } from './Text';

interface TagProps {
  label: string;
}

/** Wider than an average bold character, so that the label has spare width (see `TextProps.grow`). */
const CHARACTER_WIDTH = 7.5;
const MIN_CHARACTER_COUNT = 3;

/** A short label, such as an interval's abbreviation, on a tinted background. */
export function Tag({ label }: TagProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useAccessibility();
  const characterCount = Math.max(label.length, MIN_CHARACTER_COUNT);
  return (
    <View
      style={[styles.tag, { minWidth: characterCount * CHARACTER_WIDTH * fontScale + SPACING.sm }]}
    >
      <Text variant="caption" weight="semibold" color="primary" align="center">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: { padding: 2, borderRadius: RADIUS.sm, backgroundColor: colors.primaryTint },
}));
