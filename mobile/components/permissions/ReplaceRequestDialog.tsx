import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useModalFlow } from '../../hooks/useModalFlow';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface ReplaceRequestDialogProps {
  /** Called after the dialog has closed. */
  onConfirm: () => void;
  onClose: () => void;
}

/** It opens when it mounts. */
export function ReplaceRequestDialog({
  onConfirm,
  onClose,
}: ReplaceRequestDialogProps): ReactElement {
  const { t } = useTranslation();
  const flow = useModalFlow('confirm', onClose);
  return (
    <ConfirmDialog
      {...flow.getModalProps('confirm')}
      icon="create-outline"
      title={t('permissions.replace.title')}
      message={t('permissions.replace.message')}
      confirmLabel={t('permissions.replace.confirm')}
      onConfirm={() => flow.endFlow(onConfirm)}
      onClose={() => flow.endFlow()}
    />
  );
}
