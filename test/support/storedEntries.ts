import { DIRECTIONS, INTERVALS } from '../../domain/intervals';
import { applyLevelResult } from '../../domain/progress';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { applyAttempt } from '../../domain/statistics';
import { serializeValue } from '../../services/storage/storedValue';
import { createSeededRandom } from './seededRandom';

/** Returns storage entries. `scores` lists the best score of level 1, level 2 and so on. */
export function createStoredEntries({ settings = {}, scores = [], statistics = {} } = {}) {
  const progress = scores
    .map((score, index) => ({ levelNumber: index + 1, score, playedAt: new Date().toISOString() }))
    .reduce(applyLevelResult, {});
  return {
    settings: serializeValue({ ...DEFAULT_SETTINGS, ...settings }),
    progress: serializeValue(progress),
    stats: serializeValue({ statistics, isResetPending: false }),
  };
}

/** Simulates a learner who mistakes an interval for a neighbour, most often in the middle sizes. */
export function createLearnerStatistics(directions = DIRECTIONS) {
  const random = createSeededRandom(7);
  const missRates = [0.01, 0.2, 0.15, 0.3, 0.15, 0.3, 0.25, 0.08, 0.5, 0.35, 0.3, 0.2, 0.03];
  return INTERVALS.flatMap((interval, index) =>
    directions.flatMap((direction) => {
      const attemptCount = direction === 'harm' && index < 3 ? 0 : 10 + Math.floor(20 * random());
      const neighbour = INTERVALS[index + (index % 2 === 0 && index < 12 ? 1 : -1)];
      return Array.from({ length: attemptCount }, () => ({
        interval,
        direction,
        answer: random() < missRates[index] ? neighbour : interval,
      }));
    }),
  ).reduce(applyAttempt, {});
}
