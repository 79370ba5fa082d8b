import { isDeepStrictEqual } from 'node:util';

import {
  addMissingFields,
  getRecordKey,
  mergeIncomingRecord,
  mergeRecords,
  syncRecordSchema,
  type PushResponse,
  type RawRecord,
  type RejectedRecord,
  type SyncRecord,
} from '@furrow/core';

import type { ResourceLimits } from '../http/resourceLimits';
import { ENTITIES, ENTITY_TABLES } from './entityTables';
import { resolveFindNumberCollisions } from './findNumberCollisions';
import { applyFindNumberReset } from './findNumberReset';
import { resolveOrphanedFlags } from './orphanedFlags';
import { findRecordsPastQuota } from './recordQuota';
import { readRecords } from './recordRows';
import { writeRecords, type RecordTransaction } from './recordTransaction';
import type { PushedRecord } from './validateRecords';
import { describeSchemaError } from './violations';

export type PushResult = Omit<PushResponse, 'cursor'>;

async function readStoredRecords(
  { client, userId }: RecordTransaction,
  pushedRecords: readonly PushedRecord[],
): Promise<Map<string, SyncRecord>> {
  const storedByKey = new Map<string, SyncRecord>();
  for (const entity of ENTITIES) {
    const ids = pushedRecords.filter((record) => record.entity === entity).map(({ id }) => id);
    for (const record of await readRecords(client, userId, entity, ids)) {
      storedByKey.set(getRecordKey(record), record);
    }
  }
  return storedByKey;
}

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

/** Merges `pushedRecords` into the stored records, and reports the outcome of each. */
export async function applyPush(
  transaction: RecordTransaction,
  resourceLimits: ResourceLimits,
  pushedRecords: readonly PushedRecord[],
): Promise<PushResult> {
  const storedByKey = await readStoredRecords(transaction, pushedRecords);
  const mergedByKey = new Map<string, SyncRecord>();
  const rejectedRecords: RejectedRecord[] = [];
  for (const pushed of pushedRecords) {
    const key = getRecordKey(pushed);
    const merged = mergePushedRecord(pushed, mergedByKey.get(key) ?? storedByKey.get(key));
    if (merged === pushed && hasAllFields(pushed)) {
      mergedByKey.set(key, pushed);
      continue;
    }
    // A new record can omit a required field, and merged photo sets can exceed their limit.
    const { data, error } = syncRecordSchema.safeParse(merged);
    if (data) mergedByKey.set(key, data);
    else
      rejectedRecords.push({ entity: pushed.entity, id: pushed.id, ...describeSchemaError(error) });
  }

  const mergedChanges = [...mergedByKey]
    .map(([key, next]) => ({ previous: storedByKey.get(key), next }))
    .filter(({ previous, next }) => !isDeepStrictEqual(previous, next));
  for (const rejected of await findRecordsPastQuota(transaction, resourceLimits, mergedChanges)) {
    rejectedRecords.push(rejected);
    mergedByKey.delete(getRecordKey(rejected));
  }
  const changes = mergedChanges.filter(({ next }) => mergedByKey.has(getRecordKey(next)));
  await writeRecords(transaction, changes);
  await applyFindNumberReset(transaction, changes);

  const serverChanges = [
    ...(await resolveOrphanedFlags(transaction, changes)),
    ...(await resolveFindNumberCollisions(transaction, changes)),
  ];
  await writeRecords(transaction, serverChanges);
  for (const { next } of serverChanges) {
    if (mergedByKey.has(getRecordKey(next))) mergedByKey.set(getRecordKey(next), next);
  }

  // Comparing content also accepts a push that is repeated because its response was lost.
  const acceptedIds: string[] = [];
  for (const pushed of pushedRecords) {
    if (!isDeepStrictEqual(pushed, mergedByKey.get(getRecordKey(pushed)))) continue;
    mergedByKey.delete(getRecordKey(pushed));
    acceptedIds.push(pushed.id);
  }
  return { acceptedIds, supersededRecords: [...mergedByKey.values()], rejectedRecords };
}
