import { parseJson, type KeyValueStore } from '@furrow/core';
import type { z } from 'zod';

export interface StoredValue<T> {
  /** Resolves to null when the key is missing or fails the schema. A storage error rejects. */
  readValue(): Promise<T | null>;
  writeValue(value: T): Promise<void>;
  removeValue(): Promise<void>;
}

/** One JSON value that stays on this phone. Synced records go through `RecordRepository`. */
export function createStoredValue<T>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: z.ZodType<T>,
): StoredValue<T> {
  return {
    readValue: async () => parseJson(await keyValueStore.getItem(key), schema),
    writeValue: (value) => keyValueStore.setItem(key, JSON.stringify(value)),
    removeValue: () => keyValueStore.removeItem(key),
  };
}
