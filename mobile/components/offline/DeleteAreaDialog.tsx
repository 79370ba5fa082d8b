import type { OfflineArea } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAccount } from '../../hooks/useServices';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DeleteAreaDialogProps {
  area: OfflineArea;
  onClosed: () => void;
}

export function DeleteAreaDialog({ area, onClosed }: DeleteAreaDialogProps): ReactElement {
  const { t } = useTranslation();
  const { offlineAreaService } = useAccount();
  const [isVisible, setIsVisible] = useState(true);
  const [deleteArea, isPending] = useAsyncAction(
    'deleteOfflineArea',
    async () => {
      await offlineAreaService.deleteArea(area.id);
      setIsVisible(false);
    },
    t('offline.delete.failed'),
  );

  return (
    <ConfirmDialog
      isDestructive
      isVisible={isVisible}
      isPending={isPending}
      icon="trash-outline"
      title={t('offline.delete.title')}
      message={t('offline.delete.message', { name: area.name })}
      confirmLabel={t('offline.delete.confirm')}
      onConfirm={deleteArea}
      onClose={() => setIsVisible(false)}
      onClosed={onClosed}
    />
  );
}
