import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UndoImportState } from '../../hooks/import/useUndoImport';
import { listCountTexts } from '../../utils/import/importTexts';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function UndoImportDialog({ undo }: { undo: UndoImportState }): ReactElement {
  const { t } = useTranslation();
  const counts = undo.subject ? listCountTexts(undo.subject.counts).join(', ') : '';
  return (
    <ConfirmDialog
      {...undo.dialogProps}
      isDestructive
      icon="arrow-undo-outline"
      title={t('import.history.undoTitle')}
      message={t('import.history.undoMessage', { counts })}
      confirmLabel={t('import.history.undo')}
      cancelLabel={t('import.history.keep')}
    />
  );
}
