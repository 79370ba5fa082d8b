import {
  parseJson,
  syncRecordSchema,
  type Entity,
  type EntityRecord,
  type SyncRecord,
  type SyncRecordOf,
} from '@furrow/core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { KeyValueStore } from '../../adapters/keyValueStore/keyValueStore';
import { createRecordStore, type RecordStore } from '../../store/recordStore';
import { getAccountPrefix } from './storageKeys';

/** The dirty flag shares the record's value, because only the write of one key is atomic. */
const storedRecordSchema = z.object({ record: syncRecordSchema, isDirty: z.boolean() });
export type StoredRecord = z.infer<typeof storedRecordSchema>;

export type RecordStores = { [E in Entity]: RecordStore<EntityRecord<E>> };

/** One account's records: durable in the key-value store, and mirrored in `stores`. */
export interface RecordStorage {
  stores: RecordStores;
  /** Records that failed to parse at launch. Their values remain in storage. */
  unreadableRecordCount: number;
  /** Includes tombstones. */
  getStoredRecord(entity: Entity, id: string): StoredRecord | undefined;
  /**
   * Calls `buildWrites` once all earlier writes have finished, so that it reads current values.
   * Its result is written to storage first and reaches `stores` afterwards.
   */
  writeRecords(buildWrites: () => StoredRecord[]): Promise<void>;
}

export async function openRecordStorage(
  keyValueStore: KeyValueStore,
  userId: string,
): Promise<RecordStorage> {
  const keyPrefix = `${getAccountPrefix(userId)}records/`;
  const writeMutex = new Mutex();
  const storedRecordsByKey = new Map<string, StoredRecord>();
  const stores: RecordStores = {
    hunt: createRecordStore(),
    find: createRecordStore(),
    flag: createRecordStore(),
    preferences: createRecordStore(),
  };

  function getKey({ entity, id }: Pick<SyncRecord, 'entity' | 'id'>): string {
    return `${keyPrefix}${entity}/${id}`;
  }

  function updateStore<E extends Entity>(entity: E, records: SyncRecordOf<Entity>[]): void {
    const changes = records
      .filter((record): record is SyncRecordOf<E> => record.entity === entity)
      .map(({ id, updatedAt, payload }) => ({
        id,
        record: payload && { ...payload, id, updatedAt },
      }));
    stores[entity].applyChanges(changes);
  }

  function publishRecords(storedRecords: StoredRecord[]): void {
    for (const storedRecord of storedRecords) {
      storedRecordsByKey.set(getKey(storedRecord.record), storedRecord);
    }
    const records = storedRecords.map(({ record }) => record);
    for (const entity of new Set(records.map((record) => record.entity))) {
      updateStore(entity, records);
    }
  }

  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const readableRecords = (await keyValueStore.multiGet(keys)).flatMap(
    ([, text]) => parseJson(text, storedRecordSchema) ?? [],
  );
  publishRecords(readableRecords);

  return {
    stores,
    unreadableRecordCount: keys.length - readableRecords.length,
    getStoredRecord: (entity, id) => storedRecordsByKey.get(getKey({ entity, id })),
    writeRecords: (buildWrites) =>
      writeMutex.runExclusive(async () => {
        const writes = buildWrites();
        if (writes.length === 0) return;
        await keyValueStore.multiSet(
          writes.map((write) => [getKey(write.record), JSON.stringify(write)]),
        );
        publishRecords(writes);
      }),
  };
}
