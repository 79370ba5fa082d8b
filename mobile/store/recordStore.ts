import type { Entity, EntityRecord } from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface IndexedRecord {
  id: string;
  huntId?: string | null;
}

interface HuntIndexEntry<T> {
  records: Set<T>;
  cachedRecords: readonly T[] | null;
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
  const entriesByHuntId = new Map<string, HuntIndexEntry<T>>();
  let cachedRecords: readonly T[] | null = null;

  function getHuntEntry(huntId: string): HuntIndexEntry<T> {
    let entry = entriesByHuntId.get(huntId);
    if (!entry) {
      entry = { records: new Set(), cachedRecords: null };
      entriesByHuntId.set(huntId, entry);
    }
    return entry;
  }

  const queries: RecordQueries<T> = {
    getById: (id) => recordsById.get(id),
    getAll: () => (cachedRecords ??= [...recordsById.values()]),
    getByHuntId(huntId) {
      const entry = getHuntEntry(huntId);
      return (entry.cachedRecords ??= [...entry.records]);
    },
  };
  const store = createStore(() => queries);

  function removeRecord(record: T): void {
    recordsById.delete(record.id);
    if (!record.huntId) return;
    const entry = getHuntEntry(record.huntId);
    entry.records.delete(record);
    entry.cachedRecords = null;
  }

  function addRecord(record: T): void {
    recordsById.set(record.id, record);
    if (!record.huntId) return;
    const entry = getHuntEntry(record.huntId);
    entry.records.add(record);
    entry.cachedRecords = null;
  }

  return {
    ...store,
    applyChanges(changes) {
      for (const { id, record } of changes) {
        const previous = recordsById.get(id);
        if (previous) removeRecord(previous);
        if (record) addRecord(record);
      }
      cachedRecords = null;
      store.setState({ ...queries });
    },
  };
}
