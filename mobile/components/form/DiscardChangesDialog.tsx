import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiscardGuard } from '../../hooks/useDiscardGuard';
import { ConfirmDialog } from '../ui/ConfirmDialog';

type DiscardChangesDialogProps = DiscardGuard['dialogProps'] & { title?: string; message?: string };

export function DiscardChangesDialog(dialogProps: DiscardChangesDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      icon="create-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...dialogProps}
    />
  );
}
