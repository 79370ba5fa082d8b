import { formatTimestamp, getPermissionStatus, type Payload } from '@furrow/core';

import type { Queryable } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { runRecordTransaction } from '../sync/recordTransaction';
import type { SignedAnswer } from './answerInput';
import { findPermission, updatePermission, type PermissionRecord } from './permissionRecords';

const SHARE_TOKEN_PATTERN = /^[\w-]+$/;

interface OpenLink {
  state: 'open';
  userId: string;
  record: PermissionRecord;
}

/** It has no record, so that no page can reveal one. */
export interface ClosedLink {
  state: 'answered' | 'unavailable';
}

/** An unknown token is indistinguishable from one that was revoked, deleted or has expired. */
export async function readShareLink(
  database: Queryable,
  shareToken: string,
  nowMs: number,
): Promise<OpenLink | ClosedLink> {
  if (!SHARE_TOKEN_PATTERN.test(shareToken)) return { state: 'unavailable' };
  const {
    rows: [row],
  } = await database.query<{ userId: string; id: string }>(
    `SELECT user_id AS "userId", permissions.id FROM permissions JOIN users ON users.id = user_id
     WHERE share_token = $1 AND users.deleted_at IS NULL`,
    [shareToken],
  );
  const record = row && (await findPermission(database, row.userId, row.id));
  if (!record) return { state: 'unavailable' };

  const status = getPermissionStatus(record.payload, nowMs);
  if (status === 'requested') return { state: 'open', userId: row.userId, record };
  return { state: status === 'granted' || status === 'declined' ? 'answered' : 'unavailable' };
}

/** Reads the link again under the user's lock, so of simultaneous answers only one is recorded. */
export function recordAnswer(
  dependencies: Dependencies,
  userId: string,
  shareToken: string,
  { answer, signatureName }: SignedAnswer,
): Promise<{ state: 'recorded'; permission: Payload<'permission'> } | ClosedLink> {
  return runRecordTransaction(dependencies, userId, async (transaction) => {
    const { client, nowMs } = transaction;
    const link = await readShareLink(client, shareToken, nowMs);
    if (link.state !== 'open') return link;

    const { payload } = await updatePermission(transaction, link.record, {
      status: answer,
      answer,
      agreementType: answer === 'granted' ? 'signed' : null,
      signatureName,
      respondedAt: formatTimestamp(nowMs),
    });
    return { state: 'recorded', permission: payload };
  });
}
