import type { InstrumentChoice } from './instruments';
import type { Direction, Interval } from './intervals';

export interface PracticeConfig {
  intervals: readonly Interval[];
  directions: readonly Direction[];
  instrument: InstrumentChoice;
  /** Empty means any octave. */
  octaves: readonly number[];
}

export type PracticeConfigError = 'tooFewIntervals' | 'noDirection';

export function findPracticeConfigError(config: PracticeConfig): PracticeConfigError | null {
  if (config.intervals.length < 2) return 'tooFewIntervals';
  if (config.directions.length === 0) return 'noDirection';
  return null;
}
