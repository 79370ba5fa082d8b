import { editRecord, findFreeSuffix, formatFindNumber, type SyncRecord } from '@furrow/core';

import { selectLiveRecords } from './recordRows';
import type { RecordChange, RecordTransaction } from './recordTransaction';

function getFindNumber(record: SyncRecord | undefined): number | null {
  return record?.entity === 'find' ? (record.payload?.findNumber ?? null) : null;
}

/** Resolves to the edits that give a suffix to each find whose label an earlier find has. */
export async function resolveFindNumberCollisions(
  { client, userId, nowMs }: RecordTransaction,
  writtenChanges: readonly RecordChange[],
): Promise<RecordChange[]> {
  const findNumbers = writtenChanges.flatMap(({ next }) => getFindNumber(next) ?? []);
  if (findNumbers.length === 0) return [];
  const rows = await selectLiveRecords(client, userId, 'find', {
    sql: `find_number = ANY(ARRAY(
        SELECT find_number FROM finds WHERE user_id = $1 AND find_number = ANY($2)
        GROUP BY find_number, find_number_suffix HAVING count(*) > 1
      )) ORDER BY created_at, change_number`,
    values: [findNumbers],
  });
  const finds = rows.flatMap(({ record }) =>
    record.entity === 'find' && record.payload ? { ...record, payload: record.payload } : [],
  );

  const usedLabels = new Set(finds.map(({ payload }) => formatFindNumber(payload)));
  function reserveSuffix(findNumber: number | null): string {
    const suffix = findFreeSuffix(findNumber, usedLabels);
    usedLabels.add(`${findNumber}${suffix}`);
    return suffix;
  }

  const earlierLabels = new Set<string | null>();
  const changes: RecordChange[] = [];
  for (const find of finds) {
    const label = formatFindNumber(find.payload);
    if (earlierLabels.has(label)) {
      const findNumberSuffix = reserveSuffix(find.payload.findNumber);
      changes.push({ previous: find, next: editRecord(find, { findNumberSuffix }, nowMs) });
    }
    earlierLabels.add(label);
  }
  return changes;
}
