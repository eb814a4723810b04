/** Android accepts a larger value but cannot read it back. */
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

type KeyPredicate = (key: string) => boolean;

export interface StorageOperation {
  type: 'read' | 'list' | 'write' | 'remove';
  /** Empty for "list". */
  key: string;
  /** The number of characters read or written. */
  size: number;
}

/** An in-memory `KeyValueStore` with AsyncStorage's limits and with fault injection. */
export function createMemoryKeyValueStore(initialEntries: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const operations: StorageOperation[] = [];
  let shouldFailRead: KeyPredicate = () => false;
  let shouldFailWrite: KeyPredicate = () => false;
  let shouldFailRemoval: KeyPredicate = () => false;
  let remainingMutationCount = Infinity;

  /** Completes asynchronously, and never after termination. */
  async function runOperation<Result>(operation: () => Result): Promise<Result> {
    await Promise.resolve();
    return remainingMutationCount > 0 ? operation() : new Promise<never>(() => {});
  }

  function removeItem(key: string) {
    if (shouldFailRemoval(key)) throw new Error(`Injected removal failure for key "${key}"`);
    entries.delete(key);
    operations.push({ type: 'remove', key, size: 0 });
    remainingMutationCount -= 1;
  }

  return {
    entries,
    /** The operations that succeeded, oldest first. */
    operations,

    getItem: (key: string) =>
      runOperation(() => {
        if (shouldFailRead(key)) throw new Error(`Injected read failure for key "${key}"`);
        const value = entries.get(key) ?? null;
        const size = value?.length ?? 0;
        if (size > MAX_READABLE_LENGTH) {
          throw new Error(`Value of key "${key}" exceeds ${MAX_READABLE_LENGTH} characters`);
        }
        operations.push({ type: 'read', key, size });
        return value;
      }),

    getAllKeys: () =>
      runOperation(() => {
        if (shouldFailRead('')) throw new Error('Injected failure of getAllKeys');
        const keys = [...entries.keys()];
        operations.push({ type: 'list', key: '', size: keys.join('').length });
        return keys;
      }),

    setItem: (key: string, value: string) =>
      runOperation(() => {
        if (shouldFailWrite(key)) throw new Error(`Injected write failure for key "${key}"`);
        entries.set(key, value);
        operations.push({ type: 'write', key, size: value.length });
        remainingMutationCount -= 1;
      }),

    /** Not atomic, as on iOS: a failure or termination leaves the later keys in place. */
    async multiRemove(keys: readonly string[]) {
      for (const key of keys) await runOperation(() => removeItem(key));
    },

    /** Rejects `getItem` for matching keys, and `getAllKeys` if the empty key matches. */
    failReads(predicate: KeyPredicate = () => true) {
      shouldFailRead = predicate;
    },

    /** Rejects `setItem` for matching keys. */
    failWrites(predicate: KeyPredicate = () => true) {
      shouldFailWrite = predicate;
    },

    /** Rejects `multiRemove` at the first matching key. */
    failRemovals(predicate: KeyPredicate = () => true) {
      shouldFailRemoval = predicate;
    },

    clearFailures() {
      shouldFailRead = shouldFailWrite = shouldFailRemoval = () => false;
    },

    /** Simulates process termination after `mutationCount` more keys are written or removed. */
    terminateAfter(mutationCount: number) {
      remainingMutationCount = Math.min(remainingMutationCount, mutationCount);
    },

    /** Returns a copy of `entries`, to create the store of the next launch from. */
    getSnapshot: (): Record<string, string> => Object.fromEntries(entries),
  };
}
