import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmDialog } from '../../hooks/useConfirmDialog';
import { usePreferences } from '../../hooks/usePreferences';
import { useAccount } from '../../hooks/useServices';
import { joinCaption } from '../../utils/measureFormatters';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { SwitchRow } from '../ui/SwitchRow';

export function ContributionSwitch(): ReactElement {
  const { t } = useTranslation();
  const { contributionService } = useAccount();
  const { contributeAnonData } = usePreferences();
  const { queuedContributions, sentIds } = useStore(contributionService.store);
  const [grantConsent] = useAsyncAction('grantConsent', contributionService.grantConsent);
  const { openDialog, dialogProps } = useConfirmDialog({
    operation: 'withdrawConsent',
    onConfirm: contributionService.withdrawConsent,
  });
  const queuedCount = queuedContributions.length;
  const onHint =
    joinCaption([
      sentIds.length > 0 && t('contributions.sentCount', { count: sentIds.length }),
      queuedCount > 0 && t('contributions.queuedCount', { count: queuedCount }),
    ]) || t('contributions.onHint');

  return (
    <>
      <SwitchRow
        label={t('contributions.switchLabel')}
        hint={contributeAnonData ? onHint : t('contributions.offHint')}
        isOn={contributeAnonData}
        onChange={(isOn) => (isOn ? grantConsent() : openDialog())}
      />
      <ConfirmDialog
        {...dialogProps}
        isDestructive
        icon="eye-off-outline"
        title={t('contributions.withdrawal.dialogTitle')}
        message={t('contributions.withdrawal.dialogMessage')}
        confirmLabel={t('contributions.withdrawal.confirm')}
      />
    </>
  );
}
