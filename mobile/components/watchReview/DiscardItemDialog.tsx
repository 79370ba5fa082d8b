import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatWatchItemText } from '../../utils/watchItemText';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DiscardItemDialogProps {
  /** Null for a flag. */
  findNumber: number | null;
  isVisible: boolean;
  isPending: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardItemDialog({
  findNumber,
  ...dialogProps
}: DiscardItemDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      icon="trash-outline"
      title={formatWatchItemText('watchReview.discard.title', findNumber)}
      message={t('watchReview.discard.message')}
      confirmLabel={t('watchReview.discard.action')}
      cancelLabel={t('watchReview.discard.cancel')}
    />
  );
}
