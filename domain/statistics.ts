import type { Attempt } from './attempts';
import { calculateSum } from './collections';
import { DIRECTIONS, INTERVALS, type Direction, type Interval } from './intervals';

export const MAX_RECENT_MISSES = 10;

export type IntervalStatId = `${Interval}:${Direction}`;

export interface Tally {
  attempts: number;
  correct: number;
}

export interface IntervalStat extends Tally {
  /** 0 to `MAX_RECENT_MISSES`. */
  recentMisses: number;
  /** How often each other interval was given as the answer. */
  incorrectAnswers: Partial<Record<Interval, number>>;
}

/** At most 39 entries, whatever the number of attempts. Describes all time or a single session. */
export type Statistics = Partial<Record<IntervalStatId, IntervalStat>>;

export interface IntervalTally extends Tally {
  interval: Interval;
}

const EMPTY_STAT: IntervalStat = { attempts: 0, correct: 0, recentMisses: 0, incorrectAnswers: {} };

export function getStatId(interval: Interval, direction: Direction): IntervalStatId {
  return `${interval}:${direction}`;
}

export function getStat(
  statistics: Statistics,
  interval: Interval,
  direction: Direction,
): IntervalStat {
  return statistics[getStatId(interval, direction)] ?? EMPTY_STAT;
}

export function applyAttempt(
  statistics: Statistics,
  { interval, direction, answer }: Pick<Attempt, 'interval' | 'direction' | 'answer'>,
): Statistics {
  const { attempts, correct, recentMisses, incorrectAnswers } = getStat(
    statistics,
    interval,
    direction,
  );
  const updatedStat: IntervalStat =
    answer === interval
      ? {
          attempts: attempts + 1,
          correct: correct + 1,
          recentMisses: Math.max(recentMisses - 1, 0),
          incorrectAnswers,
        }
      : {
          attempts: attempts + 1,
          correct,
          recentMisses: Math.min(recentMisses + 1, MAX_RECENT_MISSES),
          incorrectAnswers: { ...incorrectAnswers, [answer]: (incorrectAnswers[answer] ?? 0) + 1 },
        };
  return { ...statistics, [getStatId(interval, direction)]: updatedStat };
}

/** Returns a whole percentage, or null without attempts. */
export function calculateAccuracy({ attempts, correct }: Tally): number | null {
  return attempts === 0 ? null : Math.round((100 * correct) / attempts);
}

export function countMisses({ attempts, correct }: Tally): number {
  return attempts - correct;
}

function addTallies(tallies: readonly Tally[]): Tally {
  return {
    attempts: calculateSum(tallies.map((tally) => tally.attempts)),
    correct: calculateSum(tallies.map((tally) => tally.correct)),
  };
}

/** Returns one tally for each of the 13 intervals, summed over `directions`. */
export function tallyByInterval(
  statistics: Statistics,
  directions: readonly Direction[] = DIRECTIONS,
): IntervalTally[] {
  return INTERVALS.map((interval) => ({
    interval,
    ...addTallies(directions.map((direction) => getStat(statistics, interval, direction))),
  }));
}

export function calculateTotal(statistics: Statistics): Tally {
  return addTallies(tallyByInterval(statistics));
}

/** Lists the intervals with at least one miss, most misses first. */
export function listMissedIntervals(statistics: Statistics): IntervalTally[] {
  return tallyByInterval(statistics)
    .filter((tally) => countMisses(tally) > 0)
    .sort((left, right) => countMisses(right) - countMisses(left));
}

/** Returns the interval with the lowest accuracy, or undefined without misses. */
export function findHardestInterval(statistics: Statistics): Interval | undefined {
  return listMissedIntervals(statistics).sort(
    (left, right) => left.correct / left.attempts - right.correct / right.attempts,
  )[0]?.interval;
}
