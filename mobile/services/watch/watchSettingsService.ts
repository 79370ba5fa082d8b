import {
  DEFAULT_WATCH_SETTINGS,
  watchSettingsSchema,
  type KeyValueStore,
  type WatchSettings,
} from '@furrow/core';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createStoredValue } from '../storage/storedValue';

/** A watch is paired with the phone, so its settings belong to no account. */
export interface WatchSettingsService {
  store: StoreApi<WatchSettings>;
  /** Reads storage on the first call. */
  loadSettings(): Promise<WatchSettings>;
  updateSettings(changes: Partial<WatchSettings>): Promise<void>;
}

export function createWatchSettingsService(keyValueStore: KeyValueStore): WatchSettingsService {
  const storedSettings = createStoredValue(keyValueStore, 'watch/settings', watchSettingsSchema);
  const store = createStore(() => DEFAULT_WATCH_SETTINGS);
  const mutex = new Mutex();
  let isLoaded = false;

  async function readSettings(): Promise<WatchSettings> {
    if (!isLoaded) store.setState((await storedSettings.readValue()) ?? DEFAULT_WATCH_SETTINGS);
    isLoaded = true;
    return store.getState();
  }

  return {
    store,
    loadSettings: () => mutex.runExclusive(readSettings),
    updateSettings: (changes) =>
      mutex.runExclusive(async () => {
        await storedSettings.writeValue({ ...(await readSettings()), ...changes });
        store.setState(changes);
      }),
  };
}
