import { z } from 'zod';

import type { ServiceAdapters } from '../../../adapters/adapters';
import { getMediaDirectory, getMediaPath } from '../../media/mediaPaths';
import { deleteAccountPacks } from '../../offline/storedAreas';
import { getAccountPrefix } from '../../storage/storageKeys';
import { createStoredValue } from '../../storage/storedValue';

/** Erases one user's files and values. The request is stored, so it survives an interruption. */
interface AccountEraser {
  scheduleErasure(userId: string): Promise<void>;
  /** Does nothing when no erasure is scheduled. */
  runScheduledErasure(): Promise<void>;
}

export function createAccountEraser(adapters: ServiceAdapters): AccountEraser {
  const { fileStore, keyValueStore } = adapters;
  const storedUserId = createStoredValue(keyValueStore, 'userIdToErase', z.uuid());

  return {
    scheduleErasure: storedUserId.writeValue,

    async runScheduledErasure() {
      const userId = await storedUserId.readValue();
      if (!userId) return;
      for (const fileName of await fileStore.listFileNames(getMediaDirectory(userId))) {
        await fileStore.deleteFile(getMediaPath(userId, fileName));
      }
      await deleteAccountPacks(adapters, userId);
      const keyPrefix = getAccountPrefix(userId);
      const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      if (keys.length > 0) await keyValueStore.multiRemove(keys);
      await storedUserId.removeValue();
    },
  };
}
