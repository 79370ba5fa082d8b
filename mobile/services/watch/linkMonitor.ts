import type { WatchLinkStatus } from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServiceAdapters } from '../../adapters/adapters';
import type { ErrorLog } from '../diagnostics/errorLog';
import { createDeviceState } from '../storage/storedState';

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
  const storedContact = createDeviceState(keyValueStore, 'watch/lastContactAtMs');
  const store = createStore<WatchLinkState>(() => ({
    status: 'checking',
    lastContactAtMs: null,
    hasUnsavedItems: false,
  }));

  async function recordContact(): Promise<void> {
    await storedContact
      .writeState(clock.getNowMs())
      .catch((error: unknown) => errorLog.logError('recordWatchContact', error));
  }

  async function applyStatus(status: WatchLinkStatus): Promise<void> {
    const wasLinked = store.getState().status === 'linked';
    store.setState({ status });
    if (wasLinked || status === 'linked') await recordContact();
  }

  storedContact.store.subscribe((lastContactAtMs) => store.setState({ lastContactAtMs }));
  watchLink.onStatusChange((status) => void applyStatus(status));

  return {
    store,
    recordContact,

    async refreshStatus() {
      try {
        await storedContact.loadState();
        const status = await watchLink.getStatus();
        store.setState({ status });
        if (status === 'linked') await recordContact();
      } catch (error) {
        errorLog.logError('refreshWatchStatus', error);
      }
    },
  };
}
