import { isAccurateFix, type LocationFix } from '@furrow/core';

import type { CancelTimeout } from '../../adapters/clock/clock';
import type { RecordingState, RecordingStore } from '../../store/recordingStore';
import type { AccountContext } from '../accountContext';
import { createCheckpointWriter } from './recordingCheckpoint';
import { createStallNotification, STALL_TIMEOUT_MS } from './stallNotification';
import type { TrackRecorder } from './trackRecorder';

const SIGNAL_TIMEOUT_MS = 30_000;
/** The watch sends its fixes in chunks, so the latest can be this old while it records. */
const MAX_WATCH_FIX_AGE_MS = 120_000;

interface GpsMonitor {
  startMonitoring(): Promise<void>;
  reportFixes(fixes: readonly LocationFix[]): Promise<void>;
  /** While the watch records, a phone without fixes is not stalled. */
  updateWatchState(): void;
  stopMonitoring(): Promise<void>;
  requestNotificationPermission(): Promise<void>;
}

/** Maintains `gpsStatus`, `isStalled`, the stall notification and the checkpoint. */
export function createGpsMonitor(
  context: AccountContext,
  store: RecordingStore,
  recorder: TrackRecorder,
  trackKey: string,
): GpsMonitor {
  const { clock } = context.adapters;
  const notification = createStallNotification(context);
  const checkpointWriter = createCheckpointWriter(context, trackKey);
  let cancelSignalTimeout: CancelTimeout | null = null;
  let cancelStallTimeout: CancelTimeout | null = null;

  function setGpsStatus(gpsStatus: RecordingState['gpsStatus']): void {
    if (store.getState().gpsStatus !== gpsStatus) store.setState({ gpsStatus });
  }

  function isWatchRecording(): boolean {
    const hasRecentFix = recorder.getFixAgeMs('watchFix') <= MAX_WATCH_FIX_AGE_MS;
    return hasRecentFix || recorder.track.isPhoneLeftBehind;
  }

  function restartStallTimeout(): void {
    cancelStallTimeout?.();
    if (store.getState().isStalled) store.setState({ isStalled: false });
    cancelStallTimeout = clock.startTimeout(handleStallTimeout, STALL_TIMEOUT_MS);
    notification.setIsMuted(isWatchRecording());
  }

  function handleStallTimeout(): void {
    if (isWatchRecording()) return restartStallTimeout();
    store.setState({ isStalled: true });
    notification.setIsMuted(false);
    void notification.showNotification();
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

      const accurateFix = fixes.findLast(isAccurateFix);
      // No fix of a drive is trusted, but the user is asked about the drive instead.
      const isDriving = store.getState().departure?.reason === 'leftField';
      const isTrusted = isDriving || context.locationService.getCurrentFix() !== null;
      setGpsStatus(accurateFix && isTrusted ? 'ok' : 'weak');
      if (!accurateFix || !isTrusted) return;
      restartStallTimeout();
      const isPostponed = await notification.postponeNotification();
      if (isPostponed) await checkpointWriter.saveCheckpoint(accurateFix);
    },

    updateWatchState() {
      if (store.getState().status === 'recording' && isWatchRecording()) restartStallTimeout();
    },

    async stopMonitoring() {
      cancelSignalTimeout?.();
      cancelStallTimeout?.();
      store.setState({ gpsStatus: 'waiting', isStalled: false });
      await checkpointWriter.clearCheckpoint();
      await notification.cancelNotification();
    },

    requestNotificationPermission: notification.requestPermission,
  };
}
