import type { LocationFix } from '@furrow/core';
import { Mutex } from 'async-mutex';

import type { LocationProvider } from '../../adapters/location/locationProvider';
import type { ErrorLog } from '../diagnostics/errorLog';

interface PositionWatcherOptions {
  locationProvider: LocationProvider;
  errorLog: ErrorLog;
  canWatch(): boolean;
  onFix(fix: LocationFix): void;
}

interface PositionWatcher {
  /** Returns a function that removes the consumer. */
  addConsumer(): () => void;
  /** Call when the result of `canWatch` may have changed. */
  updateSubscription(): Promise<void>;
}

/** Holds one subscription to the provider for as long as any consumer needs it. */
export function createPositionWatcher(options: PositionWatcherOptions): PositionWatcher {
  const { locationProvider, errorLog, canWatch, onFix } = options;
  const consumers = new Set<symbol>();
  const mutex = new Mutex();
  let unsubscribe: (() => void) | null = null;

  function updateSubscription(): Promise<void> {
    return mutex
      .runExclusive(async () => {
        if (consumers.size > 0 && canWatch()) {
          unsubscribe ??= await locationProvider.watchPosition(onFix);
        } else {
          unsubscribe?.();
          unsubscribe = null;
        }
      })
      .catch((error: unknown) => errorLog.logError('watchPosition', error));
  }

  return {
    updateSubscription,
    addConsumer() {
      const consumer = Symbol();
      consumers.add(consumer);
      void updateSubscription();
      return () => {
        consumers.delete(consumer);
        void updateSubscription();
      };
    },
  };
}
