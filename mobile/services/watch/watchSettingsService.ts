import type { WatchSettings } from '@furrow/core';
import type { StoreApi } from 'zustand/vanilla';

import type { ServiceAdapters } from '../../adapters/adapters';
import { createDeviceState } from '../storage/storedState';

/** A watch is paired with the phone, so its settings belong to no account. */
export interface WatchSettingsService {
  store: StoreApi<WatchSettings>;
  /** Reads storage on the first call. */
  loadSettings(): Promise<WatchSettings>;
  updateSettings(changes: Partial<WatchSettings>): Promise<void>;
  /** Applies a change that the watch made at `at`, unless either device has made a later one. */
  applyGlovesChange(change: { at: number; isGlovesEnabled: boolean }): Promise<void>;
}

export function createWatchSettingsService({
  clock,
  keyValueStore,
}: ServiceAdapters): WatchSettingsService {
  const { store, loadState, updateState } = createDeviceState(keyValueStore, 'watch/settings');
  const glovesChangedAt = createDeviceState(keyValueStore, 'watch/glovesChangedAtMs');

  async function writeSettings(changes: Partial<WatchSettings>, atMs: number): Promise<void> {
    if ('isGlovesEnabled' in changes) await glovesChangedAt.writeState(atMs);
    await updateState((settings) => ({ ...settings, ...changes }));
  }

  return {
    store,
    loadSettings: loadState,
    updateSettings: (changes) => writeSettings(changes, clock.getNowMs()),

    async applyGlovesChange({ at, isGlovesEnabled }) {
      if (at >= (await glovesChangedAt.loadState())) await writeSettings({ isGlovesEnabled }, at);
    },
  };
}
