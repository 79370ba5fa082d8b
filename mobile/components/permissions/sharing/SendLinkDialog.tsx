import type { Permission } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareResultToast } from '../../../hooks/permissions/useShareResultToast';
import { useLinkAction } from '../../../hooks/useLinkAction';
import { useModalFlow } from '../../../hooks/useModalFlow';
import { useAccount } from '../../../hooks/useServices';
import { buildRequestMessage } from '../../../utils/permissions/shareMessages';
import { ShareConfirmDialog } from './ShareConfirmDialog';

interface SendLinkDialogProps {
  permission: Permission;
  /** Null for a draft, which stays a draft when the dialog is canceled. */
  shareUrl: string | null;
  onClose: () => void;
}

/** It opens when it mounts. */
export function SendLinkDialog({
  permission,
  shareUrl,
  onClose,
}: SendLinkDialogProps): ReactElement {
  const { t } = useTranslation();
  const { sharingService } = useAccount();
  const showResultToast = useShareResultToast('request');
  const flow = useModalFlow('confirm', onClose);
  const [isComposerOpen, setIsComposerOpen] = useState(false);
  const [sendLink, isSending] = useLinkAction('sendPermissionLink', async () => {
    setIsComposerOpen(false);
    const result = await sharingService.sendPermissionLink(permission, () =>
      setIsComposerOpen(true),
    );
    flow.endFlow(() => showResultToast(result));
  });

  return (
    <ShareConfirmDialog
      {...flow.getModalProps('confirm')}
      title={t('permissions.sharing.request.title')}
      note={shareUrl ? undefined : t('permissions.sharing.request.freezeNote')}
      recipientName={permission.ownerName}
      message={buildRequestMessage(permission, shareUrl)}
      isPending={isSending}
      canCancel={!isSending || isComposerOpen}
      onConfirm={sendLink}
      onClose={() => flow.endFlow()}
    />
  );
}
