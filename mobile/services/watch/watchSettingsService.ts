import type { KeyValueStore, WatchSettings } from '@furrow/core';
import type { StoreApi } from 'zustand/vanilla';

import { createDeviceState } from '../storage/storedState';

/** A watch is paired with the phone, so its settings belong to no account. */
export interface WatchSettingsService {
  store: StoreApi<WatchSettings>;
  /** Reads storage on the first call. */
  loadSettings(): Promise<WatchSettings>;
  updateSettings(changes: Partial<WatchSettings>): Promise<void>;
}

export function createWatchSettingsService(keyValueStore: KeyValueStore): WatchSettingsService {
  const { store, loadState, updateState } = createDeviceState(keyValueStore, 'watch/settings');

  return {
    store,
    loadSettings: loadState,
    async updateSettings(changes) {
      await updateState((settings) => ({ ...settings, ...changes }));
    },
  };
}
