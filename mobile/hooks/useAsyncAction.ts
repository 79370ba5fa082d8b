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
 * Wraps `action` for a control. A call made while another is pending is ignored, so a double tap
 * saves once. A failure is logged under `operation` and shown as a toast; it never rejects.
 */
export function useAsyncAction<Args extends unknown[]>(
  operation: string,
  action: (...args: Args) => Promise<unknown>,
  errorMessage?: string,
): AsyncAction<Args> {
  const { t } = useTranslation();
  const { errorLog } = useServices();
  const { showToast } = useToast();
  const [isPending, setIsPending] = useState(false);
  // State lags by a render, and a second tap can arrive before that render.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      errorLog.logError(operation, error);
      playHaptic('error');
      showToast({ kind: 'error', message: errorMessage ?? t('common.saveFailed') });
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
