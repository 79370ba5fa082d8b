import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConfirmDialogState } from '../../../hooks/useConfirmDialog';
import type { WatchRecord } from '../../../services/watch/watchItems';
import { formatWatchItemText } from '../../../utils/watch/watchItemText';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

interface DiscardItemDialogProps {
  dialog: Omit<ConfirmDialogState<WatchRecord>, 'openDialog'>;
}

export function DiscardItemDialog({ dialog }: DiscardItemDialogProps): ReactElement | null {
  const { t } = useTranslation();
  if (!dialog.subject) return null;

  return (
    <ConfirmDialog
      {...dialog.dialogProps}
      isDestructive
      icon="trash-outline"
      title={formatWatchItemText('watch.triage.discard.title', dialog.subject)}
      message={t('watch.triage.discard.message')}
      confirmLabel={t('watch.triage.discard.action')}
      cancelLabel={t('watch.triage.discard.cancel')}
    />
  );
}
