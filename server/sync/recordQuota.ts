import { getRecordKey, type RejectedRecord } from '@furrow/core';

import type { Dependencies } from '../dependencies';
import type { ResourceLimits } from '../http/resourceLimits';
import { ENTITIES, ENTITY_TABLES } from './entityTables';
import type { RecordChange, RecordTransaction } from './recordTransaction';
import type { Violation } from './violations';

/** The tables that grow with each edit, and the column that orders their rows by age. */
const HISTORY_TABLES = [
  { tableName: 'past_revisions', orderColumn: 'revision_number' },
  { tableName: 'released_media', orderColumn: 'erase_at' },
];

interface TableGrowth {
  tableName: string;
  maxRowCount: number;
  insertions: readonly RecordChange[];
  deletedRowCount: number;
}

/** Rejects as many of the last `insertions` as would exceed `maxRowCount`. */
async function rejectExcessInsertions(
  { client, userId, lastChangeNumber }: RecordTransaction,
  { tableName, maxRowCount, insertions, deletedRowCount }: TableGrowth,
): Promise<RejectedRecord[]> {
  const addedRowCount = insertions.length - deletedRowCount;
  // Each row has a change number of its own, so most users need no query.
  if (addedRowCount <= 0 || lastChangeNumber + addedRowCount <= maxRowCount) return [];
  const { rows } = await client.query<{ count: number }>(
    `SELECT count(*) FROM ${tableName} WHERE user_id = $1`,
    [userId],
  );
  const freeRowCount = maxRowCount - (rows[0]?.count ?? 0) + deletedRowCount;
  const message = `The limit is ${maxRowCount} ${tableName} per user`;
  const violation: Violation = { code: 'quota_exceeded', field: null, message };
  return insertions
    .slice(Math.max(freeRowCount, 0))
    .map(({ next: { entity, id } }) => ({ entity, id, ...violation }));
}

/** Resolves to the new records of `changes` that exceed a quota. A stored record can always change. */
export async function findRecordsPastQuota(
  transaction: RecordTransaction,
  { recordsPerUser, tombstonesPerUser }: ResourceLimits,
  changes: readonly RecordChange[],
): Promise<RejectedRecord[]> {
  const insertions = changes.filter(({ previous }) => !previous);
  const deletions = changes.filter(({ previous, next }) => previous?.payload && !next.payload);
  const growths: TableGrowth[] = [
    // Every new id can become a tombstone.
    { tableName: 'tombstones', maxRowCount: tombstonesPerUser, insertions, deletedRowCount: 0 },
    ...ENTITIES.map((entity) => ({
      tableName: ENTITY_TABLES[entity].tableName,
      maxRowCount: recordsPerUser[entity],
      insertions: insertions.filter(({ next }) => next.entity === entity && next.payload),
      deletedRowCount: deletions.filter(({ next }) => next.entity === entity).length,
    })),
  ];

  const rejectedByKey = new Map<string, RejectedRecord>();
  for (const growth of growths) {
    for (const rejected of await rejectExcessInsertions(transaction, growth)) {
      rejectedByKey.set(getRecordKey(rejected), rejected);
    }
  }
  return [...rejectedByKey.values()];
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
