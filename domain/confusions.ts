import { calculateSum } from './collections';
import { DIRECTIONS, INTERVALS, sortIntervals, type Direction, type Interval } from './intervals';
import type { PracticeConfig } from './practiceConfig';
import { getStat, type Statistics } from './statistics';

/** `interval` was answered as `answer`, `count` times, in the listed `directions`. */
export interface Confusion {
  interval: Interval;
  answer: Interval;
  count: number;
  directions: Direction[];
}

function createConfusion(statistics: Statistics, interval: Interval, answer: Interval): Confusion {
  const getCount = (direction: Direction): number =>
    getStat(statistics, interval, direction).incorrectAnswers[answer] ?? 0;
  return {
    interval,
    answer,
    count: calculateSum(DIRECTIONS.map(getCount)),
    directions: DIRECTIONS.filter((direction) => getCount(direction) > 0),
  };
}

/** Lists every confusion that occurred, most frequent first. */
export function listConfusions(statistics: Statistics): Confusion[] {
  return INTERVALS.flatMap((interval) =>
    INTERVALS.map((answer) => createConfusion(statistics, interval, answer)),
  )
    .filter((confusion) => confusion.count > 0)
    .sort((left, right) => right.count - left.count);
}

/** Returns a practice of both intervals of each confusion, in the directions where it occurred. */
export function createConfusionPractice(
  confusions: readonly Confusion[],
  { instrument, octaves }: Pick<PracticeConfig, 'instrument' | 'octaves'>,
): PracticeConfig {
  return {
    intervals: sortIntervals(confusions.flatMap(({ interval, answer }) => [interval, answer])),
    directions: DIRECTIONS.filter((direction) =>
      confusions.some((confusion) => confusion.directions.includes(direction)),
    ),
    instrument,
    octaves,
  };
}
