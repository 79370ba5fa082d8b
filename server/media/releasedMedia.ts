import { MS_PER_DAY } from '@furrow/core';
import type { PoolClient } from 'pg';

import { runTransaction, type Queryable } from '../database/pool';
import type { Dependencies } from '../dependencies';

/**
 * How long a file outlives the edit that removed it. A later edit from a phone that was offline
 * wins, and can still refer to the file.
 */
const EDIT_RETENTION_MS = 30 * MS_PER_DAY;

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
  const referencedKeys = changes.flatMap(({ nextKeys }) => nextKeys);

  if (releases.length > 0) {
    await client.query(
      `INSERT INTO released_media (user_id, media_key, record_id, erase_at)
       SELECT $1, key, "recordId", $3 FROM json_to_recordset($2) AS (key text, "recordId" uuid)
       ON CONFLICT DO NOTHING`,
      [userId, JSON.stringify(releases), new Date(nowMs + EDIT_RETENTION_MS)],
    );
  }
  if (deletedIds.length > 0) {
    await client.query(
      'UPDATE released_media SET erase_at = $3 WHERE user_id = $1 AND record_id = ANY($2)',
      [userId, deletedIds, new Date(nowMs)],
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

/** Erases the files that are due, of `userId` or else of all users. A failure leaves them due. */
export async function eraseReleasedMedia(
  { pool, clock, mediaStore }: Dependencies,
  userId?: string,
): Promise<void> {
  await runTransaction(pool, async (client) => {
    const { rows } = await client.query<{ userId: string; mediaKey: string }>(
      `UPDATE released_media SET is_erased = true
       WHERE NOT is_erased AND erase_at <= $1 AND ($2::uuid IS NULL OR user_id = $2)
       RETURNING user_id AS "userId", media_key AS "mediaKey"`,
      [new Date(clock.getNowMs()), userId],
    );
    for (const row of rows) await mediaStore.deleteFile(row.userId, row.mediaKey);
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
