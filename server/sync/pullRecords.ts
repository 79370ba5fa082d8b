import {
  API_LIMITS,
  takeSyncBatch,
  type PullQuery,
  type PullResponse,
  type User,
} from '@furrow/core';
import type { Pool } from 'pg';

import type { Dependencies } from '../dependencies';
import { formatCursor, readSyncPosition } from './cursors';
import { ENTITIES } from './entityTables';
import {
  selectLiveRecords,
  selectTombstones,
  type NumberedRecord,
  type RowFilter,
} from './recordRows';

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

export async function pullRecords(
  dependencies: Dependencies,
  user: User,
  { since, maxBytes }: Pick<PullQuery, 'since' | 'maxBytes'>,
): Promise<PullResponse> {
  const { pool, clock } = dependencies;
  const serverTimeMs = clock.getNowMs();
  const { cursorNumber, lastChangeNumber, revisionId, highestFindNumber } = await readSyncPosition(
    dependencies,
    user.id,
    since,
  );
  const changes = await readChanges(pool, user.id, cursorNumber, lastChangeNumber);
  const records = takeSyncBatch(
    changes.map(({ record }) => record),
    { maxCount: API_LIMITS.pullRecordCount, maxBytes },
  );

  const firstOmittedChange = changes[records.length];
  const pulledNumber = firstOmittedChange ? firstOmittedChange.changeNumber - 1 : lastChangeNumber;
  return {
    records,
    cursor: formatCursor(pulledNumber, revisionId),
    hasMore: firstOmittedChange !== undefined,
    user,
    highestFindNumber,
    serverTimeMs,
  };
}
