import type { AccountContext } from '../accountContext';
import { openAccountState } from '../storage/storedState';
import { assertAccountOpen } from './syncFailure';

/**
 * The files that were uploaded after the latest pull. A restore of the server can lose them and
 * still recognize the cursor, so the next exchange asks the server whether it has them.
 */
interface UploadLog {
  getKeys(): readonly string[];
  addKey(mediaKey: string): Promise<void>;
  removeKeys(mediaKeys: readonly string[]): Promise<void>;
}

export async function openUploadLog(context: AccountContext): Promise<UploadLog> {
  const { store, updateState } = await openAccountState(context, 'unconfirmedUploadKeys');

  return {
    getKeys: store.getState,

    async addKey(mediaKey) {
      assertAccountOpen(context);
      await updateState((keys) => [...keys, mediaKey]);
    },

    async removeKeys(mediaKeys) {
      assertAccountOpen(context);
      const removedKeys = new Set(mediaKeys);
      await updateState((keys) => keys.filter((key) => !removedKeys.has(key)));
    },
  };
}
