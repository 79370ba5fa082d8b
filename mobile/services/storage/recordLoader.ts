import type { Entity, EntityRecord, KeyValueStore, SyncRecordOf } from '@furrow/core';

import { createRecordStore, type RecordStores } from '../../store/recordStore';
import { parseStoredRecord, type StoredRecord } from './storedRecord';
import { createStoredRecordIndex, isSettled, type StoredRecordIndex } from './storedRecordIndex';
import { parseValidatedRecord, serializeValidatedRecord } from './validatedRecordJson';

interface LoadedRecords {
  stores: RecordStores;
  index: StoredRecordIndex;
  unreadableKeys: Set<string>;
}

/** Reads the records at `keys` in one pass, and signs those that it had to validate. */
export async function loadRecords(
  keyValueStore: KeyValueStore,
  keys: readonly string[],
): Promise<LoadedRecords> {
  const index = createStoredRecordIndex();
  const unreadableKeys = new Set<string>();
  const signedEntries: [key: string, json: string][] = [];
  const records: { [E in Entity]: EntityRecord<E>[] } = {
    hunt: [],
    find: [],
    flag: [],
    overlay: [],
    permission: [],
    preferences: [],
    site: [],
  };

  function validateValue(key: string, json: string): StoredRecord | null {
    const stored = parseStoredRecord(json);
    if (!stored) unreadableKeys.add(key);
    else if (!stored.unknownFields) signedEntries.push([key, serializeValidatedRecord(stored)]);
    return stored;
  }

  function copyPayload<E extends Entity>({
    entity,
    id,
    updatedAt,
    payload,
  }: SyncRecordOf<E>): void {
    if (payload) records[entity].push({ id, updatedAt, ...payload });
  }

  /** Changes `payload`. Without a JIT, a copy costs about as much as parsing it. */
  function movePayload<E extends Entity>({
    entity,
    id,
    updatedAt,
    payload,
  }: SyncRecordOf<E>): void {
    if (payload) records[entity].push(Object.assign(payload, { id, updatedAt }));
  }

  function loadValue(key: string, json: string | null): void {
    if (json === null) return;
    const signedRecord = parseValidatedRecord(json);
    if (signedRecord && isSettled(signedRecord)) {
      index.addSettledJson(key, json);
      return movePayload(signedRecord.record);
    }
    const stored = signedRecord ?? validateValue(key, json);
    index.setRecord(key, stored);
    if (stored) copyPayload(stored.record);
  }

  // Without a JIT, `for…of` and array destructuring allocate iterator objects for each entry.
  (await keyValueStore.multiGet(keys)).forEach((entry) => loadValue(entry[0], entry[1]));
  // This write only speeds up the next launch, so its failure is ignored.
  await Promise.allSettled([keyValueStore.multiSet(signedEntries)]);

  const stores = {
    hunt: createRecordStore(records.hunt),
    find: createRecordStore(records.find),
    flag: createRecordStore(records.flag),
    overlay: createRecordStore(records.overlay),
    permission: createRecordStore(records.permission),
    preferences: createRecordStore(records.preferences),
    site: createRecordStore(records.site),
  };
  return { stores, index, unreadableKeys };
}
