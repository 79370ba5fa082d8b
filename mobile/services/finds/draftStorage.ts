import { parseJson } from '@furrow/core';
import { Mutex } from 'async-mutex';

import type { AccountContext } from '../accountContext';
import { getAccountPrefix } from '../storage/storageKeys';
import { findDraftSchema, type FindDraft } from './findDraft';

/** One key per draft. Writes reach storage in the order of their calls. */
export interface DraftStorage {
  readDrafts(): Promise<FindDraft[]>;
  writeDraft(draft: FindDraft): Promise<void>;
  removeDraft(findId: string): Promise<void>;
}

export function createDraftStorage({ adapters, userId }: AccountContext): DraftStorage {
  const { keyValueStore } = adapters;
  const keyPrefix = `${getAccountPrefix(userId)}findDrafts/`;
  const mutex = new Mutex();

  return {
    async readDrafts() {
      const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const texts = await Promise.all(keys.map((key) => keyValueStore.getItem(key)));
      return texts.flatMap((text) => parseJson(text, findDraftSchema) ?? []);
    },
    writeDraft: (draft) =>
      mutex.runExclusive(() =>
        keyValueStore.setItem(keyPrefix + draft.findId, JSON.stringify(draft)),
      ),
    removeDraft: (findId) => mutex.runExclusive(() => keyValueStore.removeItem(keyPrefix + findId)),
  };
}
