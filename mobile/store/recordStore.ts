import type { Entity, EntityRecord } from '@furrow/core';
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

/** The indexes are updated in place, so the cost of a change does not grow with the store. */
export function createRecordStore<T extends IndexedRecord>(): RecordStore<T> {
  const recordsById = new Map<string, T>();
  const recordsByHuntId = new Map<string, Set<T>>();
  const cachedRecordsByHuntId = new Map<string, readonly T[]>();
  let cachedRecords: readonly T[] | null = null;

  const queries: RecordQueries<T> = {
    getById: (id) => recordsById.get(id),
    getAll: () => (cachedRecords ??= [...recordsById.values()]),
    getByHuntId(huntId) {
      const records = cachedRecordsByHuntId.get(huntId) ?? [...(recordsByHuntId.get(huntId) ?? [])];
      cachedRecordsByHuntId.set(huntId, records);
      return records;
    },
  };
  const store = createStore(() => queries);

  function removeRecord(id: string): void {
    const record = recordsById.get(id);
    recordsById.delete(id);
    if (!record?.huntId) return;
    recordsByHuntId.get(record.huntId)?.delete(record);
    cachedRecordsByHuntId.delete(record.huntId);
  }

  function addRecord(record: T): void {
    recordsById.set(record.id, record);
    if (!record.huntId) return;
    const huntRecords = recordsByHuntId.get(record.huntId) ?? new Set();
    recordsByHuntId.set(record.huntId, huntRecords.add(record));
    cachedRecordsByHuntId.delete(record.huntId);
  }

  return {
    ...store,
    applyChanges(changes) {
      for (const { id, record } of changes) {
        removeRecord(id);
        if (record) addRecord(record);
      }
      cachedRecords = null;
      store.setState({ ...queries });
    },
  };
}
