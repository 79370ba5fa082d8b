import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useConfirmDialog } from '../../../hooks/useConfirmDialog';
import { useServices } from '../../../hooks/useServices';
import type { AccountServices } from '../../../services/openAccount';
import { getUnsyncedCount } from '../../../services/sync/syncState';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Notice } from '../../ui/Notice';

interface LocalCopyNoticeProps {
  userId: string;
  account: AccountServices;
  isRestorable: boolean;
}

/** Offers to erase this phone's data of a deleted account. */
export function LocalCopyNotice({
  userId,
  account,
  isRestorable,
}: LocalCopyNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { sessionService } = useServices();
  const unsyncedCount = useStore(account.syncService.store, getUnsyncedCount);
  const { openDialog, dialogProps } = useConfirmDialog({
    operation: 'eraseAccount',
    errorMessage: t('account.auth.deleted.eraseFailed'),
    onConfirm: () => sessionService.eraseAccount(userId),
  });

  return (
    <>
      <Notice
        icon="phone-portrait-outline"
        message={t('account.auth.deleted.copyMessage')}
        action={{ label: t('account.auth.deleted.erase'), onPress: openDialog }}
      />
      <ConfirmDialog
        {...dialogProps}
        isDestructive
        icon="trash-outline"
        title={t('account.auth.deleted.eraseTitle')}
        message={t('account.auth.deleted.eraseMessage')}
        confirmLabel={t('account.auth.deleted.eraseConfirm')}
      >
        {isRestorable && unsyncedCount > 0 && (
          <Notice tone="error" icon="warning-outline" message={t('account.deletion.unsynced')} />
        )}
      </ConfirmDialog>
    </>
  );
}
