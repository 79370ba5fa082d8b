import { MEDIA_FIELDS, MS_PER_DAY } from '@furrow/core';

import { runTransaction } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { ENTITIES, ENTITY_TABLES } from '../sync/entityTables';
import { getColumnName } from '../sync/recordRows';
import { reconcileMediaUsage } from './mediaQuota';
import { MEDIA_RETENTION_MS } from './releasedMedia';

/** The SQL equivalent of `getMediaKeys`, for all records of user `$1`. */
const REFERENCED_KEYS_SQL = ENTITIES.flatMap((entity) => {
  const field = MEDIA_FIELDS[entity];
  if (!field) return [];
  // `unnest` flattens every dimension, so the column may be `text` or `text[]`.
  return `SELECT unnest(ARRAY[${getColumnName(field)}])
    FROM ${ENTITY_TABLES[entity].tableName} WHERE user_id = $1`;
}).join(' UNION ALL ');

async function scanUserMedia(
  { pool, clock, mediaStore }: Dependencies,
  userId: string,
): Promise<void> {
  const mediaKeys = await mediaStore.listMediaKeys(userId);
  const nowMs = clock.getNowMs();
  await runTransaction(pool, async (client) => {
    // The lock of `runRecordTransaction`, so that no push adds a reference during the comparison.
    const { rowCount } = await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [
      userId,
    ]);
    if (rowCount === 0) return;
    await client.query(
      `INSERT INTO released_media (user_id, media_key, erase_at)
       SELECT $1::uuid, media_key, $3
       FROM (SELECT unnest($2::text[]) EXCEPT (${REFERENCED_KEYS_SQL})) AS unreferenced (media_key)
       ON CONFLICT DO NOTHING`,
      [userId, mediaKeys, new Date(nowMs + MEDIA_RETENTION_MS)],
    );
    await client.query(
      `INSERT INTO media_scans (user_id, scanned_at) VALUES ($1, $2)
       ON CONFLICT (user_id) DO UPDATE SET scanned_at = excluded.scanned_at`,
      [userId, new Date(nowMs)],
    );
  });
}

/** Starts the retention period of each file that no record names. Scans each user once a day. */
export async function releaseUnreferencedMedia(dependencies: Dependencies): Promise<void> {
  const { rows } = await dependencies.pool.query<{ id: string }>(
    `SELECT id FROM users LEFT JOIN media_scans ON user_id = id
     WHERE scanned_at IS NULL OR scanned_at <= $1`,
    [new Date(dependencies.clock.getNowMs() - MS_PER_DAY)],
  );
  for (const { id } of rows) {
    await reconcileMediaUsage(dependencies, id);
    await scanUserMedia(dependencies, id);
  }
}
