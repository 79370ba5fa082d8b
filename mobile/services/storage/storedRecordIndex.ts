import type { StoredRecord } from './storedRecord';

/** The stored records by key. */
export interface StoredRecordIndex {
  getKeys(): string[];
  getRecord(key: string): StoredRecord | undefined;
  getUnsettledRecords(): StoredRecord[];
  getPendingRecords(): readonly StoredRecord[];
  /** A null `stored` removes the key. */
  setRecord(key: string, stored: StoredRecord | null): void;
  /** Adds a valid, settled record as its JSON, which is parsed when the record is first read. */
  addSettledJson(key: string, json: string): void;
}

export function isSettled({ isDirty, mediaTasks, hasUnannouncedSuffix }: StoredRecord): boolean {
  return !isDirty && !mediaTasks && !hasUnannouncedSuffix;
}

function isPending({ isDirty, mediaTasks }: StoredRecord): boolean {
  return isDirty || (mediaTasks?.some(({ action }) => action !== 'download') ?? false);
}

function updateEntry<T>(map: Map<string, T>, key: string, value: T | null): void {
  if (value) map.set(key, value);
  else map.delete(key);
}

export function createStoredRecordIndex(): StoredRecordIndex {
  const valuesByKey = new Map<string, StoredRecord | string>();
  const unsettledRecordsByKey = new Map<string, StoredRecord>();
  const pendingRecordsByKey = new Map<string, StoredRecord>();
  let cachedPendingRecords: readonly StoredRecord[] | null = null;

  return {
    getKeys: () => [...valuesByKey.keys()],
    getUnsettledRecords: () => [...unsettledRecordsByKey.values()],
    getPendingRecords: () => (cachedPendingRecords ??= [...pendingRecordsByKey.values()]),
    addSettledJson: (key, json) => void valuesByKey.set(key, json),

    getRecord(key) {
      const value = valuesByKey.get(key);
      if (typeof value !== 'string') return value;
      const stored: StoredRecord = JSON.parse(value);
      valuesByKey.set(key, stored);
      return stored;
    },

    setRecord(key, stored) {
      updateEntry(valuesByKey, key, stored);
      updateEntry(unsettledRecordsByKey, key, stored && !isSettled(stored) ? stored : null);
      updateEntry(pendingRecordsByKey, key, stored && isPending(stored) ? stored : null);
      cachedPendingRecords = null;
    },
  };
}
