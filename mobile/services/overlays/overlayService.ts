import { overlayImageKeySchema } from '@furrow/core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '../accountContext';
import { getMediaPath } from '../media/mediaPaths';
import { getAccountPrefix } from '../storage/storageKeys';
import { createStoredValue } from '../storage/storedValue';
import type { SyncService } from '../sync/syncService';

export interface OverlayState {
  hiddenIds: readonly string[];
  /** The local URI of each image that has arrived, by its key. */
  imageUris: Readonly<Record<string, string>>;
}

/** What this phone adds to the synced overlay records, which only the portal changes. */
export interface OverlayService {
  store: StoreApi<OverlayState>;
  setOverlayVisibility(overlayId: string, isVisible: boolean): Promise<void>;
}

export async function openOverlayService(
  { adapters, stores, userId }: AccountContext,
  syncService: SyncService,
): Promise<OverlayService> {
  const { fileStore, keyValueStore } = adapters;
  const key = `${getAccountPrefix(userId)}hiddenOverlayIds`;
  const storedHiddenIds = createStoredValue(keyValueStore, key, z.array(z.string()));
  const initialHiddenIds = (await storedHiddenIds.readValue()) ?? [];
  const store = createStore<OverlayState>(() => ({ hiddenIds: initialHiddenIds, imageUris: {} }));
  const mutex = new Mutex();

  function addImage(imageKey: string): void {
    const uri = fileStore.getUri(getMediaPath(userId, imageKey));
    store.setState(({ imageUris }) => ({ imageUris: { ...imageUris, [imageKey]: uri } }));
  }

  syncService.onMediaDownload((mediaKey) => {
    if (overlayImageKeySchema.safeParse(mediaKey).success) addImage(mediaKey);
  });
  for (const { imageKey } of stores.overlay.getState().getAll()) {
    if (await fileStore.hasFile(getMediaPath(userId, imageKey))) addImage(imageKey);
  }

  return {
    store,
    setOverlayVisibility: (overlayId, isVisible) =>
      mutex.runExclusive(async () => {
        const otherIds = store.getState().hiddenIds.filter((id) => id !== overlayId);
        const hiddenIds = isVisible ? otherIds : [...otherIds, overlayId];
        await storedHiddenIds.writeValue(hiddenIds);
        store.setState({ hiddenIds });
      }),
  };
}
