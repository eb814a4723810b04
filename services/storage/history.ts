import type { Attempt } from '../../domain/attempts';
import type { Statistics } from '../../domain/statistics';
import { openAttemptLog } from './attemptLog';
import type { KeyValueStore } from './keyValueStore';
import { parseStats, type StatsData } from './schemas';
import { createValueWriter, readValue, serializeValue } from './storedValue';

const STATS_KEY = 'stats';
const RESET_MARKER: StatsData = { statistics: {}, isResetPending: true };

/** The statistics and the attempt log, which a reset removes together. Calls must not overlap. */
export interface History {
  initialStatistics: Statistics;
  /** `statistics` already counts `attempt`. */
  addAttempt(attempt: Attempt, statistics: Statistics): void;
  requestReset(): void;
  /** Completes a pending reset, then writes unsaved data. The next call retries what failed. */
  flush(): Promise<void>;
}

export async function openHistory(keyValueStore: KeyValueStore): Promise<History> {
  const [stats, attemptLog] = await Promise.all([
    readValue(keyValueStore, STATS_KEY),
    openAttemptLog(keyValueStore),
  ]);
  const storedStats = parseStats(stats.data);
  let statsWriter = createValueWriter<StatsData>(keyValueStore, STATS_KEY, stats.isWritable);
  let isResetPending = false;
  let isMarkerStored = storedStats.isResetPending;

  function requestReset(): void {
    isResetPending = true;
    // The reset removes the stored value, so a key that was read-only becomes writable.
    statsWriter = createValueWriter(keyValueStore, STATS_KEY, true);
    attemptLog.discardAttempts();
  }

  /** One atomic write erases the statistics and makes any later launch resume the reset. */
  async function writeResetMarker(): Promise<void> {
    try {
      await keyValueStore.setItem(STATS_KEY, serializeValue(RESET_MARKER));
      isMarkerStored = true;
    } catch {
      // Full storage rejects writes but allows removals.
      await keyValueStore.multiRemove([STATS_KEY]);
    }
  }

  async function completeReset(): Promise<void> {
    if (!isMarkerStored) await writeResetMarker();
    await attemptLog.removeStoredAttempts();
    await keyValueStore.multiRemove([STATS_KEY]);
    isMarkerStored = false;
    isResetPending = false;
  }

  if (isMarkerStored) requestReset();

  return {
    initialStatistics: isMarkerStored ? {} : storedStats.statistics,
    addAttempt(attempt, statistics) {
      statsWriter.setData({ statistics, isResetPending: false });
      attemptLog.appendAttempt(attempt);
    },
    requestReset,
    async flush() {
      if (isResetPending) await completeReset();
      try {
        await statsWriter.flush();
      } finally {
        await attemptLog.flush();
      }
    },
  };
}
