import { getRecordKey, isNewerVersion, type PushResponse, type SyncRecord } from '@furrow/core';

import { buildStoredRecord, type StoredRecord } from '../storage/storedRecord';

/** Returns the value to store for a `remote` version from the server, or null to keep `stored`. */
export function mergeRemoteRecord(
  stored: StoredRecord | undefined,
  remote: SyncRecord,
): StoredRecord | null {
  const adopted = buildStoredRecord(stored, remote, 'server');
  if (!stored) return adopted;
  // One schema parsed both, so their keys have the same order.
  if (JSON.stringify(stored.record) === JSON.stringify(remote)) return null;
  if (remote.deletedAt) return adopted;
  // The server resolves this conflict at the next push, by the rules of the entity.
  if (stored.isDirty && !stored.rejection) return null;

  const doesStoredWin = stored.record.deletedAt !== null || isNewerVersion(stored.record, remote);
  // A clean record wins only after the server was restored from a backup, so it is pushed again.
  return doesStoredWin ? { ...stored, isDirty: true } : adopted;
}

type PushMerger = (stored: StoredRecord | undefined, sent: SyncRecord) => StoredRecord | null;

/** The merger returns the value to store for one record of the push, or null to keep `stored`. */
export function createPushMerger(response: PushResponse): PushMerger {
  const acceptedIds = new Set(response.acceptedIds);
  const winnersByKey = new Map(
    response.supersededRecords.map((record) => [getRecordKey(record), record]),
  );
  const rejectionsByKey = new Map(
    response.rejectedRecords.map((record) => [getRecordKey(record), record]),
  );

  return (stored, sent) => {
    const winner = winnersByKey.get(getRecordKey(sent));
    const isUnchangedSinceSent = stored?.record === sent;
    if (!isUnchangedSinceSent) return winner ? mergeRemoteRecord(stored, winner) : null;
    if (winner) return buildStoredRecord(stored, winner, 'server');

    const rejected = rejectionsByKey.get(getRecordKey(sent));
    if (rejected) return { ...stored, rejection: { code: rejected.code, field: rejected.field } };
    return acceptedIds.has(sent.id) ? { ...stored, isDirty: false, rejection: undefined } : null;
  };
}
