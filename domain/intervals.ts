/** Ordered by size: an interval's index is its number of semitones. */
export const INTERVALS = [
  'P1',
  'm2',
  'M2',
  'm3',
  'M3',
  'P4',
  'TT',
  'P5',
  'm6',
  'M6',
  'm7',
  'M7',
  'P8',
] as const;
export type Interval = (typeof INTERVALS)[number];

export const DIRECTIONS = ['asc', 'desc', 'harm'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const SEMITONES_PER_OCTAVE = 12;

export function getSemitoneCount(interval: Interval): number {
  return INTERVALS.indexOf(interval);
}

/** Returns the distinct members of `intervals`, smallest first. */
export function sortIntervals(intervals: readonly Interval[]): Interval[] {
  return INTERVALS.filter((interval) => intervals.includes(interval));
}
