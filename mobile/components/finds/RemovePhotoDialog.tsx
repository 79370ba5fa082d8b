import type { Find } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAccount } from '../../hooks/useServices';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface RemovePhotoDialogProps {
  find: Find;
  /** A photo that neither this phone nor the server has. Null hides the dialog. */
  photoKey: string | null;
  onClose: () => void;
}

export function RemovePhotoDialog({
  find,
  photoKey,
  onClose,
}: RemovePhotoDialogProps): ReactElement {
  const { t } = useTranslation();
  const { findService } = useAccount();
  const [removePhoto, isRemoving] = useAsyncAction('removePhoto', async () => {
    const photoKeys = find.photoKeys.filter((key) => key !== photoKey);
    await findService.updateFind(find.id, { photoKeys });
    onClose();
  });

  return (
    <ConfirmDialog
      isDestructive
      isVisible={photoKey !== null}
      isPending={isRemoving}
      icon="trash-outline"
      title={t('sync.photo.remove.title')}
      message={t('sync.photo.remove.message')}
      confirmLabel={t('sync.photo.remove.confirm')}
      onConfirm={removePhoto}
      onClose={onClose}
    />
  );
}
