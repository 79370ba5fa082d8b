import { formatTimestamp, getPermissionStatus, type Payload } from '@furrow/core';

import type { Queryable } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { runRecordTransaction } from '../sync/recordTransaction';
import type { SignedAnswer } from './answerInput';
import { findPermission, updatePermission, type PermissionRecord } from './permissionRecords';

const SHARE_TOKEN_PATTERN = /^[\w-]+$/;

interface LinkedPermission {
  userId: string;
  record: PermissionRecord;
}

interface OpenLink extends LinkedPermission {
  state: 'open';
}

/** It has no record, so that no page can reveal one. */
export interface ClosedLink {
  state: 'answered' | 'unavailable';
}

async function findLinkedPermission(
  database: Queryable,
  shareToken: string,
): Promise<LinkedPermission | null> {
  if (!SHARE_TOKEN_PATTERN.test(shareToken)) return null;
  const {
    rows: [row],
  } = await database.query<{ userId: string; id: string }>(
    `SELECT user_id AS "userId", permissions.id FROM permissions JOIN users ON users.id = user_id
     WHERE share_token = $1 AND users.deleted_at IS NULL`,
    [shareToken],
  );
  const record = row && (await findPermission(database, row.userId, row.id));
  return record ? { userId: row.userId, record } : null;
}

/** An unknown token is indistinguishable from one that was revoked, deleted or has expired. */
export async function readShareLink(
  database: Queryable,
  shareToken: string,
  nowMs: number,
): Promise<OpenLink | ClosedLink> {
  const linked = await findLinkedPermission(database, shareToken);
  if (!linked) return { state: 'unavailable' };

  const status = getPermissionStatus(linked.record.payload, nowMs);
  if (status === 'requested') return { state: 'open', ...linked };
  return { state: status === 'granted' || status === 'declined' ? 'answered' : 'unavailable' };
}

/** Null unless the permission has this very answer and signature, and is not revoked or expired. */
export async function findSignedPermission(
  { pool, clock }: Dependencies,
  shareToken: string,
  { answer, signatureName }: SignedAnswer,
): Promise<Payload<'permission'> | null> {
  const permission = (await findLinkedPermission(pool, shareToken))?.record.payload;
  if (permission?.signatureName !== signatureName) return null;
  return getPermissionStatus(permission, clock.getNowMs()) === answer ? permission : null;
}

/** Reads the link again under the user's lock, so of simultaneous answers only one is recorded. */
export function recordAnswer(
  dependencies: Dependencies,
  userId: string,
  shareToken: string,
  { answer, signatureName }: SignedAnswer,
): Promise<void> {
  return runRecordTransaction(dependencies, userId, async (transaction) => {
    const { client, nowMs } = transaction;
    const link = await readShareLink(client, shareToken, nowMs);
    if (link.state !== 'open') return;

    await updatePermission(transaction, link.record, {
      status: answer,
      answer,
      agreementType: answer === 'granted' ? 'signed' : null,
      signatureName,
      respondedAt: formatTimestamp(nowMs),
    });
  });
}
