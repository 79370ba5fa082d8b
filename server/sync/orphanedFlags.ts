import { buildTombstone, editRecord } from '@furrow/core';

import { selectLiveRecords } from './recordRows';
import type { RecordChange, RecordTransaction } from './recordTransaction';

/**
 * Resolves to the edits for the flags of deleted hunts, which a phone can push after the deletion.
 * An open flag leaves its hunt. A closed flag is displayed only in its hunt, so it is deleted.
 */
export async function resolveOrphanedFlags(
  { client, userId, nowMs }: RecordTransaction,
  writtenChanges: readonly RecordChange[],
): Promise<RecordChange[]> {
  const huntIds = writtenChanges.flatMap(({ next }) => {
    if (next.entity === 'flag') return next.payload?.huntId ?? [];
    return next.entity === 'hunt' && next.deletedAt ? next.id : [];
  });
  if (huntIds.length === 0) return [];
  const rows = await selectLiveRecords(client, userId, 'flag', {
    sql: `hunt_id IN (
      SELECT id FROM tombstones WHERE user_id = $1 AND entity = 'hunt' AND id = ANY($2)
    )`,
    values: [huntIds],
  });
  return rows.map(({ record }) => {
    const isOpen = record.entity === 'flag' && record.payload?.closedAt === null;
    const next = isOpen
      ? editRecord(record, { huntId: null }, nowMs)
      : buildTombstone(record, nowMs);
    return { previous: record, next };
  });
}
