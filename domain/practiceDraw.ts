import { calculateSum, createRange, getItemAt } from './collections';
import { INSTRUMENTS } from './instruments';
import type { Direction, Interval } from './intervals';
import type { PracticeConfig } from './practiceConfig';
import { createQuestion, type Question } from './questions';
import { pickItem, pickWeightedItem, shuffleItems, type Random } from './random';
import { getStat, type IntervalStat, type Statistics } from './statistics';

const PAIR_BATCH_SIZE = 10;

type IntervalWeight = (interval: Interval) => number;
type IntervalDraw = (getWeight: IntervalWeight) => Interval;

export function calculateWeight({ attempts, correct, recentMisses }: IntervalStat): number {
  const missRate = attempts === 0 ? 0 : 1 - correct / attempts;
  return 1 + 3 * missRate + 0.3 * recentMisses;
}

/** For three or more intervals: by weight, and never the same interval twice in a row. */
function createWeightedDraw(intervals: readonly Interval[], random: Random): IntervalDraw {
  let previousInterval: Interval | undefined;
  return (getWeight) => {
    const candidates = intervals.filter((interval) => interval !== previousInterval);
    previousInterval = pickWeightedItem(candidates, getWeight, random);
    return previousInterval;
  };
}

function createPairBatch(pair: readonly Interval[], getWeight: IntervalWeight): Interval[] {
  const heaviestFirst = [...pair].sort((left, right) => getWeight(right) - getWeight(left));
  const heavier = getItemAt(heaviestFirst, 0);
  const lighter = getItemAt(heaviestFirst, 1);
  const share = getWeight(heavier) / (getWeight(heavier) + getWeight(lighter));
  const heavierCount = Math.ceil(PAIR_BATCH_SIZE * share);
  return createRange(1, PAIR_BATCH_SIZE).map((count) =>
    count <= heavierCount ? heavier : lighter,
  );
}

/** For two intervals, where a ban on repeats would reveal every answer: shuffled batches. */
function createPairDraw(pair: readonly Interval[], random: Random): IntervalDraw {
  let batch: Interval[] = [];
  return (getWeight) => {
    if (batch.length === 0) batch = shuffleItems(createPairBatch(pair, getWeight), random);
    const interval = getItemAt(batch, 0);
    batch = batch.slice(1);
    return interval;
  };
}

/** Returns a function that draws the next question of a valid `config` from current statistics. */
export function createPracticeDraw(
  config: PracticeConfig,
  random: Random,
): (statistics: Statistics) => Question {
  const { intervals, directions, octaves } = config;
  const drawInterval =
    intervals.length === 2
      ? createPairDraw(intervals, random)
      : createWeightedDraw(intervals, random);

  return (statistics) => {
    const getWeight = (interval: Interval, direction: Direction): number =>
      calculateWeight(getStat(statistics, interval, direction));
    const getMeanWeight = (interval: Interval): number =>
      calculateSum(directions.map((direction) => getWeight(interval, direction))) /
      directions.length;

    const interval = drawInterval(getMeanWeight);
    const direction = pickWeightedItem(directions, (option) => getWeight(interval, option), random);
    const instrument =
      config.instrument === 'both' ? pickItem(INSTRUMENTS, random) : config.instrument;
    return createQuestion({ interval, direction, instrument }, octaves, random);
  };
}
