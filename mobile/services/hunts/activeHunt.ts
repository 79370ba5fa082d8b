import {
  MS_PER_HOUR,
  type HeatmapChunk,
  type Hunt,
  type LocationFix,
  type TrackEntry,
} from '@furrow/core';

import type { RecordingStore } from '../../store/recordingStore';
import type { AccountContext } from '../accountContext';
import { startUpdatesAndSave, stopBackgroundUpdates } from './backgroundUpdates';
import { createGpsMonitor } from './gpsMonitor';
import { finishHuntRecord } from './huntRecords';
import { createTrackRecorder } from './trackRecorder';

/**
 * After a longer interruption only `resumeRecording` continues, as the user may have left the site.
 */
const MAX_AUTOMATIC_RECOVERY_MS = MS_PER_HOUR;

/** The transitions of the unfinished hunt. The caller checks the status and serializes calls. */
export interface ActiveHunt {
  huntId: string;
  /** For a hunt that was just created. */
  beginRecording(): Promise<void>;
  /** For a hunt that an earlier launch left unfinished. */
  restoreRecording(): Promise<void>;
  recordFixes(fixes: readonly LocationFix[]): Promise<void>;
  pauseRecording(): Promise<void>;
  resumeRecording(): Promise<void>;
  /** Saves the summary. Recording continues until `closeRecording`. */
  finishRecord(): Promise<Hunt>;
  closeRecording(): Promise<void>;
  getHeatmapChunks(): readonly HeatmapChunk[];
}

export function createActiveHunt(
  context: AccountContext,
  store: RecordingStore,
  hunt: Hunt,
  storedEntries: readonly TrackEntry[],
): ActiveHunt {
  const { repository } = context;
  const huntId = hunt.id;
  const recorder = createTrackRecorder(context, store, hunt, storedEntries);
  const gpsMonitor = createGpsMonitor(context, store);

  async function enterRecordingStatus(): Promise<void> {
    await recorder.recordResume();
    store.setState({ status: 'recording', huntId });
    await gpsMonitor.startMonitoring();
  }

  function canRecoverAutomatically(): boolean {
    return (
      store.getState().status === 'interrupted' &&
      recorder.getUnrecordedMs() <= MAX_AUTOMATIC_RECOVERY_MS
    );
  }

  return {
    huntId,

    async beginRecording() {
      // Not awaited: the hunt must record even if the prompt is never answered.
      void gpsMonitor.requestNotificationPermission();
      await recorder.createFile();
      await enterRecordingStatus();
    },

    async restoreRecording() {
      if (hunt.status === 'paused') {
        // The process can be killed after saving `status` and before appending the `pause` entry.
        await recorder.recordPause();
        store.setState({ status: 'paused', huntId });
      } else {
        store.setState({ status: 'interrupted', huntId, gpsStatus: 'lost', isStalled: true });
      }
    },

    async recordFixes(fixes) {
      if (canRecoverAutomatically()) await enterRecordingStatus();

      const { status } = store.getState();
      // While paused, a late batch can still hold fixes from before the pause.
      if (status !== 'interrupted') await recorder.recordFixes(fixes);
      if (status === 'recording') await gpsMonitor.reportFixes(fixes);
      else await stopBackgroundUpdates(context);
    },

    async pauseRecording() {
      await repository.updateRecord('hunt', huntId, { status: 'paused' });
      await recorder.recordPause();
      store.setState({ status: 'paused' });
      await gpsMonitor.stopMonitoring();
      await stopBackgroundUpdates(context);
    },

    async resumeRecording() {
      await startUpdatesAndSave(context, () =>
        repository.updateRecord('hunt', huntId, { status: 'recording' }),
      );
      // For an `interrupted` hunt, this appends a `pause` entry at the time of the last fix.
      await recorder.recordPause();
      await enterRecordingStatus();
    },

    async finishRecord() {
      await recorder.flushFile();
      return finishHuntRecord(context, huntId, recorder.getLastRecordedMs());
    },

    async closeRecording() {
      await stopBackgroundUpdates(context);
      await recorder.closeFile();
      await gpsMonitor.stopMonitoring();
      store.setState(store.getInitialState());
    },

    getHeatmapChunks: recorder.getHeatmapChunks,
  };
}
