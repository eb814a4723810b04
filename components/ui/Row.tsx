import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/tokens';

interface RowProps {
  children: ReactNode;
  /** Moves children that do not fit to the next line. */
  wrap?: boolean;
  gap?: number;
  style?: StyleProp<ViewStyle>;
}

/**
 * Directly inside another row, a row with a growing child takes the full width on a phone, though
 * not in a browser. Put a plain `View` between the two.
 */
export function Row({ children, wrap, gap = SPACING.sm, style }: RowProps): ReactElement {
  return <View style={[styles.row, wrap && styles.wrap, { gap }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
