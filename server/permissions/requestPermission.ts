import {
  getPermissionStatus,
  getRequestProblems,
  type PermissionRequestResponse,
} from '@furrow/core';

import { generateToken } from '../account/auth/tokens';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { runRecordTransaction, type RecordTransaction } from '../sync/recordTransaction';
import { findPermission, updatePermission, type PermissionRecord } from './permissionRecords';

function requestDraft(
  transaction: RecordTransaction,
  draft: PermissionRecord,
): Promise<PermissionRecord> {
  const problems = getRequestProblems(draft.payload, transaction.nowMs);
  if (problems.length > 0) {
    const descriptions = problems.map(({ field, code }) => `${field}: ${code}`);
    throw new ApiError('invalid_request', descriptions.join('; '));
  }
  return updatePermission(transaction, draft, { status: 'requested', shareToken: generateToken() });
}

/** Freezes the terms of a draft and creates its link. A requested permission keeps its link. */
export async function requestPermission(
  dependencies: Dependencies,
  userId: string,
  permissionId: string,
): Promise<PermissionRequestResponse> {
  const record = await runRecordTransaction(dependencies, userId, async (transaction) => {
    const stored = await findPermission(transaction.client, userId, permissionId);
    if (!stored) throw new ApiError('not_found', `Permission ${permissionId} does not exist`);

    const status = getPermissionStatus(stored.payload, transaction.nowMs);
    if (status === 'draft') return requestDraft(transaction, stored);
    if (status === 'requested') return stored;
    throw new ApiError(
      stored.payload.answer ? 'link_used' : 'link_expired',
      `Cannot request permission ${permissionId}: status is ${status}, expected draft or requested`,
    );
  });
  return { shareUrl: `${dependencies.publicUrl}/p/${record.payload.shareToken}`, record };
}
