import { createRange, getItemAt } from './collections';
import type { Instrument } from './instruments';
import type { Interval } from './intervals';
import type { Level } from './levels';
import { createQuestion, type Question } from './questions';
import { shuffleItems, type Random } from './random';
import { QUESTIONS_PER_LEVEL } from './scoring';

export interface LevelOptions {
  instrument: Instrument;
  octaves: readonly number[];
}

/** Fills a level with `items` in random order. Their counts differ by at most one. */
function distributeEvenly<Item>(items: readonly Item[], random: Random): Item[] {
  const surplusOrder = shuffleItems(items, random);
  const repeatedItems = createRange(0, QUESTIONS_PER_LEVEL - 1).map((index) =>
    getItemAt(surplusOrder, index % items.length),
  );
  return shuffleItems(repeatedItems, random);
}

function hasThreeInARow(intervals: readonly Interval[]): boolean {
  return intervals.some(
    (interval, index) => interval === intervals[index + 1] && interval === intervals[index + 2],
  );
}

export function createLevelQuestions(
  level: Level,
  { instrument, octaves }: LevelOptions,
  random: Random,
): Question[] {
  // Rejection sampling keeps all valid orders equally likely. Two intervals need about 23 draws.
  let intervals: Interval[];
  do {
    intervals = distributeEvenly(level.intervals, random);
  } while (hasThreeInARow(intervals));

  const directions = distributeEvenly(level.directions, random);
  return intervals.map((interval, index) =>
    createQuestion(
      { interval, direction: getItemAt(directions, index), instrument },
      octaves,
      random,
    ),
  );
}
