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

export interface RecordStore<T> extends StoreApi<RecordQueries<T>> {
  /** Applies all `changes`, then notifies subscribers once. A null record is a removal. */
  applyChanges(changes: readonly { id: string; record: T | null }[]): void;
}

/** The indexes are updated in place, so the cost of a change does not grow with the store. */
export function createRecordStore<T extends IndexedRecord>(): RecordStore<T> {
  const noRecords: readonly T[] = [];
  const recordsById = new Map<string, T>();
  const recordsByHuntId = new Map<string, readonly T[]>();
  let cachedRecords: readonly T[] | null = null;

  const queries: RecordQueries<T> = {
    getById: (id) => recordsById.get(id),
    getAll: () => (cachedRecords ??= [...recordsById.values()]),
    getByHuntId: (huntId) => recordsByHuntId.get(huntId) ?? noRecords,
  };
  const store = createStore(() => queries);

  function removeRecord(id: string): void {
    const huntId = recordsById.get(id)?.huntId;
    recordsById.delete(id);
    if (!huntId) return;
    const remainingRecords = queries.getByHuntId(huntId).filter((record) => record.id !== id);
    recordsByHuntId.set(huntId, remainingRecords);
  }

  function addRecord(record: T): void {
    recordsById.set(record.id, record);
    if (!record.huntId) return;
    recordsByHuntId.set(record.huntId, [...queries.getByHuntId(record.huntId), record]);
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
