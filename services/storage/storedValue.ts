import * as v from 'valibot';
import type { KeyValueStore } from './keyValueStore';

const FORMAT_VERSION = 1;

const envelopeSchema = v.object({ version: v.number(), data: v.optional(v.unknown()) });

export interface ReadResult {
  /** Not validated yet. Undefined when the value is missing, corrupt, unreadable or newer. */
  data: unknown;
  /** False when the key may hold valid data that this run could not load. */
  isWritable: boolean;
}

export interface ValueWriter<Data> {
  /** Replaces the data that the next `flush` writes. */
  setData(data: Data): void;
  /** Writes unsaved data. After a rejection the data stays unsaved, so the next call retries. */
  flush(): Promise<void>;
}

export function serializeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

function deserializeValue(text: string | null): ReadResult {
  try {
    const { version, data } = v.parse(envelopeSchema, JSON.parse(text ?? 'null'));
    return {
      data: version === FORMAT_VERSION ? data : undefined,
      isWritable: version <= FORMAT_VERSION,
    };
  } catch {
    return { data: undefined, isWritable: true };
  }
}

/** Never rejects. */
export async function readValue(keyValueStore: KeyValueStore, key: string): Promise<ReadResult> {
  try {
    return deserializeValue(await keyValueStore.getItem(key));
  } catch {
    return { data: undefined, isWritable: false };
  }
}

export function createValueWriter<Data>(
  keyValueStore: KeyValueStore,
  key: string,
  isWritable: boolean,
): ValueWriter<Data> {
  let unsavedData: Data | undefined;
  return {
    setData(data) {
      unsavedData = data;
    },
    async flush() {
      if (!isWritable || unsavedData === undefined) return;
      await keyValueStore.setItem(key, serializeValue(unsavedData));
      unsavedData = undefined;
    },
  };
}
