import type { StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '../accountContext';
import { openAccountState } from '../storage/storedState';
import type { MapSettings } from './mapSettings';

/** The choices of the layers sheet. They stay on this phone. */
export interface MapSettingsService {
  store: StoreApi<MapSettings>;
  updateSettings(changes: Partial<MapSettings>): Promise<void>;
}

export async function openMapSettingsService(context: AccountContext): Promise<MapSettingsService> {
  const { store, updateState } = await openAccountState(context, 'mapSettings');

  return {
    store,
    async updateSettings(changes) {
      await updateState((settings) => ({ ...settings, ...changes }));
    },
  };
}
