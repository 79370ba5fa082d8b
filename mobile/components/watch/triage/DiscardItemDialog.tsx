import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatWatchItemText } from '../../../utils/watch/watchItemText';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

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
      title={formatWatchItemText('watch.triage.discard.title', findNumber)}
      message={t('watch.triage.discard.message')}
      confirmLabel={t('watch.triage.discard.action')}
      cancelLabel={t('watch.triage.discard.cancel')}
    />
  );
}
