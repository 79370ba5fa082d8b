import { getMediaKeys, type SyncRecord } from '@furrow/core';
import type { PoolClient } from 'pg';

import { runTransaction } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { eraseReleasedMedia, updateReleasedMedia } from '../media/releasedMedia';
import { notifyUser } from '../push/topics';
import { ENTITIES } from './entityTables';
import { insertTombstones, upsertLiveRecords } from './recordRows';

/** A transaction that holds the lock on one user's records. */
export interface RecordTransaction {
  client: PoolClient;
  userId: string;
  nowMs: number;
  /** The user's latest change number when the transaction began. */
  lastChangeNumber: number;
  /** The session of a push, which is not notified of its own writes. */
  sessionToken?: string;
}

export interface RecordChange {
  previous: SyncRecord | undefined;
  next: SyncRecord;
}

/**
 * The only way to change synced records. The lock on the user's row lasts until the commit, so
 * change numbers are in commit order and a pull that has seen one has seen all lower ones.
 */
export async function runRecordTransaction<T>(
  dependencies: Dependencies,
  userId: string,
  action: (transaction: RecordTransaction) => Promise<T>,
): Promise<T> {
  const { pool, clock, logger } = dependencies;
  const result = await runTransaction(pool, async (client) => {
    const { rows } = await client.query<{ lastChangeNumber: number }>(
      `SELECT last_change_number AS "lastChangeNumber" FROM users
       WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE`,
      [userId],
    );
    if (!rows[0]) throw new ApiError('unauthorized', 'The account is deleted');
    return action({ client, userId, nowMs: clock.getNowMs(), ...rows[0] });
  });
  // The records are committed, and maintenance retries a failed erasure.
  await eraseReleasedMedia(dependencies, userId).catch((error: unknown) =>
    logger.error({ err: error }, 'Media erasure failed'),
  );
  return result;
}

/** Starts a revision, and resolves to the first of `count` consecutive change numbers. */
async function reserveChangeNumbers(
  { client, userId }: RecordTransaction,
  count: number,
): Promise<number> {
  const { rows } = await client.query<{ firstNumber: number }>(
    `WITH archived AS (INSERT INTO past_revisions SELECT id, revision_id FROM users WHERE id = $1)
     UPDATE users SET last_change_number = last_change_number + $2, revision_id = gen_random_uuid()
     WHERE id = $1
     RETURNING last_change_number - $2 + 1 AS "firstNumber"`,
    [userId, count],
  );
  if (!rows[0]) throw new Error(`Cannot reserve change numbers: user ${userId} does not exist`);
  return rows[0].firstNumber;
}

/** Stores each `next` unconditionally and notifies the phones. A record may occur only once. */
export async function writeRecords(
  transaction: RecordTransaction,
  changes: readonly RecordChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const { client, userId, nowMs, sessionToken } = transaction;
  const firstNumber = await reserveChangeNumbers(transaction, changes.length);
  const numberedRecords = changes.map(({ next }, index) => ({
    record: next,
    changeNumber: firstNumber + index,
  }));

  for (const entity of ENTITIES) {
    const records = numberedRecords.filter(({ record }) => record.entity === entity);
    const liveRecords = records.filter(({ record }) => !record.deletedAt);
    const tombstones = records.filter(({ record }) => record.deletedAt);
    await upsertLiveRecords(client, userId, entity, liveRecords);
    await insertTombstones(client, userId, entity, tombstones);
  }

  const mediaChanges = changes.map(({ previous, next }) => ({
    recordId: next.id,
    isDeleted: next.deletedAt !== null,
    previousKeys: getMediaKeys(previous),
    nextKeys: getMediaKeys(next),
  }));
  await updateReleasedMedia(client, userId, mediaChanges, nowMs);
  await notifyUser(client, userId, sessionToken);
}

/** For a write that changes no record, so that later cursors still detect a restore which loses it. */
export async function startRevision(dependencies: Dependencies, userId: string): Promise<void> {
  await runRecordTransaction(dependencies, userId, (transaction) =>
    reserveChangeNumbers(transaction, 0),
  );
}
