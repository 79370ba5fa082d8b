import type { Entity, RejectedRecord } from '@furrow/core';

import type { Dependencies } from '../dependencies';
import type { ResourceLimits } from '../http/resourceLimits';
import { ENTITIES, ENTITY_TABLES } from './entityTables';
import type { RecordChange, RecordTransaction } from './recordTransaction';

/** The tables that grow with each edit, and the column that orders their rows by age. */
const HISTORY_TABLES = [
  { tableName: 'past_revisions', orderColumn: 'revision_number' },
  { tableName: 'released_media', orderColumn: 'erase_at' },
];

/** By how many rows the user would exceed `maxCount` in `tableName` after adding `addedCount`. */
async function countExcessRows(
  { client, userId, lastChangeNumber }: RecordTransaction,
  tableName: string,
  addedCount: number,
  maxCount: number,
): Promise<number> {
  // Each row has a change number of its own, so most users need no query.
  if (addedCount <= 0 || lastChangeNumber + addedCount <= maxCount) return 0;
  const { rows } = await client.query<{ count: number }>(
    `SELECT count(*) FROM ${tableName} WHERE user_id = $1`,
    [userId],
  );
  return Math.max((rows[0]?.count ?? 0) + addedCount - maxCount, 0);
}

/** Rejects those of `insertions`, from the last one, that do not fit after `deletedCount` rows go. */
async function rejectExcess(
  transaction: RecordTransaction,
  { tableName, maxCount }: { tableName: string; maxCount: number },
  insertions: readonly RecordChange[],
  deletedCount = 0,
): Promise<RejectedRecord[]> {
  const addedCount = insertions.length - deletedCount;
  const excessCount = await countExcessRows(transaction, tableName, addedCount, maxCount);
  if (excessCount === 0) return [];
  const message = `The limit is ${maxCount} ${tableName} per user`;
  return insertions
    .slice(-excessCount)
    .map(({ next: { entity, id } }) => ({
      entity,
      id,
      code: 'quota_exceeded',
      field: null,
      message,
    }));
}

function rejectExcessOfEntity(
  transaction: RecordTransaction,
  entity: Entity,
  maxCount: number,
  changes: readonly RecordChange[],
): Promise<RejectedRecord[]> {
  const entityChanges = changes.filter(({ next }) => next.entity === entity);
  const insertions = entityChanges.filter(({ previous, next }) => !previous && next.payload);
  const deletions = entityChanges.filter(
    ({ previous, next }) => previous?.payload && !next.payload,
  );
  const { tableName } = ENTITY_TABLES[entity];
  return rejectExcess(transaction, { tableName, maxCount }, insertions, deletions.length);
}

/** Resolves to the new records of `changes` that exceed a quota. A stored record can always change. */
export async function findRecordsPastQuota(
  transaction: RecordTransaction,
  { recordsPerUser, tombstonesPerUser }: ResourceLimits,
  changes: readonly RecordChange[],
): Promise<RejectedRecord[]> {
  // Every new id can become a tombstone.
  const newChanges = changes.filter(({ previous }) => !previous);
  const tombstoneQuota = { tableName: 'tombstones', maxCount: tombstonesPerUser };
  const rejectedRecords = await rejectExcess(transaction, tombstoneQuota, newChanges);
  const remainingChanges = [
    ...changes.filter(({ previous }) => previous),
    ...newChanges.slice(0, newChanges.length - rejectedRecords.length),
  ];
  for (const entity of ENTITIES) {
    rejectedRecords.push(
      ...(await rejectExcessOfEntity(
        transaction,
        entity,
        recordsPerUser[entity],
        remainingChanges,
      )),
    );
  }
  return rejectedRecords;
}

/**
 * A phone whose revision is deleted exchanges all its records again. A file whose row is deleted
 * gets a new one from `releaseUnreferencedMedia`.
 */
export async function deleteExcessHistory({ pool, resourceLimits }: Dependencies): Promise<void> {
  for (const { tableName, orderColumn } of HISTORY_TABLES) {
    await pool.query(
      `DELETE FROM ${tableName} WHERE ctid IN (
         SELECT excess.ctid
         FROM (SELECT user_id FROM ${tableName} GROUP BY user_id HAVING count(*) > $1) AS owners,
           LATERAL (
             SELECT ctid FROM ${tableName} WHERE user_id = owners.user_id
             ORDER BY ${orderColumn} DESC OFFSET $1
           ) AS excess
       )`,
      [resourceLimits.historyRowsPerUser],
    );
  }
}
