import type { ServiceAdapters } from '../../../adapters/adapters';
import { getMediaDirectory, getMediaPath } from '../../media/mediaPaths';
import { getAccountPrefix } from '../../storage/storageKeys';
import { createDeviceState, openAccountState } from '../../storage/storedState';

/** Erases one user's files and values. The request is stored, so it survives an interruption. */
interface AccountEraser {
  scheduleErasure(userId: string): Promise<void>;
  /** Does nothing when no erasure is scheduled. */
  runScheduledErasure(): Promise<void>;
}

export function createAccountEraser(adapters: ServiceAdapters): AccountEraser {
  const { fileStore, keyValueStore, offlinePacks } = adapters;
  const storedUserId = createDeviceState(keyValueStore, 'userIdToErase');

  return {
    scheduleErasure: storedUserId.writeState,

    async runScheduledErasure() {
      const userId = await storedUserId.loadState();
      if (!userId) return;
      for (const fileName of await fileStore.listFileNames(getMediaDirectory(userId))) {
        await fileStore.deleteFile(getMediaPath(userId, fileName));
      }
      // Offline packs are outside `getMediaDirectory`, and their bounds reveal where the user hunts.
      const offlineAreas = await openAccountState({ adapters, userId }, 'offlineAreas');
      for (const { id } of offlineAreas.store.getState()) await offlinePacks.deletePack(id);
      const keyPrefix = getAccountPrefix(userId);
      const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      await keyValueStore.multiRemove(keys);
      await storedUserId.writeState(null);
    },
  };
}
