import type { CancelTimeout } from '../adapters/clock/clock';
import { getRetryDelayMs } from '../utils/backoff';
import { coalesceCalls } from '../utils/coalesceCalls';
import type { AccountContext } from './accountContext';
import { reportFailure } from './sync/syncFailure';

const MAX_RETRY_DELAY_MS = 15 * 60_000;

interface TaskContext extends Pick<AccountContext, 'adapters' | 'errorLog'> {
  /** Omit it for a task that lasts as long as the app. */
  closeSignal?: AbortSignal;
}

/**
 * Returns a function that runs `task` and never rejects. `task` also runs on reconnecting, on
 * returning to the foreground, and with backoff after it has failed.
 */
export function createRetryingTask(
  { adapters, closeSignal, errorLog }: TaskContext,
  operation: string,
  task: () => Promise<void>,
): () => Promise<void> {
  const { clock, connectivity, device } = adapters;
  let failureCount = 0;
  let cancelRetry: CancelTimeout | null = null;

  const runTask: () => Promise<void> = coalesceCalls(async () => {
    cancelRetry?.();
    if (closeSignal?.aborted) return;
    try {
      await task();
      failureCount = 0;
    } catch (error) {
      reportFailure({ errorLog }, operation, error);
      failureCount += 1;
      const delayMs = getRetryDelayMs(failureCount, MAX_RETRY_DELAY_MS);
      cancelRetry = clock.startTimeout(() => void runTask(), delayMs);
    }
  });

  const removeConnectivityListener = connectivity.onConnectivityChange((isOnline) => {
    if (isOnline) void runTask();
  });
  const removeForegroundListener = device.onForegroundChange((isInForeground) => {
    if (isInForeground) void runTask();
  });
  closeSignal?.addEventListener('abort', () => {
    cancelRetry?.();
    removeConnectivityListener();
    removeForegroundListener();
  });
  return runTask;
}
