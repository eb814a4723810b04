import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createRange } from '../../domain/collections';
import { SPACING } from '../../theme/tokens';

interface ColumnsProps {
  children: ReactNode;
  columnCount: number;
  gap?: number;
}

/** Lays its children out in rows of `columnCount` equal columns. */
export function Columns({ children, columnCount, gap = SPACING.sm }: ColumnsProps): ReactElement {
  const cells = Children.toArray(children);
  if (columnCount === 1) return <View style={{ gap }}>{cells}</View>;
  return (
    <View style={{ gap }}>
      {createRange(0, Math.ceil(cells.length / columnCount) - 1).map((rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {createRange(0, columnCount - 1).map((columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[rowIndex * columnCount + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
