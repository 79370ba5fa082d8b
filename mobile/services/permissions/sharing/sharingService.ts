import { formatTimestamp, type Permission } from '@furrow/core';
import type { StoreApi } from 'zustand/vanilla';

import type { ShareMessage, ShareResult } from '../../../adapters/shareSheet/shareSheet';
import { buildRequestMessage } from '../../../utils/permissions/shareMessages';
import type { AccountContext } from '../../accountContext';
import { openAccountState } from '../../storage/storedState';
import type { PermissionService } from '../permissionService';

/** Call its methods only after the user has confirmed the recipient and the message. */
export interface SharingService {
  /** The ids of the permissions whose link this phone requested but has not shared. */
  store: StoreApi<string[]>;
  /** Requests the link, which freezes a draft, and opens the composer. Needs a connection. */
  sendPermissionLink(permission: Permission, onComposerOpen?: () => void): Promise<ShareResult>;
  /** Sets `summarySharedAt` unless the composer reports a dismissal. */
  sendHuntSummary(huntId: string, message: ShareMessage): Promise<ShareResult>;
}

export async function openSharingService(
  context: AccountContext,
  permissionService: PermissionService,
): Promise<SharingService> {
  const { adapters, errorLog, repository } = context;
  const { clock, shareSheet } = adapters;
  const { store, updateState } = await openAccountState(context, 'unsentLinkIds');

  async function setIsLinkUnsent(permissionId: string, isUnsent: boolean): Promise<void> {
    await updateState((unsentIds) => {
      const otherIds = unsentIds.filter((id) => id !== permissionId);
      return isUnsent ? [...otherIds, permissionId] : otherIds;
    }).catch((error: unknown) => errorLog.logError('storeUnsentLinkIds', error));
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
