import type { Find } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatFindLabel } from '../../utils/finds/findTitle';

import { useConfirmDialog, type ConfirmDialogState } from '../useConfirmDialog';
import { useGoBack } from '../useGoBack';
import { useRecord } from '../useRecords';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

interface FindDetail {
  find: Find | undefined;
  editFind: () => void;
  openDeleteDialog: () => void;
  deleteDialogProps: ConfirmDialogState['dialogProps'];
}

export function useFindDetail(findId: string): FindDetail {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { findService } = useAccount();
  const { showToast } = useToast();
  const storedFind = useRecord('find', findId);
  const { subject, openDialog, dialogProps } = useConfirmDialog<Find>({
    operation: 'deleteFind',
    errorMessage: t('finds.deleteDialog.failed'),
    async onConfirm(find) {
      if (storedFind) await findService.deleteFind(find.id);
      showToast({ message: t('finds.deleteDialog.deleted', { findLabel: formatFindLabel(find) }) });
    },
    afterConfirm: goBack,
  });

  return {
    // `subject` keeps the deleted find on screen until the closing transitions end.
    find: storedFind ?? subject,
    editFind: () => router.navigate(`/find/${findId}/edit`),
    openDeleteDialog: () => storedFind && openDialog(storedFind),
    deleteDialogProps: dialogProps,
  };
}
