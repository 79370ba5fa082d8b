import { API_LIMITS, type PullResponse, type User } from '@furrow/core';
import type { Pool } from 'pg';

import { ApiError } from '../http/apiError';
import { ENTITIES } from './entityTables';
import {
  selectLiveRecords,
  selectTombstones,
  type NumberedRecord,
  type RowFilter,
} from './recordRows';

interface SyncCounters {
  lastChangeNumber: number;
  highestFindNumber: number;
}

async function readCounters(pool: Pool, userId: string): Promise<SyncCounters> {
  const { rows } = await pool.query<SyncCounters>(
    `SELECT last_change_number AS "lastChangeNumber", highest_find_number AS "highestFindNumber"
     FROM users WHERE id = $1`,
    [userId],
  );
  if (!rows[0]) throw new ApiError('unauthorized', 'The account is deleted');
  return rows[0];
}

/**
 * The tables are read without a common snapshot. That is safe because a change that commits in
 * between has a number above `lastNumber`, which leaves it for the next pull.
 */
async function readChanges(
  pool: Pool,
  userId: string,
  afterNumber: number,
  lastNumber: number,
): Promise<NumberedRecord[]> {
  if (afterNumber === lastNumber) return [];
  const filter: RowFilter = {
    sql: 'change_number > $2 AND change_number <= $3 ORDER BY change_number LIMIT $4',
    values: [afterNumber, lastNumber, API_LIMITS.pullRecordCount + 1],
  };
  const changesByTable = await Promise.all([
    selectTombstones(pool, userId, filter),
    ...ENTITIES.map((entity) => selectLiveRecords(pool, userId, entity, filter)),
  ]);
  return changesByTable.flat().sort((first, second) => first.changeNumber - second.changeNumber);
}

export async function pullRecords(pool: Pool, user: User, cursor: number): Promise<PullResponse> {
  const { lastChangeNumber, highestFindNumber } = await readCounters(pool, user.id);
  // A cursor is ahead of the server only after the database was restored from a backup.
  const afterNumber = cursor > lastChangeNumber ? 0 : cursor;
  const changes = await readChanges(pool, user.id, afterNumber, lastChangeNumber);

  const firstOmittedChange = changes[API_LIMITS.pullRecordCount];
  return {
    records: changes.slice(0, API_LIMITS.pullRecordCount).map(({ record }) => record),
    cursor: String(firstOmittedChange ? firstOmittedChange.changeNumber - 1 : lastChangeNumber),
    hasMore: firstOmittedChange !== undefined,
    user,
    highestFindNumber,
  };
}
