import { parseJson, positionSchema, type WatchItemType } from '@furrow/core';
import { z } from 'zod';

import { createRecordStore, type RecordStore } from '../../store/recordStore';
import type { AccountContext } from '../accountContext';
import type { FindService } from '../finds/findService';
import { readPrefixedEntries } from '../storage/readPrefixedEntries';
import { getAccountPrefix } from '../storage/storageKeys';
import { insertWatchRecord, receivedItemSchema, type ItemPlacement } from './watchRecords';

const unassignedItemSchema = receivedItemSchema.and(
  z.object({
    huntId: z.uuid().nullable(),
    position: positionSchema.extend({ accuracyM: z.number().nullable() }).nullable(),
  }),
);
export type UnassignedItem = z.infer<typeof unassignedItemSchema>;

/** The watch items that lack a hunt or a position. They stay on this phone until they are saved. */
export interface WatchReviewService {
  store: RecordStore<UnassignedItem>;
  addItem(item: UnassignedItem): Promise<void>;
  /** Turns the item into a flag or a quick find. */
  saveItem(item: UnassignedItem, placement: ItemPlacement): Promise<void>;
  /** Writes a tombstone, so that a redelivery cannot bring the item back. */
  discardItem(item: { id: string; type: WatchItemType }): Promise<void>;
}

export async function openWatchReviewService(
  { adapters: { keyValueStore }, errorLog, repository, storage, userId }: AccountContext,
  findService: FindService,
): Promise<WatchReviewService> {
  const keyPrefix = `${getAccountPrefix(userId)}unassignedWatchItems/`;
  const store = createRecordStore<UnassignedItem>();

  /** Follows the write of a record or tombstone, which makes a key that remains harmless. */
  async function removeItem(id: string): Promise<void> {
    if (!store.getState().getById(id)) return;
    store.applyChanges([{ id, record: null }]);
    await keyValueStore
      .removeItem(keyPrefix + id)
      .catch((error: unknown) => errorLog.logError('removeUnassignedItem', error));
  }

  const storedItems = (await readPrefixedEntries(keyValueStore, keyPrefix))
    .flatMap(({ json }) => parseJson(json, unassignedItemSchema) ?? [])
    // The app can die between writing an item's record and removing its key.
    .filter(({ type, id }) => !storage.getStoredRecord(type, id));
  store.applyChanges(storedItems.map((item) => ({ id: item.id, record: item })));

  return {
    store,

    async addItem(item) {
      await keyValueStore.setItem(keyPrefix + item.id, JSON.stringify(item));
      store.applyChanges([{ id: item.id, record: item }]);
    },

    async saveItem(item, placement) {
      await insertWatchRecord({ findService, repository, stores: storage.stores }, item, placement);
      await removeItem(item.id);
    },

    async discardItem({ id, type }) {
      await repository.deleteRecord(type, id);
      await removeItem(id);
    },
  };
}
