import { isDeepStrictEqual } from 'node:util';

import {
  addMissingFields,
  getRecordKey,
  mergeIncomingRecord,
  mergeRecords,
  syncRecordSchema,
  type RawRecord,
  type RejectedRecord,
  type SyncRecord,
} from '@furrow/core';

import { ENTITIES, ENTITY_TABLES } from './entityTables';
import type { PushedRecord } from './validateRecords';
import { describeSchemaError } from './violations';
import { visitRecords } from './visitRecords';

function mergePushedRecord(pushed: PushedRecord, stored: SyncRecord | undefined): RawRecord {
  const { resetServerFields } = ENTITY_TABLES[pushed.entity];
  const permitted =
    resetServerFields && pushed.payload
      ? { ...pushed, payload: resetServerFields(pushed.payload) }
      : pushed;
  if (stored) return mergeIncomingRecord(stored, permitted);
  // Merging a record with itself drops the entries of `fieldTimes` that name nothing in it.
  return addMissingFields(permitted.fieldTimes ? mergeRecords(permitted, permitted) : permitted);
}

const FIELD_COUNTS = new Map(
  ENTITIES.map((entity) => [entity, Object.keys(ENTITY_TABLES[entity].columnTypes).length]),
);

/** Each field of a `PushedRecord` is valid, so one with all its fields needs no second parse. */
function hasAllFields(record: PushedRecord): record is SyncRecord {
  const { entity, deletedAt, payload } = record;
  return deletedAt === null && Object.keys(payload ?? {}).length === FIELD_COUNTS.get(entity);
}

/** A record that the push does not change is the same object in `mergedByKey` and `storedByKey`. */
export async function mergePushedRecords(
  pushedRecords: readonly PushedRecord[],
  storedByKey: ReadonlyMap<string, SyncRecord>,
): Promise<{ mergedByKey: Map<string, SyncRecord>; rejectedRecords: RejectedRecord[] }> {
  const mergedByKey = new Map<string, SyncRecord>();
  const rejectedRecords: RejectedRecord[] = [];
  await visitRecords(pushedRecords, (pushed) => {
    const key = getRecordKey(pushed);
    const stored = storedByKey.get(key);
    const current = mergedByKey.get(key) ?? stored;
    // A push whose response was lost repeats all its records.
    if (current && isDeepStrictEqual(current, pushed)) {
      mergedByKey.set(key, current);
      return;
    }
    const merged = mergePushedRecord(pushed, current);
    if (merged === pushed && hasAllFields(pushed)) {
      mergedByKey.set(key, pushed);
      return;
    }
    // A new record can omit a required field, and merged photo sets can exceed their limit.
    const { data, error } = syncRecordSchema.safeParse(merged);
    if (data) {
      mergedByKey.set(key, stored && isDeepStrictEqual(stored, data) ? stored : data);
    } else {
      rejectedRecords.push({ entity: pushed.entity, id: pushed.id, ...describeSchemaError(error) });
    }
  });
  return { mergedByKey, rejectedRecords };
}
