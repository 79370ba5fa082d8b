import {
  areValuesEqual,
  getRecordKey,
  mapChunks,
  type Entity,
  type KeyValueStore,
  type SyncRecord,
  type SyncRecordOf,
  type YieldToUi,
} from '@furrow/core';
import { Mutex } from 'async-mutex';

import type { RecordStores } from '../../store/recordStore';
import { createEmitter, type AddListener } from '../../utils/createEmitter';
import { loadRecords } from './recordLoader';
import { getCollectionPrefix, type AccountCollection } from './storageKeys';
import { storedRecordSchema, type StoredRecord } from './storedRecord';
import { serializeUnsignedRecord, serializeValidatedRecord } from './validatedRecordJson';

const VALIDATION_CHUNK_SIZE = 200;

export interface RecordWrite {
  previous: StoredRecord | undefined;
  next: StoredRecord;
}

/** One account's records: durable in the key-value store, and mirrored in `stores`. */
export interface RecordStorage {
  stores: RecordStores;
  /** The records whose stored values are corrupt. Those stay until the server's copy replaces them. */
  getUnreadableIds(): string[];
  /** Includes tombstones. */
  getStoredRecord(entity: Entity, id: string): StoredRecord | undefined;
  /** Includes tombstones. The first call parses most records, so it takes as long as a launch. */
  getStoredRecords(): StoredRecord[];
  /** The records that are dirty or have `mediaTasks` or `hasUnannouncedSuffix`. */
  getUnsettledRecords(): StoredRecord[];
  /** The records that are dirty or have a file to upload or delete. */
  getPendingRecords(): readonly StoredRecord[];
  /** Reports a durable write while `stores` still lack it. */
  onBeforePublish: AddListener<readonly StoredRecord[]>;
  /** Reports writes once they are durable and in `stores`. */
  onWrite: AddListener<readonly RecordWrite[]>;
  /**
   * Calls `buildWrites` once all earlier writes have finished, so that it reads current values.
   * Its result is written to storage first and reaches `stores` afterwards.
   */
  writeRecords(buildWrites: () => StoredRecord[]): Promise<void>;
  /**
   * Validates every record, including those that were loaded on their signature. An invalid one
   * loses its signature and becomes unreadable. Resolves to whether there was one.
   */
  quarantineInvalidRecords(yieldToUi: YieldToUi): Promise<boolean>;
  /**
   * The values of the keys that `collection` had when this storage was opened. It saves a launch
   * further calls of `getAllKeys`, whose result has a key for every record.
   */
  readCollection(
    collection: Exclude<AccountCollection, 'records'>,
  ): Promise<{ key: string; json: string }[]>;
}

export async function openRecordStorage(
  keyValueStore: KeyValueStore,
  userId: string,
): Promise<RecordStorage> {
  const keyPrefix = getCollectionPrefix(userId, 'records');
  const recordKeys: string[] = [];
  const otherKeys: string[] = [];
  (await keyValueStore.getAllKeys()).forEach((key) =>
    (key.startsWith(keyPrefix) ? recordKeys : otherKeys).push(key),
  );
  const { stores, index, unreadableKeys } = await loadRecords(keyValueStore, recordKeys);
  const writeMutex = new Mutex();
  const beforePublishEmitter = createEmitter<readonly StoredRecord[]>();
  const writeEmitter = createEmitter<readonly RecordWrite[]>();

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
    const previous = index.getRecord(key);
    index.setRecord(key, next);
    unreadableKeys.delete(key);
    return { previous, next };
  }

  function publishRecords(storedRecords: StoredRecord[]): void {
    beforePublishEmitter.emitEvent(storedRecords);
    const writes = storedRecords.map(indexRecord);
    updateStores(
      writes
        .filter(({ previous, next }) => !previous || !areValuesEqual(previous.record, next.record))
        .map(({ next }) => next.record),
    );
    writeEmitter.emitEvent(writes);
  }

  async function writeRecords(storedRecords: StoredRecord[]): Promise<void> {
    if (storedRecords.length === 0) return;
    await keyValueStore.multiSet(
      storedRecords.map((stored) => [getKey(stored.record), serializeValidatedRecord(stored)]),
    );
    publishRecords(storedRecords);
  }

  async function quarantineRecord(key: string): Promise<void> {
    const stored = index.getRecord(key);
    if (!stored) return;
    await keyValueStore.setItem(key, serializeUnsignedRecord(stored));
    index.setRecord(key, null);
    unreadableKeys.add(key);
    updateStores([{ ...stored.record, payload: null }]);
  }

  async function quarantineInvalidRecords(yieldToUi: YieldToUi): Promise<boolean> {
    const keyChunks = await mapChunks(index.getKeys(), VALIDATION_CHUNK_SIZE, yieldToUi, (keys) =>
      keys.filter((key) => !storedRecordSchema.safeParse(index.getRecord(key)).success),
    );
    const invalidKeys = keyChunks.flat();
    for (const key of invalidKeys) await quarantineRecord(key);
    return invalidKeys.length > 0;
  }

  return {
    stores,
    getUnreadableIds: () => [...unreadableKeys].map((key) => key.slice(key.lastIndexOf('/') + 1)),
    getStoredRecord: (entity, id) => index.getRecord(getKey({ entity, id })),
    getStoredRecords: () => index.getKeys().flatMap((key) => index.getRecord(key) ?? []),
    getUnsettledRecords: index.getUnsettledRecords,
    getPendingRecords: index.getPendingRecords,
    onBeforePublish: beforePublishEmitter.addListener,
    onWrite: writeEmitter.addListener,
    writeRecords: (buildWrites) => writeMutex.runExclusive(() => writeRecords(buildWrites())),
    quarantineInvalidRecords: (yieldToUi) =>
      writeMutex.runExclusive(() => quarantineInvalidRecords(yieldToUi)),

    async readCollection(collection) {
      const prefix = getCollectionPrefix(userId, collection);
      const entries = await keyValueStore.multiGet(
        otherKeys.filter((key) => key.startsWith(prefix)),
      );
      return entries.flatMap(([key, json]) => (json === null ? [] : { key, json }));
    },
  };
}
