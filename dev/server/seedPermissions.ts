import type { SyncRecord } from '@furrow/core';
import { generateToken } from '@furrow/server/account/auth/tokens';
import type { Dependencies } from '@furrow/server/dependencies';
import { runRecordTransaction, writeRecords } from '@furrow/server/sync/recordTransaction';

/**
 * Stores the requests among `records` with their answers, each under a new share token.
 * A push would store them as drafts, and leaves them unchanged after this.
 */
export function seedPermissions(
  dependencies: Dependencies,
  userId: string,
  records: readonly SyncRecord[],
): Promise<void> {
  const changes = records.flatMap((record) => {
    if (record.entity !== 'permission' || !record.payload) return [];
    if (record.payload.agreementType === 'verbal') return [];
    const payload = { ...record.payload, shareToken: generateToken() };
    return { previous: undefined, next: { ...record, payload } };
  });
  return runRecordTransaction(dependencies, userId, (transaction) =>
    writeRecords(transaction, changes),
  );
}
