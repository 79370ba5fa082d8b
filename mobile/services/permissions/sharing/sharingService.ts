import { formatTimestamp, type Permission } from '@furrow/core';

import type { ShareMessage, ShareResult } from '../../../adapters/shareSheet/shareSheet';
import { buildRequestMessage } from '../../../utils/permissions/shareMessages';
import type { AccountContext } from '../../accountContext';
import type { PermissionService } from '../permissionService';

export interface RecipientChoice {
  /** A permission's id. Null selects the typed `contact`. */
  selectedId: string | null;
  contact: string;
}

/** Call its methods only after the user has confirmed the recipient and the message. */
export interface SharingService {
  /** Keeps a summary's recipient after its sheet has closed, until the app exits. */
  recipientChoicesByHuntId: Map<string, RecipientChoice>;
  /** Requests the link, which freezes a draft, and opens the composer. Needs a connection. */
  sendPermissionLink(permission: Permission, onComposerOpen?: () => void): Promise<ShareResult>;
  /** Sets `summarySharedAt` unless the composer reports a dismissal. */
  sendHuntSummary(huntId: string, message: ShareMessage): Promise<ShareResult>;
}

export function createSharingService(
  context: AccountContext,
  permissionService: PermissionService,
): SharingService {
  const { adapters, errorLog, repository } = context;
  const { clock, shareSheet } = adapters;

  async function setIsLinkUnsent(permissionId: string, isLinkUnsent: boolean): Promise<void> {
    await repository
      .updateRecord('permission', permissionId, { isLinkUnsent })
      .catch((error: unknown) => errorLog.logError('setIsLinkUnsent', error));
  }

  return {
    recipientChoicesByHuntId: new Map(),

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
