import type { WatchLinkStatus } from '@furrow/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServiceAdapters } from '../../adapters/adapters';
import type { ErrorLog } from '../diagnostics/errorLog';
import { createStoredValue } from '../storage/storedValue';

export interface WatchLinkState {
  /** `checking` until the platform has answered. */
  status: WatchLinkStatus | 'checking';
  /** When the watch was last known to be in range. */
  lastContactAtMs: number | null;
  /** A message could not be written. It stays in the inbox and in the watch's outbox. */
  hasUnsavedItems: boolean;
}

/** A failure is logged. No method rejects. */
interface LinkMonitor {
  store: StoreApi<WatchLinkState>;
  refreshStatus(): Promise<void>;
  recordContact(): Promise<void>;
}

export function createLinkMonitor(
  { clock, keyValueStore, watchLink }: ServiceAdapters,
  errorLog: ErrorLog,
): LinkMonitor {
  const storedContact = createStoredValue(keyValueStore, 'watch/lastContactAtMs', z.number());
  const store = createStore<WatchLinkState>(() => ({
    status: 'checking',
    lastContactAtMs: null,
    hasUnsavedItems: false,
  }));

  async function recordContact(): Promise<void> {
    const lastContactAtMs = clock.getNowMs();
    store.setState({ lastContactAtMs });
    await storedContact
      .writeValue(lastContactAtMs)
      .catch((error: unknown) => errorLog.logError('recordWatchContact', error));
  }

  async function applyStatus(status: WatchLinkStatus): Promise<void> {
    const wasLinked = store.getState().status === 'linked';
    store.setState({ status });
    if (wasLinked || status === 'linked') await recordContact();
  }

  watchLink.onStatusChange((status) => void applyStatus(status));

  return {
    store,
    recordContact,

    async refreshStatus() {
      try {
        const storedAtMs = await storedContact.readValue();
        const status = await watchLink.getStatus();
        store.setState((state) => ({
          status,
          lastContactAtMs: state.lastContactAtMs ?? storedAtMs,
        }));
        if (status === 'linked') await recordContact();
      } catch (error) {
        errorLog.logError('refreshWatchStatus', error);
      }
    },
  };
}
