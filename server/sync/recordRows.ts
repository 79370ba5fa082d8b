import { syncRecordSchema, type Entity, type SyncRecord } from '@furrow/core';
import type { PoolClient } from 'pg';

import type { Queryable } from '../database/pool';
import { ENTITY_TABLES } from './entityTables';

/** A record with its position in the sequence of its user's changes. */
export interface NumberedRecord<E extends Entity = Entity> {
  record: SyncRecord<E>;
  changeNumber: number;
}

/** SQL that follows `WHERE user_id = $1 AND`, and the values of its parameters from `$2` on. */
export interface RowFilter {
  sql: string;
  values: unknown[];
}

const VERSION_COLUMN_TYPES = {
  id: 'uuid',
  updatedAt: 'timestamptz',
  fieldTimes: 'jsonb',
  changeNumber: 'bigint',
};

export function getColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Names and types come from `ENTITY_TABLES`, never from a request, so SQL can interpolate them. */
function getColumns(entity: Entity): { field: string; name: string; type: string }[] {
  const columnTypes = { ...VERSION_COLUMN_TYPES, ...ENTITY_TABLES[entity].columnTypes };
  return Object.entries(columnTypes).map(([field, type]) => ({
    field,
    name: getColumnName(field),
    type,
  }));
}

export async function selectLiveRecords(
  database: Queryable,
  userId: string,
  entity: Entity,
  filter: RowFilter,
): Promise<NumberedRecord[]> {
  const selectList = getColumns(entity).map(({ field, name }) => `${name} AS "${field}"`);
  const { rows } = await database.query(
    `SELECT ${selectList.join()} FROM ${ENTITY_TABLES[entity].tableName}
     WHERE user_id = $1 AND ${filter.sql}`,
    [userId, ...filter.values],
  );
  return rows.map(({ id, updatedAt, fieldTimes, changeNumber, ...payload }) => ({
    record: syncRecordSchema.parse({
      entity,
      id,
      updatedAt,
      deletedAt: null,
      payload,
      ...(fieldTimes && { fieldTimes }),
    }),
    changeNumber,
  }));
}

export async function selectTombstones(
  database: Queryable,
  userId: string,
  filter: RowFilter,
): Promise<NumberedRecord[]> {
  const { rows } = await database.query(
    `SELECT entity, id, updated_at AS "updatedAt", deleted_at AS "deletedAt", NULL AS payload,
       change_number AS "changeNumber"
     FROM tombstones WHERE user_id = $1 AND ${filter.sql}`,
    [userId, ...filter.values],
  );
  return rows.map((row) => ({
    record: syncRecordSchema.parse(row),
    changeNumber: row.changeNumber,
  }));
}

/** Resolves to the records and tombstones that exist among `ids`. */
export async function readRecords(
  database: Queryable,
  userId: string,
  entity: Entity,
  ids: readonly string[],
): Promise<SyncRecord[]> {
  if (ids.length === 0) return [];
  const liveRecords = await selectLiveRecords(database, userId, entity, {
    sql: 'id = ANY($2)',
    values: [ids],
  });
  const tombstones = await selectTombstones(database, userId, {
    sql: 'entity = $2 AND id = ANY($3)',
    values: [entity, ids],
  });
  return [...liveRecords, ...tombstones].map(({ record }) => record);
}

export async function upsertLiveRecords<E extends Entity>(
  client: PoolClient,
  userId: string,
  entity: E,
  records: readonly NumberedRecord<E>[],
): Promise<void> {
  if (records.length === 0) return;
  const table = ENTITY_TABLES[entity];
  const columns = getColumns(entity);
  const names = columns.map(({ name }) => name);
  const definitions = columns.map(({ field, type }) => `"${field}" ${type}`);
  const assignments = names.map((name) => `${name} = excluded.${name}`);
  const rows = records.map(({ record: { id, updatedAt, fieldTimes, payload }, changeNumber }) => ({
    id,
    updatedAt,
    fieldTimes,
    changeNumber,
    ...payload,
  }));
  await client.query(
    `INSERT INTO ${table.tableName} (user_id, ${names.join()})
     SELECT $1, * FROM json_to_recordset($2) AS (${definitions.join()})
     ON CONFLICT (user_id, id) DO UPDATE SET ${assignments.join()}`,
    [userId, JSON.stringify(rows)],
  );
  const payloads = records.flatMap(({ record }) => (record.payload ? [record.payload] : []));
  await table.onWrite?.(client, userId, payloads);
}

/** Replaces each record's row by a tombstone, which has none of its content. */
export async function insertTombstones(
  client: PoolClient,
  userId: string,
  entity: Entity,
  tombstones: readonly NumberedRecord[],
): Promise<void> {
  if (tombstones.length === 0) return;
  const rows = tombstones.map(({ record, changeNumber }) => ({ ...record, changeNumber }));
  await client.query(
    `WITH inserted AS (
       INSERT INTO tombstones (user_id, entity, id, updated_at, deleted_at, change_number)
       SELECT $1, * FROM json_to_recordset($2) AS (entity text, id uuid, "updatedAt" timestamptz,
         "deletedAt" timestamptz, "changeNumber" bigint)
       ON CONFLICT (user_id, entity, id) DO UPDATE SET updated_at = excluded.updated_at,
         deleted_at = excluded.deleted_at, change_number = excluded.change_number
       RETURNING id
     )
     DELETE FROM ${ENTITY_TABLES[entity].tableName}
     WHERE user_id = $1 AND id IN (SELECT id FROM inserted)`,
    [userId, JSON.stringify(rows)],
  );
}
