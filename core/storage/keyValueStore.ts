/** Each key is one bound parameter, and SQLite allows 999 per statement before Android 12. */
const MAX_BATCH_KEY_COUNT = 900;

/**
 * `multiSet` and `multiRemove` are one transaction for up to `MAX_BATCH_KEY_COUNT` keys. A longer
 * list is committed in batches of that size, in order. Concurrent calls can finish in any order.
 */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  /** Android cannot read a `value` of more than 2 MB. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: readonly (readonly [string, string])[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export function splitIntoKeyBatches<T>(items: readonly T[]): T[][] {
  const batches: T[][] = [];
  for (let index = 0; index < items.length; index += MAX_BATCH_KEY_COUNT) {
    batches.push(items.slice(index, index + MAX_BATCH_KEY_COUNT));
  }
  return batches;
}

/** A named store of AsyncStorage 3. */
interface AsyncStorage extends Omit<KeyValueStore, 'multiGet' | 'multiSet' | 'multiRemove'> {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(valuesByKey: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export function createBatchedKeyValueStore(storage: AsyncStorage): KeyValueStore {
  return {
    getItem: storage.getItem,
    setItem: storage.setItem,
    removeItem: storage.removeItem,
    getAllKeys: storage.getAllKeys,

    async multiGet(keys) {
      const batches = await Promise.all(
        splitIntoKeyBatches(keys).map((batch) => storage.getMany(batch)),
      );
      return batches.flatMap((valuesByKey) => Object.entries(valuesByKey));
    },

    async multiSet(entries) {
      for (const batch of splitIntoKeyBatches(entries)) {
        await storage.setMany(Object.fromEntries(batch));
      }
    },

    async multiRemove(keys) {
      for (const batch of splitIntoKeyBatches(keys)) await storage.removeMany(batch);
    },
  };
}
