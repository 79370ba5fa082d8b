import type { Overlay } from '@furrow/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteOverlay } from '../../api/overlayApi';
import { describeError } from '../../i18n/describeError';
import { showToast } from '../../store/toastStore';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';

interface DeleteOverlayDialogProps {
  overlay: Overlay;
  onClose: () => void;
}

export function DeleteOverlayDialog({ overlay, onClose }: DeleteOverlayDialogProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useMutation({
    mutationFn: deleteOverlay,
    onSuccess: () => showToast(t('deletion.done')),
  });

  return (
    <Dialog
      title={t('deletion.title', { name: overlay.name })}
      message={t('deletion.message')}
      onClose={onClose}
    >
      {deletion.isError && <Notice message={describeError(deletion.error)} />}
      <Button variant="secondary" onClick={onClose}>
        {t('common.cancel')}
      </Button>
      <Button
        variant="destructive"
        isLoading={deletion.isPending}
        onClick={() => deletion.mutate(overlay.id)}
      >
        {t('deletion.action')}
      </Button>
    </Dialog>
  );
}
