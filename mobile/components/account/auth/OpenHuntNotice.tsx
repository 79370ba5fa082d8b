import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useConfirmDialog } from '../../../hooks/useConfirmDialog';
import type { AccountServices } from '../../../services/openAccount';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Notice } from '../../ui/Notice';

/** The hunt of an expired session. A user who cannot sign in yet can still stop the GPS. */
export function OpenHuntNotice({ account }: { account: AccountServices }): ReactElement {
  const { t } = useTranslation();
  const { recordingService } = account;
  const status = useStore(recordingService.store, (state) => state.status);
  const { openDialog, dialogProps } = useConfirmDialog({
    operation: 'endHunt',
    onConfirm: recordingService.endActiveHunt,
  });

  return (
    <>
      {status !== 'idle' && (
        <Notice
          tone="success"
          icon={status === 'recording' ? 'radio-button-on' : 'pause-circle-outline'}
          title={t(
            status === 'recording'
              ? 'account.auth.expired.recording'
              : 'account.auth.expired.waiting',
          )}
          message={t('account.auth.expired.huntMessage')}
          action={{
            label: t('account.auth.expired.endHunt'),
            onPress: openDialog,
          }}
        />
      )}
      <ConfirmDialog
        {...dialogProps}
        icon="stop-circle-outline"
        title={t('account.auth.expired.endHuntTitle')}
        message={t('account.auth.expired.endHuntMessage')}
        confirmLabel={t('account.auth.expired.endHunt')}
      />
    </>
  );
}
