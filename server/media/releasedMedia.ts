import { MS_PER_DAY, trackKeySchema } from '@furrow/core';
import type { PoolClient } from 'pg';

import { runTransaction, type Queryable } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { removeMediaUsage } from './mediaQuota';

/** How long an unreferenced file stays. Superseded tracks and deleted records' files go at once. */
export const MEDIA_RETENTION_MS = 30 * MS_PER_DAY;

/** The media keys of one record before and after a write. */
export interface MediaChange {
  recordId: string;
  isDeleted: boolean;
  previousKeys: readonly string[];
  nextKeys: readonly string[];
}

/** Schedules the erasure of files that lost their record, and cancels it for those in use again. */
export async function updateReleasedMedia(
  client: PoolClient,
  userId: string,
  changes: readonly MediaChange[],
  nowMs: number,
): Promise<void> {
  const releases = changes.flatMap(({ recordId, previousKeys, nextKeys }) =>
    previousKeys.filter((key) => !nextKeys.includes(key)).map((key) => ({ key, recordId })),
  );
  const deletedIds = changes.filter(({ isDeleted }) => isDeleted).map(({ recordId }) => recordId);
  const supersededTrackKeys = releases
    .map(({ key }) => key)
    .filter((key) => trackKeySchema.safeParse(key).success);
  const referencedKeys = changes.flatMap(({ nextKeys }) => nextKeys);

  if (releases.length > 0) {
    await client.query(
      `INSERT INTO released_media (user_id, media_key, record_id, erase_at)
       SELECT $1, key, "recordId", $3 FROM json_to_recordset($2) AS (key text, "recordId" uuid)
       ON CONFLICT DO NOTHING`,
      [userId, JSON.stringify(releases), new Date(nowMs + MEDIA_RETENTION_MS)],
    );
  }
  if (deletedIds.length > 0 || supersededTrackKeys.length > 0) {
    await client.query(
      `UPDATE released_media SET erase_at = $4, database_id = DEFAULT
       WHERE user_id = $1 AND (record_id = ANY($2) OR media_key = ANY($3))`,
      [userId, deletedIds, supersededTrackKeys, new Date(nowMs)],
    );
  }
  if (referencedKeys.length > 0) {
    await client.query('DELETE FROM released_media WHERE user_id = $1 AND media_key = ANY($2)', [
      userId,
      referencedKeys,
    ]);
  }
}

export async function isMediaReleased(
  database: Queryable,
  userId: string,
  mediaKey: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'SELECT FROM released_media WHERE user_id = $1 AND media_key = $2',
    [userId, mediaKey],
  );
  return rowCount === 1;
}

/**
 * Counts `MEDIA_RETENTION_MS` again after a restore from backup, because a phone can still push the
 * record that names a file. It applies to the rows that come from a dump, and to all rows of
 * `userId`, whose phone has detected a restore.
 */
export async function restartMediaRetention(
  database: Queryable,
  nowMs: number,
  userId?: string,
): Promise<void> {
  await database.query(
    `UPDATE released_media SET erase_at = $1, database_id = DEFAULT
     WHERE NOT is_erased AND (database_id <> (SELECT get_database_id()) OR user_id = $2)`,
    [new Date(nowMs + MEDIA_RETENTION_MS), userId],
  );
}

/** Erases the files that are due, of `userId` or else of all users. A failure leaves them due. */
export async function eraseReleasedMedia(
  { pool, clock, mediaStore }: Dependencies,
  userId?: string,
): Promise<void> {
  await runTransaction(pool, async (client) => {
    const { rows } = await client.query<{ userId: string; mediaKey: string }>(
      `UPDATE released_media SET is_erased = true
       WHERE NOT is_erased AND erase_at <= $1 AND ($2::uuid IS NULL OR user_id = $2)
         AND database_id = (SELECT get_database_id())
       RETURNING user_id AS "userId", media_key AS "mediaKey"`,
      [new Date(clock.getNowMs()), userId],
    );
    for (const row of rows) {
      await mediaStore.deleteFile(row.userId, row.mediaKey);
      await removeMediaUsage(client, row.userId, row.mediaKey);
    }
  });
}

/** Call after storing a file: its record can have been deleted on another phone in the meantime. */
export async function eraseLateUpload(
  dependencies: Dependencies,
  userId: string,
  mediaKey: string,
): Promise<void> {
  const { rowCount } = await dependencies.pool.query(
    'UPDATE released_media SET is_erased = false WHERE user_id = $1 AND media_key = $2',
    [userId, mediaKey],
  );
  if (rowCount === 1) await eraseReleasedMedia(dependencies, userId);
}
