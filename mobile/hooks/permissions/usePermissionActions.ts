import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../useAsyncAction';
import { useLinkAction } from '../useLinkAction';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

type PermissionDialog =
  | { type: 'send'; shareUrl: string | null }
  | { type: 'replace' }
  | { type: 'removal'; removal: 'revoke' | 'delete' };

export interface PermissionActions {
  dialog: PermissionDialog | null;
  isLoadingLink: boolean;
  setDialog: (dialog: PermissionDialog | null) => void;
  /** Loads the existing link, so that the confirm dialog can show it. */
  reviewLink: () => void;
  openForm: () => void;
  openPdf: () => void;
  replaceRequest: () => void;
  copyPermission: () => void;
}

export function usePermissionActions(permissionId: string): PermissionActions {
  const { t } = useTranslation();
  const router = useRouter();
  const { permissionService } = useAccount();
  const { showToast } = useToast();
  const [dialog, setDialog] = useState<PermissionDialog | null>(null);

  const [reviewLink, isLoadingLink] = useLinkAction('requestPermission', async () => {
    const shareUrl = await permissionService.requestPermission(permissionId);
    // A dialog that opened during the request stays: iOS cannot replace one modal with another.
    setDialog((openDialog) => openDialog ?? { type: 'send', shareUrl });
  });
  const [copyPermission] = useAsyncAction('copyPermission', async () => {
    const draft = await permissionService.copyPermission(permissionId);
    showToast({ message: t('permissions.detail.copied') });
    router.replace(`/permissions/${draft.id}/edit`);
  });
  const [replaceRequest] = useAsyncAction('replaceRequest', async () => {
    const draft = await permissionService.replaceRequest(permissionId);
    router.replace(`/permissions/${draft.id}/edit`);
  });

  return {
    dialog,
    isLoadingLink,
    setDialog,
    reviewLink,
    copyPermission,
    replaceRequest,
    openPdf: () => router.navigate(`/pdf/permission?permissionId=${permissionId}`),
    openForm: () => router.navigate(`/permissions/${permissionId}/edit`),
  };
}
