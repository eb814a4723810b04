import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createRange } from '../../domain/collections';
import type { Interval } from '../../domain/intervals';
import { useAccessibility } from '../../hooks/useAccessibility';

export type TileSize = 'compact' | 'large';
/** `short` has height for compact tiles only. `column` is a tall area that the tiles fill. */
export type GridSpace = 'regular' | 'short' | 'column';

interface IntervalGridProps {
  /** Smallest first. */
  intervals: readonly Interval[];
  width: number;
  space?: GridSpace;
  renderTile: (interval: Interval, size: TileSize) => ReactElement;
}

/** Keeps the minor and major form of each interval side by side. */
const FAMILY_ROWS: Interval[][] = [
  ['P1', 'm2', 'M2'],
  ['m3', 'M3'],
  ['P4', 'TT', 'P5'],
  ['m6', 'M6'],
  ['m7', 'M7', 'P8'],
];
const MAX_TWO_COLUMN_COUNT = 8;
const MAX_SHORT_LIST_COUNT = 3;
const MAX_LARGE_TILE_COUNT = 6;
/** Widths at the default text size. */
const MIN_THREE_COLUMN_WIDTH = 240;
const MIN_TWO_COLUMN_WIDTH = 180;

function arrangeRows(
  intervals: readonly Interval[],
  unscaledWidth: number,
  space: GridSpace,
): Interval[][] {
  if (intervals.length > MAX_TWO_COLUMN_COUNT && unscaledWidth >= MIN_THREE_COLUMN_WIDTH) {
    return FAMILY_ROWS.map((row) => row.filter((interval) => intervals.includes(interval))).filter(
      (row) => row.length > 0,
    );
  }
  const isShortList = space === 'column' && intervals.length <= MAX_SHORT_LIST_COUNT;
  const columnCount = unscaledWidth < MIN_TWO_COLUMN_WIDTH || isShortList ? 1 : 2;
  return createRange(0, Math.ceil(intervals.length / columnCount) - 1).map((rowIndex) =>
    intervals.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

export function IntervalGrid({
  intervals,
  width,
  space = 'regular',
  renderTile,
}: IntervalGridProps): ReactElement {
  const { fontScale } = useAccessibility();
  const size = space === 'short' || intervals.length > MAX_LARGE_TILE_COUNT ? 'compact' : 'large';
  return (
    <View style={styles.grid}>
      {arrangeRows(intervals, width / fontScale, space).map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((interval) => renderTile(interval, size))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: 6 },
  row: { flexGrow: 1, flexDirection: 'row', gap: 6 },
});
