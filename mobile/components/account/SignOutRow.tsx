import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountExit } from '../../hooks/account/useAccountExit';
import { useServices } from '../../hooks/useServices';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';
import { SettingsRow } from '../ui/SettingsRow';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { sessionService } = useServices();
  const { openDialog, dialogProps, warning } = useAccountExit(
    'endSession',
    sessionService.endSession,
  );

  return (
    <>
      <SettingsRow
        icon="log-out-outline"
        label={t('account.signOut.action')}
        hint={t('account.signOut.hint')}
        hasChevron={false}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        icon="log-out-outline"
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
      >
        {warning && <Notice icon="warning-outline" message={t(`account.signOut.${warning}`)} />}
      </ConfirmDialog>
    </>
  );
}
