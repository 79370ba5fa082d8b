import { splitIntoKeyBatches } from '@furrow/core';
import legacyStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { LegacyStore } from '../legacyStore';

/**
 * On Android, AsyncStorage 3 copies the database `RKStorage` to `AsyncStorage`, and there copies
 * its table to a new one. `clear` empties only that last copy, so the files are deleted instead.
 */
const ANDROID_FILE_NAMES = ['RKStorage', 'AsyncStorage'].flatMap((databaseName) =>
  ['', '-journal', '-shm', '-wal'].map((suffix) => databaseName + suffix),
);

/** The default export of AsyncStorage 3 reads what AsyncStorage 2 wrote. */
export const asyncLegacyStore: LegacyStore = {
  async readEntries() {
    const entries: [string, string][] = [];
    for (const keys of splitIntoKeyBatches(await legacyStorage.getAllKeys())) {
      for (const [key, value] of Object.entries(await legacyStorage.getMany(keys))) {
        if (value !== null) entries.push([key, value]);
      }
    }
    return entries;
  },

  async eraseStore() {
    if (Platform.OS !== 'android') return legacyStorage.clear();
    for (const fileName of ANDROID_FILE_NAMES) {
      const file = new File(Paths.document.parentDirectory, 'databases', fileName);
      if (file.exists) file.delete();
    }
  },
};
