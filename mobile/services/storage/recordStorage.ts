import {
  areValuesEqual,
  getRecordKey,
  type Entity,
  type EntityRecord,
  type KeyValueStore,
  type SyncRecord,
  type SyncRecordOf,
} from '@furrow/core';
import { Mutex } from 'async-mutex';

import { createRecordStore, type RecordStore } from '../../store/recordStore';
import { createEmitter, type AddListener } from '../../utils/createEmitter';
import { readPrefixedEntries } from './readPrefixedEntries';
import { getAccountPrefix } from './storageKeys';
import { parseStoredRecord, type StoredRecord } from './storedRecord';
import { parseValidatedRecord, serializeValidatedRecord } from './validatedRecordJson';

export interface RecordWrite {
  previous: StoredRecord | undefined;
  next: StoredRecord;
}

export type RecordStores = { [E in Entity]: RecordStore<EntityRecord<E>> };

/** One account's records: durable in the key-value store, and mirrored in `stores`. */
export interface RecordStorage {
  stores: RecordStores;
  /** The records whose stored values are corrupt. Those stay until the server's copy replaces them. */
  getUnreadableIds(): string[];
  /** Includes tombstones. */
  getStoredRecord(entity: Entity, id: string): StoredRecord | undefined;
  /** Includes tombstones. */
  getStoredRecords(): StoredRecord[];
  /** The records that are dirty or have a file to upload or delete. */
  getPendingRecords(): readonly StoredRecord[];
  /** Reports writes once they are durable. */
  onWrite: AddListener<readonly RecordWrite[]>;
  /**
   * Calls `buildWrites` once all earlier writes have finished, so that it reads current values.
   * Its result is written to storage first and reaches `stores` afterwards.
   */
  writeRecords(buildWrites: () => StoredRecord[]): Promise<void>;
}

function isPending({ isDirty, mediaTasks }: StoredRecord): boolean {
  return isDirty || (mediaTasks?.some(({ action }) => action !== 'download') ?? false);
}

export async function openRecordStorage(
  keyValueStore: KeyValueStore,
  userId: string,
): Promise<RecordStorage> {
  const keyPrefix = `${getAccountPrefix(userId)}records/`;
  const writeMutex = new Mutex();
  const storedRecordsByKey = new Map<string, StoredRecord>();
  const pendingRecordsByKey = new Map<string, StoredRecord>();
  const unreadableKeys = new Set<string>();
  let cachedPendingRecords: readonly StoredRecord[] | null = null;
  const writeEmitter = createEmitter<readonly RecordWrite[]>();
  const stores: RecordStores = {
    hunt: createRecordStore(),
    find: createRecordStore(),
    flag: createRecordStore(),
    overlay: createRecordStore(),
    permission: createRecordStore(),
    preferences: createRecordStore(),
    site: createRecordStore(),
  };

  function getKey(record: Pick<SyncRecord, 'entity' | 'id'>): string {
    return `${keyPrefix}${getRecordKey(record)}`;
  }

  function updateStore<E extends Entity>(entity: E, records: SyncRecordOf<Entity>[]): void {
    const changes = records
      .filter((record): record is SyncRecordOf<E> => record.entity === entity)
      .map(({ id, updatedAt, payload }) => ({
        id,
        // Adding members after a spread would give each record its own hidden class.
        record: payload && { id, updatedAt, ...payload },
      }));
    stores[entity].applyChanges(changes);
  }

  function updateStores(records: SyncRecord[]): void {
    for (const entity of new Set(records.map((record) => record.entity))) {
      updateStore(entity, records);
    }
  }

  function indexRecord(next: StoredRecord): RecordWrite {
    const key = getKey(next.record);
    const previous = storedRecordsByKey.get(key);
    storedRecordsByKey.set(key, next);
    unreadableKeys.delete(key);
    if (isPending(next)) pendingRecordsByKey.set(key, next);
    else pendingRecordsByKey.delete(key);
    cachedPendingRecords = null;
    return { previous, next };
  }

  function publishRecords(storedRecords: StoredRecord[]): void {
    const writes = storedRecords.map(indexRecord);
    updateStores(
      writes
        .filter(({ previous, next }) => !previous || !areValuesEqual(previous.record, next.record))
        .map(({ next }) => next.record),
    );
    writeEmitter.emitEvent(writes);
  }

  function writeValues(storedRecords: StoredRecord[]): Promise<void> {
    return keyValueStore.multiSet(
      storedRecords.map((stored) => [getKey(stored.record), serializeValidatedRecord(stored)]),
    );
  }

  async function loadRecords(): Promise<void> {
    const records: SyncRecord[] = [];
    const revalidatedRecords: StoredRecord[] = [];
    for (const { key, json } of await readPrefixedEntries(keyValueStore, keyPrefix)) {
      const validatedRecord = parseValidatedRecord(json);
      const stored = validatedRecord ?? parseStoredRecord(json);
      if (!stored) {
        unreadableKeys.add(key);
        continue;
      }
      records.push(stored.record);
      storedRecordsByKey.set(key, stored);
      if (isPending(stored)) pendingRecordsByKey.set(key, stored);
      if (!validatedRecord && !stored.unknownFields) revalidatedRecords.push(stored);
    }
    // This write only speeds up the next launch, so its failure is ignored.
    await Promise.allSettled([writeValues(revalidatedRecords)]);
    updateStores(records);
  }

  await loadRecords();

  return {
    stores,
    getUnreadableIds: () => [...unreadableKeys].map((key) => key.slice(key.lastIndexOf('/') + 1)),
    getStoredRecord: (entity, id) => storedRecordsByKey.get(getKey({ entity, id })),
    getStoredRecords: () => [...storedRecordsByKey.values()],
    getPendingRecords: () => (cachedPendingRecords ??= [...pendingRecordsByKey.values()]),
    onWrite: writeEmitter.addListener,
    writeRecords: (buildWrites) =>
      writeMutex.runExclusive(async () => {
        const writes = buildWrites();
        if (writes.length === 0) return;
        await writeValues(writes);
        publishRecords(writes);
      }),
  };
}
