import type { Payload, SyncRecord } from '@furrow/core';

import type { RecordChange, RecordTransaction } from './recordTransaction';

function getReset(record: SyncRecord | undefined): Payload<'preferences'>['findNumberReset'] {
  return record?.entity === 'preferences' ? (record.payload?.findNumberReset ?? null) : null;
}

/** A new `findNumberReset` frees the numbers of deleted finds from its `nextFindNumber` on. */
export async function applyFindNumberReset(
  { client, userId }: RecordTransaction,
  writtenChanges: readonly RecordChange[],
): Promise<void> {
  const change = writtenChanges.find(({ next }) => next.entity === 'preferences');
  const reset = getReset(change?.next);
  if (!reset || reset.id === getReset(change?.previous)?.id) return;
  await client.query(
    `UPDATE users
     SET highest_find_number = greatest($2, (SELECT max(find_number) FROM finds WHERE user_id = $1))
     WHERE id = $1`,
    [userId, reset.nextFindNumber - 1],
  );
}
