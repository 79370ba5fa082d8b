import type { Find } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFindLabel } from '../../utils/finds/findTitle';

import { useAsyncAction } from '../useAsyncAction';
import { useGoBack } from '../useGoBack';
import { useRecord } from '../useRecords';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

interface FindDetail {
  find: Find | undefined;
  editFind: () => void;
  openDeleteDialog: () => void;
  deleteDialogProps: {
    isVisible: boolean;
    isPending: boolean;
    onConfirm: () => void;
    onClose: () => void;
    onClosed: () => void;
  };
}

export function useFindDetail(findId: string): FindDetail {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { findService } = useAccount();
  const { showToast } = useToast();
  const storedFind = useRecord('find', findId);
  // Stays on screen between the deletion and the end of the closing transitions.
  const [findToDelete, setFindToDelete] = useState<Find>();
  const [isVisible, setIsVisible] = useState(false);

  const [deleteFind, isPending] = useAsyncAction(
    'deleteFind',
    async () => {
      if (storedFind) {
        await findService.deleteFind(findId);
        showToast({
          message: t('finds.deleteDialog.deleted', { findLabel: formatFindLabel(storedFind) }),
        });
      }
      setIsVisible(false);
    },
    t('finds.deleteDialog.failed'),
  );

  return {
    find: storedFind ?? findToDelete,
    editFind: () => router.navigate(`/find/${findId}/edit`),
    openDeleteDialog() {
      setFindToDelete(storedFind);
      setIsVisible(true);
    },
    deleteDialogProps: {
      isVisible,
      isPending,
      onConfirm: deleteFind,
      onClose: () => setIsVisible(false),
      onClosed: () => (storedFind ? setFindToDelete(undefined) : goBack()),
    },
  };
}
