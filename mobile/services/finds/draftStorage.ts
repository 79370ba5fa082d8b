import { parseJson } from '@furrow/core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { AccountContext } from '../accountContext';
import { getCollectionPrefix } from '../storage/storageKeys';
import { findDraftSchema, type FindDraft } from './findDraft';

/** One key per draft. Writes reach storage in the order of their calls. */
export interface DraftStorage {
  /** The drafts that an earlier launch left. */
  readDrafts(): Promise<FindDraft[]>;
  writeDraft(draft: FindDraft): Promise<void>;
  removeDraft(findId: string): Promise<void>;
}

export function createDraftStorage({ adapters, storage, userId }: AccountContext): DraftStorage {
  const { keyValueStore } = adapters;
  const keyPrefix = getCollectionPrefix(userId, 'findDrafts');
  const mutex = new Mutex();
  // A draft of format 1 has no `alternateFindId`.
  const schema = findDraftSchema.extend({
    alternateFindId: z.uuid().default(() => adapters.device.createUuid()),
  });

  return {
    async readDrafts() {
      const entries = await storage.readCollection('findDrafts');
      return entries.flatMap(({ json }) => parseJson(json, schema) ?? []);
    },
    writeDraft: (draft) =>
      mutex.runExclusive(() =>
        keyValueStore.setItem(keyPrefix + draft.findId, JSON.stringify(draft)),
      ),
    removeDraft: (findId) => mutex.runExclusive(() => keyValueStore.removeItem(keyPrefix + findId)),
  };
}
