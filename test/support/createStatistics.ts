import { applyAttempt } from '../../domain/statistics';

/** Applies rows of `[interval, direction, answer, count]` in order to empty statistics. */
export function createStatistics(...rows) {
  return rows
    .flatMap(([interval, direction, answer, count]) =>
      Array(count).fill({ interval, direction, answer }),
    )
    .reduce(applyAttempt, {});
}
