import { GRID_SIZES_M } from '@furrow/core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '../accountContext';
import { getAccountPrefix } from '../storage/storageKeys';
import { createStoredValue } from '../storage/storedValue';

export const BASE_STYLES = ['satellite', 'outdoors'] as const;

const mapSettingsSchema = z.object({
  baseStyle: z.enum(BASE_STYLES).default('satellite'),
  gridSizeM: z.literal(GRID_SIZES_M).default(10),
  isGridVisible: z.boolean().default(false),
  isLiveHeatmapVisible: z.boolean().default(false),
  isHuntDetailHeatmapVisible: z.boolean().default(false),
  areEarlierHuntsVisible: z.boolean().default(true),
  arePermissionsVisible: z.boolean().default(true),
});

export type MapSettings = z.infer<typeof mapSettingsSchema>;

/** The choices of the layers sheet. They stay on this phone. */
export interface MapSettingsService {
  store: StoreApi<MapSettings>;
  updateSettings(changes: Partial<MapSettings>): Promise<void>;
}

export async function openMapSettingsService({
  adapters,
  userId,
}: AccountContext): Promise<MapSettingsService> {
  const key = `${getAccountPrefix(userId)}mapSettings`;
  const storedSettings = createStoredValue(adapters.keyValueStore, key, mapSettingsSchema);
  const initialSettings = (await storedSettings.readValue()) ?? mapSettingsSchema.parse({});
  const store = createStore(() => initialSettings);
  const mutex = new Mutex();

  return {
    store,
    updateSettings: (changes) =>
      mutex.runExclusive(async () => {
        await storedSettings.writeValue({ ...store.getState(), ...changes });
        store.setState(changes);
      }),
  };
}
