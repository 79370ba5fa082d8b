import { formatTimestamp, type Permission } from '@furrow/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ShareMessage, ShareResult } from '../../../adapters/shareSheet/shareSheet';
import { buildRequestMessage } from '../../../utils/permissions/shareMessages';
import type { AccountContext } from '../../accountContext';
import { getAccountPrefix } from '../../storage/storageKeys';
import { createStoredValue } from '../../storage/storedValue';
import type { PermissionService } from '../permissionService';

/** Call its methods only after the user has confirmed the recipient and the message. */
export interface SharingService {
  /** `unsentLinkIds` are the permissions whose link this phone requested but has not shared. */
  store: StoreApi<{ unsentLinkIds: string[] }>;
  /** Requests the link, which freezes a draft, and opens the composer. Needs a connection. */
  sendPermissionLink(permission: Permission, onComposerOpen?: () => void): Promise<ShareResult>;
  /** Sets `summarySharedAt` unless the composer reports a dismissal. */
  sendHuntSummary(huntId: string, message: ShareMessage): Promise<ShareResult>;
}

export async function openSharingService(
  { adapters, errorLog, repository, userId }: AccountContext,
  permissionService: PermissionService,
): Promise<SharingService> {
  const { clock, keyValueStore, shareSheet } = adapters;
  const key = `${getAccountPrefix(userId)}unsentLinkIds`;
  const storedIds = createStoredValue(keyValueStore, key, z.array(z.string()));
  const initialIds = (await storedIds.readValue()) ?? [];
  const store = createStore(() => ({ unsentLinkIds: initialIds }));

  async function setIsLinkUnsent(permissionId: string, isUnsent: boolean): Promise<void> {
    const otherIds = store.getState().unsentLinkIds.filter((id) => id !== permissionId);
    const unsentLinkIds = isUnsent ? [...otherIds, permissionId] : otherIds;
    store.setState({ unsentLinkIds });
    await storedIds
      .writeValue(unsentLinkIds)
      .catch((error: unknown) => errorLog.logError('storeUnsentLinkIds', error));
  }

  return {
    store,

    async sendPermissionLink(permission, onComposerOpen) {
      // Stored first, because the response can be lost or the app killed before the composer opens.
      if (permission.status === 'draft') await setIsLinkUnsent(permission.id, true);
      const shareUrl = await permissionService.requestPermission(permission.id);
      onComposerOpen?.();
      const result = await shareSheet.shareMessage(buildRequestMessage(permission, shareUrl));
      if (result === 'shared') await setIsLinkUnsent(permission.id, false);
      return result;
    },

    async sendHuntSummary(huntId, message) {
      const result = await shareSheet.shareMessage(message);
      if (result === 'shared') {
        const summarySharedAt = formatTimestamp(clock.getNowMs());
        await repository.updateRecord('hunt', huntId, { summarySharedAt });
      }
      return result;
    },
  };
}
