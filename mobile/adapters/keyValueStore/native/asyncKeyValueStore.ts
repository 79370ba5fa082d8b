import { splitIntoKeyBatches, type KeyValueStore } from '@furrow/core';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** A named store is a SQLite database on both platforms. */
const storage = createAsyncStorage('furrow');

export const asyncKeyValueStore: KeyValueStore = {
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
