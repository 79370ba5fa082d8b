import { editRecord, type Payload, type SyncRecordOf } from '@furrow/core';

import type { Queryable } from '../database/pool';
import { selectLiveRecords } from '../sync/recordRows';
import { writeRecords, type RecordTransaction } from '../sync/recordTransaction';

/** A permission that is not a tombstone. */
export interface PermissionRecord extends SyncRecordOf<'permission'> {
  payload: Payload<'permission'>;
}

export async function findPermission(
  database: Queryable,
  userId: string,
  permissionId: string,
): Promise<PermissionRecord | null> {
  const filter = { sql: 'id = $2', values: [permissionId] };
  const [row] = await selectLiveRecords(database, userId, 'permission', filter);
  if (row?.record.entity !== 'permission' || !row.record.payload) return null;
  return { ...row.record, payload: row.record.payload };
}

export async function updatePermission(
  transaction: RecordTransaction,
  previous: PermissionRecord,
  changes: Partial<Payload<'permission'>>,
): Promise<PermissionRecord> {
  const next = editRecord(previous, changes, transaction.nowMs);
  await writeRecords(transaction, [{ previous, next }]);
  return next;
}
