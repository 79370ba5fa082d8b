import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConfirmDialogState } from '../../../hooks/useConfirmDialog';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

export function EndHuntDialog(dialogProps: ConfirmDialogState['dialogProps']): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialogProps}
      icon="stop-circle-outline"
      title={t('hunts.live.end.title')}
      message={t('hunts.live.end.message')}
      confirmLabel={t('hunts.live.end.confirm')}
      cancelLabel={t('hunts.live.end.cancel')}
    />
  );
}
