import { isAccurateFix, type LocationFix } from '@furrow/core';

import type { CancelTimeout } from '../../adapters/clock/clock';
import type { RecordingState, RecordingStore } from '../../store/recordingStore';
import type { AccountContext } from '../accountContext';
import { createStallNotification, STALL_TIMEOUT_MS } from './stallNotification';

const SIGNAL_TIMEOUT_MS = 30_000;

interface GpsMonitor {
  startMonitoring(): Promise<void>;
  reportFixes(fixes: readonly LocationFix[]): Promise<void>;
  stopMonitoring(): Promise<void>;
  requestNotificationPermission(): Promise<void>;
}

/** Maintains `gpsStatus`, `isStalled` and the stall notification. */
export function createGpsMonitor(context: AccountContext, store: RecordingStore): GpsMonitor {
  const { clock } = context.adapters;
  const notification = createStallNotification(context);
  let cancelSignalTimeout: CancelTimeout | null = null;
  let cancelStallTimeout: CancelTimeout | null = null;

  function setGpsStatus(gpsStatus: RecordingState['gpsStatus']): void {
    if (store.getState().gpsStatus !== gpsStatus) store.setState({ gpsStatus });
  }

  function restartStallTimeout(): void {
    cancelStallTimeout?.();
    if (store.getState().isStalled) store.setState({ isStalled: false });
    cancelStallTimeout = clock.startTimeout(
      () => store.setState({ isStalled: true }),
      STALL_TIMEOUT_MS,
    );
  }

  return {
    startMonitoring() {
      setGpsStatus('waiting');
      restartStallTimeout();
      return notification.scheduleNotification();
    },

    async reportFixes(fixes) {
      if (fixes.length === 0) return;
      cancelSignalTimeout?.();
      cancelSignalTimeout = clock.startTimeout(() => setGpsStatus('lost'), SIGNAL_TIMEOUT_MS);

      const hasAccurateFix = fixes.some(isAccurateFix);
      setGpsStatus(hasAccurateFix ? 'ok' : 'weak');
      if (!hasAccurateFix) return;
      restartStallTimeout();
      await notification.postponeNotification();
    },

    stopMonitoring() {
      cancelSignalTimeout?.();
      cancelStallTimeout?.();
      store.setState({ gpsStatus: 'waiting', isStalled: false });
      return notification.cancelNotification();
    },

    requestNotificationPermission: notification.requestPermission,
  };
}
