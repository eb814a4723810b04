import type { Attempt } from '../../domain/attempts';
import type { Progress } from '../../domain/progress';
import type { Settings } from '../../domain/settings';
import type { Statistics } from '../../domain/statistics';
import { openHistory } from './history';
import type { KeyValueStore } from './keyValueStore';
import { parseProgress, parseSettings } from './schemas';
import { createValueWriter, readValue } from './storedValue';

const SETTINGS_KEY = 'settings';
const PROGRESS_KEY = 'progress';

/** The data read at launch, and methods that queue a write, return at once and never throw. */
export interface AppStorage {
  initialSettings: Settings;
  initialProgress: Progress;
  initialStatistics: Statistics;
  saveSettings(settings: Settings): void;
  saveProgress(progress: Progress): void;
  /** `statistics` already counts `attempt`. */
  saveAttempt(attempt: Attempt, statistics: Statistics): void;
  /** Removes the statistics and every attempt. */
  resetHistory(): void;
}

/** Never rejects: a key that cannot be loaded yields its default value. */
export async function openAppStorage(keyValueStore: KeyValueStore): Promise<AppStorage> {
  const [settings, progress, history] = await Promise.all([
    readValue(keyValueStore, SETTINGS_KEY),
    readValue(keyValueStore, PROGRESS_KEY),
    openHistory(keyValueStore),
  ]);
  const settingsWriter = createValueWriter(keyValueStore, SETTINGS_KEY, settings.isWritable);
  const progressWriter = createValueWriter(keyValueStore, PROGRESS_KEY, progress.isWritable);

  async function flushWriters(): Promise<void> {
    for (const writer of [progressWriter, settingsWriter, history]) {
      // A writer that fails keeps its unsaved data, and the next change flushes it again.
      await writer.flush().catch(() => undefined);
    }
  }

  // The first flush resumes a reset that an earlier run left incomplete.
  let queue = flushWriters();

  /** Runs `applyChange` inside the queue, so that no writer changes during its own flush. */
  function enqueueChange(applyChange: () => void): void {
    queue = queue.then(applyChange).then(flushWriters);
  }

  return {
    initialSettings: parseSettings(settings.data),
    initialProgress: parseProgress(progress.data),
    initialStatistics: history.initialStatistics,
    saveSettings: (data) => enqueueChange(() => settingsWriter.setData(data)),
    saveProgress: (data) => enqueueChange(() => progressWriter.setData(data)),
    saveAttempt: (attempt, statistics) =>
      enqueueChange(() => history.addAttempt(attempt, statistics)),
    resetHistory: () => enqueueChange(history.requestReset),
  };
}
