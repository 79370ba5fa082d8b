import { cp, mkdir, rm } from 'node:fs/promises';

import { ENTITY_TABLES } from '../sync/entityTables';

const TABLE_NAMES = [
  ...Object.values(ENTITY_TABLES).map(({ tableName }) => tableName),
  'tombstones',
  'past_revisions',
  'released_media',
];

/** Backs up one user's records and files. Resolves to a function that restores them. */
export async function backUpUser(server, userId) {
  const { pool, mediaStore } = server.dependencies;
  const mediaDirectory = mediaStore.getUserDirectory(userId);
  const backupDirectory = `${mediaDirectory}.${crypto.randomUUID()}`;
  await mkdir(mediaDirectory, { recursive: true });
  await cp(mediaDirectory, backupDirectory, { recursive: true });

  const {
    rows: [user],
  } = await pool.query('SELECT * FROM users WHERE id = $1', [userId]);
  const rowsByTable = new Map();
  for (const tableName of TABLE_NAMES) {
    const { rows } = await pool.query(`SELECT * FROM ${tableName} WHERE user_id = $1`, [userId]);
    rowsByTable.set(tableName, rows);
  }

  return async () => {
    await pool.query(
      `UPDATE users SET last_change_number = $2, highest_find_number = $3, revision_id = $4
       WHERE id = $1`,
      [userId, user.last_change_number, user.highest_find_number, user.revision_id],
    );
    for (const [tableName, rows] of rowsByTable) {
      await pool.query(`DELETE FROM ${tableName} WHERE user_id = $1`, [userId]);
      await pool.query(
        `INSERT INTO ${tableName} SELECT * FROM json_populate_recordset(NULL::${tableName}, $1)`,
        [JSON.stringify(rows)],
      );
    }
    await rm(mediaDirectory, { recursive: true });
    await cp(backupDirectory, mediaDirectory, { recursive: true });
  };
}
