import {
  deriveFormat2Fields,
  format1FindSchema,
  format1FlagSchema,
  format1HuntSchema,
  format1PermissionSchema,
  type Format1Account,
  type Format2Fields,
} from '@furrow/core';
import type { Pool, PoolClient } from 'pg';
import type { z } from 'zod';

import { acquireAdvisoryLock, runTransaction } from './pool';

/** The number of the last SQL migration whose schema the statements in this file assume. */
export const FORMAT_2_MIGRATION_NUMBER = 7;

/** A null `site_id` gets the oldest time, so a phone's unsynced site name can still supply one. */
const SET_SITE = `
  site_id = derived."siteId",
  field_times = CASE WHEN derived."siteId" IS NULL THEN jsonb_build_object(
    'base', (extract(epoch FROM updated_at) * 1000)::bigint, 'siteId', 0
  ) END`;

async function readAccount(
  client: PoolClient,
  user: Pick<Format1Account, 'userId' | 'region'>,
): Promise<Format1Account> {
  async function readRows<T>(schema: z.ZodType<T>, selection: string): Promise<T[]> {
    const { rows } = await client.query(`${selection} WHERE user_id = $1`, [user.userId]);
    return schema.array().parse(rows);
  }

  return {
    ...user,
    hunts: await readRows(
      format1HuntSchema,
      `SELECT id, site_name AS "siteName", permission_id AS "permissionId",
         started_at AS "startedAt", utc_offset_minutes AS "utcOffsetMinutes" FROM hunts`,
    ),
    finds: await readRows(
      format1FindSchema,
      'SELECT id, hunt_id AS "huntId", compliance_status AS "complianceStatus" FROM finds',
    ),
    flags: await readRows(
      format1FlagSchema,
      'SELECT id, hunt_id AS "huntId", created_at AS "createdAt" FROM flags',
    ),
    permissions: await readRows(
      format1PermissionSchema,
      `SELECT id, site_name AS "siteName", boundary, answer, created_at AS "createdAt"
       FROM permissions`,
    ),
  };
}

/** Updated rows keep their `change_number`, because a cursor of format 1 pulls every record. */
async function writeFields(
  client: PoolClient,
  userId: string,
  fields: Format2Fields,
): Promise<void> {
  await client.query(
    `WITH counter AS (
       UPDATE users SET last_change_number = last_change_number + jsonb_array_length($2)
       WHERE id = $1 RETURNING last_change_number
     )
     INSERT INTO sites (user_id, id, updated_at, change_number, name, boundary, notes, permission_id)
     SELECT $1, id, 'epoch', last_change_number + 1 - row_number() OVER (), name, boundary, '',
       "permissionId"
     FROM counter,
       jsonb_to_recordset($2) AS derived (id uuid, name text, boundary jsonb, "permissionId" uuid)`,
    [userId, JSON.stringify(fields.sites)],
  );
  await client.query(
    `UPDATE hunts SET ${SET_SITE}
     FROM jsonb_to_recordset($2) AS derived (id uuid, "siteId" uuid)
     WHERE user_id = $1 AND hunts.id = derived.id`,
    [userId, JSON.stringify(fields.hunts)],
  );
  await client.query(
    `UPDATE finds SET ${SET_SITE}, region = derived.region
     FROM jsonb_to_recordset($2) AS derived (id uuid, "siteId" uuid, region text)
     WHERE user_id = $1 AND finds.id = derived.id`,
    [userId, JSON.stringify(fields.finds)],
  );
  await client.query(
    `UPDATE flags
     SET ${SET_SITE}, flag_number = "flagNumber", utc_offset_minutes = "utcOffsetMinutes"
     FROM jsonb_to_recordset($2)
       AS derived (id uuid, "siteId" uuid, "flagNumber" integer, "utcOffsetMinutes" integer)
     WHERE user_id = $1 AND flags.id = derived.id`,
    [userId, JSON.stringify(fields.flags)],
  );
}

/**
 * Generates the sites and the derived fields of every format 1 account, once and in one
 * transaction. It is not SQL, because PostgreSQL's case mapping depends on the database's locale.
 */
export function migrateToFormat2(pool: Pool): Promise<void> {
  return runTransaction(pool, async (client) => {
    await acquireAdvisoryLock(client, 'migrateToFormat2');
    const { rowCount: tableCount } = await client.query(
      "SELECT FROM pg_tables WHERE schemaname = current_schema() AND tablename = 'format_1_users'",
    );
    if (tableCount === 0) return;

    const { rows: users } = await client.query<{ userId: string; region: string | null }>(
      'SELECT id AS "userId", region FROM format_1_users LEFT JOIN preferences USING (id)',
    );
    for (const user of users) {
      await writeFields(client, user.userId, deriveFormat2Fields(await readAccount(client, user)));
    }
    await client.query('DROP TABLE format_1_users');
  });
}
