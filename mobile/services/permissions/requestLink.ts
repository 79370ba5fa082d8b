import { ApiError, permissionRequestResponseSchema } from '@furrow/core';

import type { AccountContext } from '../accountContext';
import { parseRecordVersion } from '../storage/storedRecord';
import { mergeRemoteVersions } from '../sync/remoteRecords';
import type { SyncService } from '../sync/syncService';

/** Syncs first, because the server freezes the terms that it holds. Resolves to the link. */
export async function requestLink(
  context: AccountContext,
  syncService: SyncService,
  permissionId: string,
): Promise<string> {
  const { apiClient, storage } = context;
  const errorPrefix = `Cannot request permission ${permissionId}`;

  const failureCode = await syncService.syncRecords();
  if (failureCode === 'storage_error') throw new Error(`${errorPrefix}: a storage write failed`);
  if (failureCode) throw new ApiError(failureCode, `${errorPrefix}: the sync failed`);
  if (storage.getStoredRecord('permission', permissionId)?.isDirty) {
    throw new ApiError('invalid_request', `${errorPrefix}: the server lacks its latest version`);
  }

  const { shareUrl, record } = await apiClient.sendRequest({
    method: 'POST',
    path: `/permissions/${permissionId}/request`,
    responseSchema: permissionRequestResponseSchema,
  });
  const version = parseRecordVersion(record);
  if (version) await mergeRemoteVersions(context, [version]);
  return shareUrl;
}
