import { isDeepStrictEqual } from 'node:util';

import { getRecordKey, type PushResponse, type SyncRecord } from '@furrow/core';

import type { ResourceLimits } from '../http/resourceLimits';
import { ENTITIES } from './entityTables';
import { resolveFindNumberCollisions } from './findNumberCollisions';
import { applyFindNumberReset } from './findNumberReset';
import { mergePushedRecords } from './mergePushedRecords';
import { resolveOrphanedFlags } from './orphanedFlags';
import { findRecordsPastQuota } from './recordQuota';
import { readRecords } from './recordRows';
import { writeRecords, type RecordTransaction } from './recordTransaction';
import type { PushedRecord } from './validateRecords';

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

/** Merges `pushedRecords` into the stored records, and reports the outcome of each. */
export async function applyPush(
  transaction: RecordTransaction,
  resourceLimits: ResourceLimits,
  pushedRecords: readonly PushedRecord[],
): Promise<PushResult> {
  const storedByKey = await readStoredRecords(transaction, pushedRecords);
  const { mergedByKey, rejectedRecords } = await mergePushedRecords(pushedRecords, storedByKey);
  const mergedChanges = [...mergedByKey]
    .map(([key, next]) => ({ previous: storedByKey.get(key), next }))
    .filter(({ previous, next }) => next !== previous);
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
