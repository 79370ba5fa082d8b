import { RESTORE_PERIOD_DAYS } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountExit } from '../../hooks/account/useAccountExit';
import { useBackup } from '../../hooks/account/useBackup';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';
import { SettingsRow } from '../ui/SettingsRow';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const { authService } = useServices();
  const { user } = useSession();
  const { openDialog, dialogProps, warning } = useAccountExit(
    'deleteAccount',
    authService.deleteAccount,
    t('account.deletion.failed'),
  );
  const backup = useBackup();
  const backupAction = {
    label: t('account.deletion.backUp'),
    isLoading: backup.isRunning,
    onPress: backup.runBackup,
  };

  return (
    <>
      <SettingsRow
        icon="trash-outline"
        label={t('account.deletion.action')}
        hint={t('account.deletion.hint', { days: RESTORE_PERIOD_DAYS })}
        isDestructive
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        icon="trash-outline"
        title={t('account.deletion.title')}
        message={t('account.deletion.message', { days: RESTORE_PERIOD_DAYS })}
        confirmLabel={t('account.deletion.action')}
        isDestructive
      >
        {warning && (
          <Notice
            tone="error"
            icon="warning-outline"
            message={t(`account.deletion.${warning}`)}
            action={backup.isNeeded ? backupAction : undefined}
          />
        )}
        {user?.isPro && <Notice message={t('account.deletion.subscription')} />}
      </ConfirmDialog>
    </>
  );
}
