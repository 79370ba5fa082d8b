import {
  formatTimestamp,
  MS_PER_HOUR,
  type Hunt,
  type LocationFix,
  type TrackEntry,
} from '@furrow/core';

import type { RecordingStore } from '../../store/recordingStore';
import type { AccountContext } from '../accountContext';
import {
  startUpdatesAndSave,
  startUpdatesIfPossible,
  stopBackgroundUpdates,
} from './backgroundUpdates';
import { createGpsMonitor } from './gpsMonitor';
import { createHuntReminders, type ReminderLog } from './huntReminders';
import { canRecoverHunt, MAX_RECOVERY_DELAY_MS } from './recovery';
import { openTrackRecorder, type TrackRecorder } from './trackRecorder';

/** The location task runs on in a pause, to deliver its last batch and to notice a walk. */
const MAX_PAUSED_UPDATES_MS = 2 * MS_PER_HOUR;
const FIX_TIMEOUT_MS = 20_000;

export interface RecordingContext extends AccountContext {
  store: RecordingStore;
  reminderLog: ReminderLog;
}

/** The transitions of the unfinished hunt. The caller checks the status and serializes calls. */
export interface ActiveHunt {
  huntId: string;
  trackKey: string;
  recorder: TrackRecorder;
  /** For a hunt that was just created. `hasUpdates` tells whether the location task is running. */
  beginRecording(hasUpdates: boolean): Promise<void>;
  /** For a hunt that an earlier launch left unfinished. */
  restoreRecording(): Promise<void>;
  recordFixes(fixes: readonly LocationFix[]): Promise<void>;
  recordWatchEntries(entries: readonly TrackEntry[]): Promise<void>;
  moveStart(startedAtMs: number): Promise<void>;
  pauseRecording(): Promise<void>;
  resumeRecording(): Promise<void>;
  /** As `resumeRecording`, once the location task runs and the stored status is `recording`. */
  continueRecording(): Promise<void>;
  /** Starts the location task again after `FIX_TIMEOUT_MS` without a fix, if the platform allows. */
  restartSilentUpdates(): Promise<void>;
  setIsWatchAway(isWatchAway: boolean): void;
  dismissReminder(): Promise<void>;
  /** Leaves the location task running. */
  closeRecording(): Promise<void>;
}

export async function openActiveHunt(
  context: RecordingContext,
  hunt: Hunt,
  storedEntries: readonly TrackEntry[],
): Promise<ActiveHunt> {
  const { adapters, reminderLog, repository, store } = context;
  const { id: huntId, trackKey } = hunt;
  const recorder = await openTrackRecorder(context, store, hunt, storedEntries);
  const gpsMonitor = createGpsMonitor(context, store, recorder, trackKey);
  const reminders = createHuntReminders(context, store, recorder, reminderLog);

  async function enterRecordingStatus(hasUpdates: boolean): Promise<void> {
    store.setState({ status: 'recording', huntId, gpsStatus: 'waiting', isStalled: false });
    await (hasUpdates ? gpsMonitor.startMonitoring() : gpsMonitor.stopMonitoring());
  }

  async function continueRecording(): Promise<void> {
    await recorder.recordResume();
    await enterRecordingStatus(true);
  }

  async function enterPausedStatus(): Promise<void> {
    store.setState({ status: 'paused', huntId });
    await gpsMonitor.stopMonitoring();
  }

  async function applyWatchStatus(watchStatus: 'paused' | 'recording'): Promise<void> {
    const { status } = store.getState();
    if (watchStatus === status) return;
    if (watchStatus === 'paused') return enterPausedStatus();
    if (status === 'interrupted' && recorder.getUnrecordedMs() > MAX_RECOVERY_DELAY_MS) return;
    await enterRecordingStatus(await startUpdatesIfPossible(context));
  }

  async function recoverRecording(fixes: readonly LocationFix[]): Promise<void> {
    if (canRecoverHunt(recorder, fixes, adapters.device.isInForeground())) {
      if (recorder.isPaused()) await recorder.recordResume();
      await enterRecordingStatus(true);
    } else if (recorder.getUnrecordedMs() > MAX_RECOVERY_DELAY_MS) {
      await stopBackgroundUpdates(context);
    }
  }

  return {
    huntId,
    trackKey,
    recorder,
    continueRecording,
    dismissReminder: reminders.dismissReminder,

    setIsWatchAway(isWatchAway) {
      recorder.setIsWatchAway(isWatchAway);
      gpsMonitor.updateWatchState();
    },

    async beginRecording(hasUpdates) {
      // Not awaited: the hunt must record even if the prompt is never answered.
      if (hasUpdates) void gpsMonitor.requestNotificationPermission();
      await recorder.createFile();
      await enterRecordingStatus(hasUpdates);
    },

    async restoreRecording() {
      if (hunt.status === 'paused') {
        // The process can be killed after saving `status` and before appending the `pause` entry.
        if (!recorder.isPaused()) await recorder.recordPause();
        await enterPausedStatus();
        // Android can restart a headless process, and so open the account, for every delivery.
        if (!adapters.device.isInForeground()) await stopBackgroundUpdates(context);
      } else if (recorder.getFixAgeMs('watchFix') <= MAX_RECOVERY_DELAY_MS) {
        // The watch went on recording, so the hunt was not interrupted.
        await enterRecordingStatus(await startUpdatesIfPossible(context));
      } else {
        store.setState({ status: 'interrupted', huntId, gpsStatus: 'lost', isStalled: true });
      }
    },

    async recordFixes(fixes) {
      if (store.getState().status === 'interrupted') await recoverRecording(fixes);
      const { status } = store.getState();
      if (status === 'interrupted') return;

      // While paused, a batch can still hold fixes from before the pause.
      await recorder.recordFixes(fixes);
      if (status === 'recording') return gpsMonitor.reportFixes(fixes);
      reminders.reportPausedFixes(fixes);
      if (recorder.getUnrecordedMs() > MAX_PAUSED_UPDATES_MS) await stopBackgroundUpdates(context);
    },

    async recordWatchEntries(entries) {
      const status = recorder.isPaused(entries) ? 'paused' : 'recording';
      // `restoreRecording` adds a `pause` to a paused hunt whose file lacks one, hence this order.
      if (status === 'recording') await repository.updateRecord('hunt', huntId, { status });
      await recorder.recordWatchEntries(entries);
      await applyWatchStatus(status);
      gpsMonitor.updateWatchState();
      await recorder.flushFile();
      if (status === 'paused') await repository.updateRecord('hunt', huntId, { status });
    },

    async moveStart(startedAtMs) {
      if (startedAtMs >= Date.parse(repository.getRecord('hunt', huntId).startedAt)) return;
      await repository.updateRecord('hunt', huntId, { startedAt: formatTimestamp(startedAtMs) });
      recorder.moveStart(startedAtMs);
    },

    async pauseRecording() {
      await repository.updateRecord('hunt', huntId, { status: 'paused' });
      await recorder.recordPause();
      await enterPausedStatus();
    },

    async resumeRecording() {
      await startUpdatesAndSave(context, () =>
        repository.updateRecord('hunt', huntId, { status: 'recording' }),
      );
      await continueRecording();
    },

    async restartSilentUpdates() {
      const isSilent = recorder.getFixAgeMs('fix') > FIX_TIMEOUT_MS;
      if (store.getState().status === 'recording' && isSilent)
        await startUpdatesIfPossible(context);
    },

    async closeRecording() {
      await gpsMonitor.stopMonitoring();
      await reminders.closeReminders();
      await recorder.closeFile();
      store.setState(store.getInitialState());
    },
  };
}
