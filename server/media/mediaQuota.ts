import type { Queryable } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';

export async function requireFreeDiskSpace({
  mediaStore,
  resourceLimits: { minFreeDiskBytes },
}: Dependencies): Promise<void> {
  if ((await mediaStore.getFreeBytes()) >= minFreeDiskBytes) return;
  throw new ApiError('unavailable', `The media volume has under ${minFreeDiskBytes} free bytes`);
}

/**
 * Rejects unless the user may store `byteCount` bytes under `mediaKey`. It reserves nothing, so a
 * user can exceed the quota by the uploads that are active at one time.
 */
export async function requireMediaCapacity(
  dependencies: Dependencies,
  userId: string,
  mediaKey: string,
  byteCount: number,
): Promise<void> {
  const { mediaBytesPerUser, mediaFilesPerUser } = dependencies.resourceLimits;
  const { rows } = await dependencies.pool.query<{ isExceeded: boolean }>(
    `SELECT coalesce(sum(byte_count), 0) > $3 OR count(*) >= $4 AS "isExceeded"
     FROM media_files WHERE user_id = $1 AND media_key <> $2`,
    [userId, mediaKey, mediaBytesPerUser - byteCount, mediaFilesPerUser],
  );
  if (rows[0]?.isExceeded) {
    const message = `The limit is ${mediaBytesPerUser} bytes in ${mediaFilesPerUser} files per user`;
    throw new ApiError('quota_exceeded', message);
  }
  await requireFreeDiskSpace(dependencies);
}

/** Counts a stored file toward the quota. Does nothing when the file or the user is gone. */
export async function addMediaUsage(
  { pool, mediaStore }: Dependencies,
  userId: string,
  mediaKey: string,
): Promise<void> {
  const byteCount = await mediaStore.getFileSize(userId, mediaKey);
  if (byteCount === null) return;
  await pool.query(
    `INSERT INTO media_files (user_id, media_key, byte_count)
     SELECT id, $2, $3 FROM users WHERE id = $1
     ON CONFLICT (user_id, media_key) DO UPDATE SET byte_count = excluded.byte_count`,
    [userId, mediaKey, byteCount],
  );
}

export async function removeMediaUsage(
  database: Queryable,
  userId: string,
  mediaKey: string,
): Promise<void> {
  await database.query('DELETE FROM media_files WHERE user_id = $1 AND media_key = $2', [
    userId,
    mediaKey,
  ]);
}

/** `media_files` and the volume can differ after an upgrade, a restore or a crash. */
export async function reconcileMediaUsage(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  const { pool, mediaStore } = dependencies;
  const { rows } = await pool.query<{ mediaKey: string }>(
    'SELECT media_key AS "mediaKey" FROM media_files WHERE user_id = $1',
    [userId],
  );
  const countedKeys = new Set(rows.map(({ mediaKey }) => mediaKey));
  const storedKeys = new Set(await mediaStore.listMediaKeys(userId));
  for (const mediaKey of countedKeys) {
    if (!storedKeys.has(mediaKey)) await removeMediaUsage(pool, userId, mediaKey);
  }
  for (const mediaKey of storedKeys) {
    if (!countedKeys.has(mediaKey)) await addMediaUsage(dependencies, userId, mediaKey);
  }
}
