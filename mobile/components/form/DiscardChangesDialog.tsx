import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import type { ModalProps } from '../ui/ModalFrame';

interface DiscardChangesDialogProps extends Omit<ModalProps, 'title' | 'children'> {
  onConfirm: () => void;
}

export function DiscardChangesDialog(dialogProps: DiscardChangesDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      icon="create-outline"
      title={t('hunts.discard.title')}
      message={t('hunts.discard.message')}
      confirmLabel={t('hunts.discard.confirm')}
      cancelLabel={t('hunts.discard.cancel')}
    />
  );
}
