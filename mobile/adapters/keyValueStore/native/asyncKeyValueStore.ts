import type { KeyValueStore } from '@furrow/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

/** `AsyncStorage.multiGet` deduplicates its keys with `indexOf`, which takes quadratic time. */
const READ_BATCH_SIZE = 200;

export const asyncKeyValueStore: KeyValueStore = {
  ...AsyncStorage,
  async multiGet(keys) {
    const entries = [];
    // Sequential, because AsyncStorage merges concurrent reads into one list of keys.
    for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
      entries.push(...(await AsyncStorage.multiGet(keys.slice(index, index + READ_BATCH_SIZE))));
    }
    return entries;
  },
};
