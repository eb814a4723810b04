import type { Attempt } from '../../domain/attempts';
import type { KeyValueStore } from './keyValueStore';
import { parseHead, type HeadData } from './schemas';
import { readValue, serializeValue } from './storedValue';

const HEAD_KEY = 'attempts';
const BATCH_KEY_PREFIX = 'attempts:';
const BATCH_SIZE = 100;

/** The newest attempts under `HEAD_KEY` and the older ones in batches. Calls must not overlap. */
export interface AttemptLog {
  appendAttempt(attempt: Attempt): void;
  /** Empties the in-memory list; `removeStoredAttempts` deletes the keys. */
  discardAttempts(): void;
  removeStoredAttempts(): Promise<void>;
  /** Writes unsaved attempts. After a rejection they stay unsaved, so the next call retries. */
  flush(): Promise<void>;
}

async function listBatchKeys(keyValueStore: KeyValueStore): Promise<string[]> {
  return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(BATCH_KEY_PREFIX));
}

/** Returns 0 when there is no batch. */
async function findHighestBatchIndex(keyValueStore: KeyValueStore): Promise<number> {
  return (await listBatchKeys(keyValueStore))
    .map((key) => Number(key.slice(BATCH_KEY_PREFIX.length)))
    .filter(Number.isSafeInteger)
    .reduce((highestIndex, index) => Math.max(highestIndex, index), 0);
}

export async function openAttemptLog(keyValueStore: KeyValueStore): Promise<AttemptLog> {
  const head = await readValue(keyValueStore, HEAD_KEY);
  let { nextBatchIndex, attempts } = parseHead(head.data);
  let isHeadWritable = head.isWritable;
  let hasUnsavedAttempts = false;
  /** The batch key reserved for the oldest `BATCH_SIZE` items of `attempts`. */
  let reservedBatchKey: string | null = null;

  async function writeOldestAttempts(): Promise<void> {
    const text = serializeValue({ attempts: attempts.slice(0, BATCH_SIZE) });
    while (reservedBatchKey === null) {
      const index = nextBatchIndex ?? (await findHighestBatchIndex(keyValueStore));
      nextBatchIndex = index + 1;
      const key = `${BATCH_KEY_PREFIX}${index}`;
      // A run with a read-only head may have used this key. Equal text means that a run was
      // terminated between writing this batch and writing the head.
      const storedText = await keyValueStore.getItem(key);
      if (storedText === null || storedText === text) reservedBatchKey = key;
    }
    await keyValueStore.setItem(reservedBatchKey, text);
  }

  async function moveFullBatches(): Promise<void> {
    while (attempts.length > BATCH_SIZE) {
      await writeOldestAttempts();
      attempts = attempts.slice(BATCH_SIZE);
      reservedBatchKey = null;
    }
  }

  function writeHead(): Promise<void> {
    const data: HeadData = { nextBatchIndex, attempts };
    return keyValueStore.setItem(HEAD_KEY, serializeValue(data));
  }

  return {
    appendAttempt(attempt) {
      attempts = [...attempts, attempt];
      hasUnsavedAttempts = true;
    },
    discardAttempts() {
      attempts = [];
      hasUnsavedAttempts = false;
    },
    async removeStoredAttempts() {
      await keyValueStore.multiRemove([HEAD_KEY, ...(await listBatchKeys(keyValueStore))]);
      isHeadWritable = true;
      nextBatchIndex = null;
      reservedBatchKey = null;
    },
    async flush() {
      if (!hasUnsavedAttempts) return;
      try {
        await moveFullBatches();
      } finally {
        // After a failed move the head exceeds `BATCH_SIZE`, so that no attempt is dropped.
        await (isHeadWritable ? writeHead() : writeOldestAttempts());
      }
      hasUnsavedAttempts = false;
    },
  };
}
