import { useRef, useState } from 'react';

import { i18n } from '../i18n/i18n';
import { RecordConflictError } from '../services/storage/recordConflictError';
import { playHaptic } from '../utils/haptics';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** The messages of ENOSPC and of SQLITE_FULL. */
const STORAGE_FULL_PATTERN = /no space left|disk is full/i;

type AsyncAction<Args extends unknown[]> = [
  runAction: (...args: Args) => Promise<void>,
  isPending: boolean,
];

/** A `RecordConflictError` overrides the caller's `errorMessage`, because a retry cannot succeed. */
function describeFailure(error: unknown, errorMessage: string | undefined): string {
  if (error instanceof RecordConflictError) return i18n.t(`common.saveFailed.${error.reason}`);
  if (!STORAGE_FULL_PATTERN.test(String(error))) {
    return errorMessage ?? i18n.t('common.saveFailed.unknown');
  }
  return errorMessage
    ? i18n.t('common.saveFailed.storageFullWithMessage', { errorMessage })
    : i18n.t('common.saveFailed.storageFull');
}

/**
 * Wraps `action` for a control. A call made while another is pending is ignored. It never rejects:
 * a failure is logged under `operation` and shown as a toast, which the next call dismisses.
 */
export function useAsyncAction<Args extends unknown[]>(
  operation: string,
  action: (...args: Args) => Promise<unknown>,
  errorMessage?: string,
): AsyncAction<Args> {
  const { errorLog } = useServices();
  const toastStore = useToast();
  const [isPending, setIsPending] = useState(false);
  // `isPending` changes at the next render, and a second call can precede that render.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    const earlierToast = toastStore.getState().toast;
    if (earlierToast?.kind === 'error') toastStore.dismissToast(earlierToast.id);
    try {
      await action(...args);
    } catch (error) {
      errorLog.logError(operation, error);
      playHaptic('error');
      toastStore.showToast({ kind: 'error', message: describeFailure(error, errorMessage) });
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
