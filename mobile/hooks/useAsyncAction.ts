import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '../utils/haptics';
import { useServices } from './useServices';
import { useToast } from './useToast';

type AsyncAction<Args extends unknown[]> = [
  runAction: (...args: Args) => Promise<void>,
  isPending: boolean,
];

/**
 * Wraps `action` for a control. A call made while another is pending is ignored. It never rejects:
 * a failure is logged under `operation` and shown as a toast, which the next success dismisses.
 */
export function useAsyncAction<Args extends unknown[]>(
  operation: string,
  action: (...args: Args) => Promise<unknown>,
  errorMessage?: string,
): AsyncAction<Args> {
  const { t } = useTranslation();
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
    try {
      await action(...args);
      if (earlierToast?.kind === 'error') toastStore.dismissToast(earlierToast.id);
    } catch (error) {
      errorLog.logError(operation, error);
      playHaptic('error');
      toastStore.showToast({ kind: 'error', message: errorMessage ?? t('common.saveFailed') });
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
