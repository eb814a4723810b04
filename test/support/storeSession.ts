import { setImmediate } from 'node:timers/promises';
import { createAttempt } from '../../domain/attempts';
import { loadStores } from '../../store/stores';
import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore';

const FIRST_ANSWER_TIME = Date.UTC(2026, 2, 1, 9);
let createdAttemptCount = 0;

/** The memory store uses only microtasks, so the write queue is idle after one macrotask. */
export async function waitForWrites() {
  await setImmediate();
}

/** Returns a practice attempt with a unique id. It is correct unless `answer` says otherwise. */
export function createTestAttempt({ interval = 'm3', direction = 'asc', answer = interval } = {}) {
  createdAttemptCount += 1;
  return createAttempt(
    {
      question: { interval, direction, instrument: 'piano', lowMidi: 60 },
      answer,
      levelNumber: null,
      answeredAt: new Date(FIRST_ANSWER_TIME + createdAttemptCount * 1000),
    },
    () => 0.123456789,
  );
}

export function isAttemptKey(key) {
  return /^attempts(:\d+)?$/.test(key);
}

/** Lists the attempts under the head and all batch keys of `entries`, oldest first. */
export function listStoredAttempts(entries) {
  return Object.keys(entries)
    .filter(isAttemptKey)
    .flatMap((key) => JSON.parse(entries[key]).data.attempts)
    .sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
}

/** Loads the real stores over a memory store. `injectFaults` receives that store first. */
export async function launchSession(entries = {}, injectFaults = (_keyValueStore) => {}) {
  const keyValueStore = createMemoryKeyValueStore(entries);
  injectFaults(keyValueStore);
  const { settingsStore, progressStore, statisticsStore } = await loadStores(keyValueStore);

  async function readEntries() {
    await waitForWrites();
    return keyValueStore.getSnapshot();
  }

  return {
    keyValueStore,
    readEntries,
    readAttempts: async () => listStoredAttempts(await readEntries()),
    restart: async (injectNextFaults?) => launchSession(await readEntries(), injectNextFaults),
    getState: () => ({
      settings: settingsStore.getState().settings,
      progress: progressStore.getState().progress,
      statistics: statisticsStore.getState().statistics,
    }),
    recordAnswers(answerCount, attemptFields?) {
      const attempts = Array.from({ length: answerCount }, () => createTestAttempt(attemptFields));
      attempts.forEach((attempt) => statisticsStore.getState().recordAttempt(attempt));
      return attempts;
    },
    recordScore(levelNumber, score) {
      const playedAt = new Date(FIRST_ANSWER_TIME).toISOString();
      progressStore.getState().recordLevelResult({ levelNumber, score, playedAt });
    },
    updateSettings: settingsStore.getState().updateSettings,
    resetStatistics: statisticsStore.getState().resetStatistics,
  };
}
