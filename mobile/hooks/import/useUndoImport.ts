import { useTranslation } from 'react-i18next';

import type { ImportEntry } from '../../services/import/importEntry';
import { useConfirmDialog, type ConfirmDialogState } from '../useConfirmDialog';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

export type UndoImportState = ConfirmDialogState<Pick<ImportEntry, 'importId' | 'counts'>>;

export function useUndoImport(afterUndo?: () => void): UndoImportState {
  const { t } = useTranslation();
  const { importService } = useAccount();
  const toastStore = useToast();

  return useConfirmDialog({
    operation: 'undoImport',
    async onConfirm({ importId }) {
      const count = await importService.undoImport(importId);
      const message =
        count > 0 ? t('import.history.undoneWithKept', { count }) : t('import.history.undone');
      toastStore.showToast({ kind: 'success', message });
    },
    afterConfirm: afterUndo,
  });
}
