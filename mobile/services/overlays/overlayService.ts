import { overlayImageKeySchema } from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '../accountContext';
import { getMediaPath } from '../media/mediaPaths';
import { openAccountState } from '../storage/storedState';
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
  context: AccountContext,
  syncService: SyncService,
): Promise<OverlayService> {
  const { adapters, stores, userId } = context;
  const { fileStore } = adapters;
  const storedHiddenIds = await openAccountState(context, 'hiddenOverlayIds');
  const initialHiddenIds = storedHiddenIds.store.getState();
  const store = createStore<OverlayState>(() => ({ hiddenIds: initialHiddenIds, imageUris: {} }));

  function addImage(imageKey: string): void {
    const uri = fileStore.getUri(getMediaPath(userId, imageKey));
    store.setState(({ imageUris }) => ({ imageUris: { ...imageUris, [imageKey]: uri } }));
  }

  storedHiddenIds.store.subscribe((hiddenIds) => store.setState({ hiddenIds }));
  syncService.onMediaDownload((mediaKey) => {
    if (overlayImageKeySchema.safeParse(mediaKey).success) addImage(mediaKey);
  });
  for (const { imageKey } of stores.overlay.getState().getAll()) {
    if (await fileStore.hasFile(getMediaPath(userId, imageKey))) addImage(imageKey);
  }

  return {
    store,
    async setOverlayVisibility(overlayId, isVisible) {
      await storedHiddenIds.updateState((hiddenIds) => {
        const otherIds = hiddenIds.filter((id) => id !== overlayId);
        return isVisible ? otherIds : [...otherIds, overlayId];
      });
    },
  };
}
