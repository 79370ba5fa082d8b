import { isEntity, type Entity, type EntityRecord, type SyncRecord } from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface IndexedRecord {
  id: string;
  huntId?: string | null;
}

/** Each query returns the same reference until its result changes, so it can be a selector. */
export interface RecordQueries<T> {
  getById(id: string): T | undefined;
  getAll(): readonly T[];
  getByHuntId(huntId: string): readonly T[];
}

export type ReadonlyRecordStore<T> = Omit<StoreApi<RecordQueries<T>>, 'setState'>;

export type ReadonlyRecordStores = { readonly [E in Entity]: ReadonlyRecordStore<EntityRecord<E>> };

export interface RecordStore<T> extends StoreApi<RecordQueries<T>> {
  /** Applies all `changes`, then notifies subscribers once. A null record is a removal. */
  applyChanges(changes: readonly { id: string; record: T | null }[]): void;
}

export type RecordStores = { [E in Entity]: RecordStore<EntityRecord<E>> };

const NO_RECORDS: readonly never[] = [];

function indexById<T extends IndexedRecord>(records: readonly T[]): Map<string, T> {
  const recordsById = new Map<string, T>();
  records.forEach((record) => recordsById.set(record.id, record));
  return recordsById;
}

function groupByHuntId<T extends IndexedRecord>(records: readonly T[]): Map<string, T[]> {
  const recordsByHuntId = new Map<string, T[]>();
  records.forEach((record) => {
    if (!record.huntId) return;
    const huntRecords = recordsByHuntId.get(record.huntId);
    if (huntRecords) huntRecords.push(record);
    else recordsByHuntId.set(record.huntId, [record]);
  });
  return recordsByHuntId;
}

/**
 * Each index is built on its first use, because a launch only iterates over the finds. After that,
 * the cost of a change does not grow with the store.
 */
export function createRecordStore<T extends IndexedRecord>(
  initialRecords: readonly T[] = NO_RECORDS,
): RecordStore<T> {
  let cachedRecords: readonly T[] | null = initialRecords;
  let recordsById: Map<string, T> | null = null;
  let recordsByHuntId: Map<string, T[]> | null = null;
  const getIdIndex = (): Map<string, T> => (recordsById ??= indexById(initialRecords));

  const queries: RecordQueries<T> = {
    getById: (id) => getIdIndex().get(id),
    getAll: () => (cachedRecords ??= [...getIdIndex().values()]),
    getByHuntId: (huntId) =>
      (recordsByHuntId ??= groupByHuntId(queries.getAll())).get(huntId) ?? NO_RECORDS,
  };
  const store = createStore(() => queries);
  const isCurrent = (record: T): boolean => queries.getById(record.id) === record;

  return {
    ...store,
    applyChanges(changes) {
      const idIndex = getIdIndex();
      const changedRecords: T[] = [];
      for (const { id, record } of changes) {
        const previous = idIndex.get(id);
        if (previous) changedRecords.push(previous);
        idIndex.delete(id);
        if (!record) continue;
        changedRecords.push(record);
        idIndex.set(id, record);
      }
      for (const [huntId, records] of groupByHuntId(changedRecords)) {
        recordsByHuntId?.set(
          huntId,
          [...queries.getByHuntId(huntId), ...records].filter(isCurrent),
        );
      }
      cachedRecords = null;
      store.setState({ ...queries });
    },
  };
}

/** The records of all `stores` in their synced form, for reading: `payload` has extra members. */
export function listSyncRecords(stores: ReadonlyRecordStores): SyncRecord[] {
  function listEntityRecords<E extends Entity>(entity: E): SyncRecord<E>[] {
    const records: readonly EntityRecord<E>[] = stores[entity].getState().getAll();
    return records.map((payload) => ({
      entity,
      id: payload.id,
      updatedAt: payload.updatedAt,
      deletedAt: null,
      payload,
    }));
  }
  return Object.keys(stores).filter(isEntity).flatMap(listEntityRecords);
}
