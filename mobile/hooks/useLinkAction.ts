import { hasApiErrorCode } from '@furrow/core';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from './useAsyncAction';
import { useToast } from './useToast';

/** `useAsyncAction` for an action that requests a permission's link. It names expected failures. */
export function useLinkAction(
  operation: string,
  action: () => Promise<void>,
): [runAction: () => Promise<void>, isPending: boolean] {
  const { t } = useTranslation();
  const { showToast } = useToast();

  function handleError(error: unknown): void {
    if (hasApiErrorCode(error, 'offline')) {
      showToast({ kind: 'info', message: t('permissions.sharing.request.offline') });
    } else if (hasApiErrorCode(error, 'link_used', 'link_expired')) {
      showToast({ kind: 'info', message: t('permissions.sharing.request.closed') });
    } else {
      throw error;
    }
  }

  return useAsyncAction(
    operation,
    () => action().catch(handleError),
    t('permissions.sharing.request.failed'),
  );
}
