import {
  selectEntriesOutside,
  type HeatmapChunk,
  type Hunt,
  type LocationFix,
  type Track,
  type TrackAnalysis,
  type TrackEntry,
} from '@furrow/core';
import { Mutex } from 'async-mutex';

import { createRecordingStore, type RecordingStore } from '../../store/recordingStore';
import type { AccountContext } from '../accountContext';
import type { RecordEdit } from '../storage/recordEdits';
import { openAccountState } from '../storage/storedState';
import { restartBackgroundUpdates } from './backgroundUpdates';
import { mergeConcurrentTrack } from './corrections/mergeConcurrentTrack';
import { deleteOrphanedTracks } from './corrections/trackJournal';
import { createFinishedTracks } from './finishedTracks';
import { findHuntAt } from './huntAtTime';
import { createHuntLifecycle, UNFINISHED_STATUSES } from './huntLifecycle';
import type { NewHuntInput, WatchHuntInput } from './huntRecords';
import { recomputeOutdatedFigures } from './outdatedFigures';

const NO_HEATMAP_CHUNKS: readonly HeatmapChunk[] = [];

/** Calls that write run one at a time. One that rejects leaves the hunt as it was. */
export interface RecordingService {
  store: RecordingStore;
  /** Rejects with `LocationAccessError` when location is denied, approximate or switched off. */
  startHunt(input?: NewHuntInput): Promise<Hunt>;
  /** Needs no location access. The phone records too, from when the app is in the foreground. */
  startWatchHunt(input: WatchHuntInput): Promise<Hunt>;
  pauseHunt(): Promise<void>;
  /** Continues a paused or interrupted hunt in a new segment. Rejects as `startHunt` does. */
  resumeHunt(): Promise<void>;
  /** As `resumeHunt`, for a finished hunt whose track file is on this phone. */
  reopenHunt(huntId: string): Promise<void>;
  /**
   * Ends at `atMs` and erases later fixes. Without `atMs`, a recording hunt ends now, a paused one
   * at its pause, and an interrupted one at its last fix.
   */
  endHunt(options?: { atMs?: number }): Promise<Hunt>;
  /** Like `endHunt`, but does nothing when there is no hunt. */
  endActiveHunt(): Promise<void>;
  /** Deletes the unfinished hunt and its track. */
  discardHunt(): Promise<void>;
  /** Does nothing unless `startedAtMs` is before the unfinished hunt's start. */
  moveHuntStart(startedAtMs: number): Promise<void>;
  /** Answers the store's `departure` or `stillPaused` reminder: the hunt is to stay as it is. */
  dismissReminder(): Promise<void>;
  /** Registers the location task of a recording hunt again. Rejects as `startHunt` does. */
  restartUpdates(): Promise<void>;
  /** While true, a phone that stays where it is causes no `stationary` or `notRecording` reminder. */
  setIsWatchAway(isWatchAway: boolean): void;
  /** Receives the fixes of the background task. */
  recordFixes(fixes: readonly LocationFix[]): Promise<void>;
  /**
   * Stores the watch's fixes, pauses and resumes, which can repeat and arrive in any order. A
   * hunt drops those in its `erasedRanges`, and a finished one those outside its times.
   */
  addWatchEntries(huntId: string, entries: readonly TrackEntry[]): Promise<void>;
  /**
   * Gives a finished hunt the result of `getRevisedTrack` under a new `trackKey`, without the
   * entries outside its times, in one write with `edits`. Rejects when the track file is not on
   * this phone.
   */
  reviseTrack(
    huntId: string,
    getRevisedTrack: (track: Track) => Track,
    edits?: readonly RecordEdit[],
  ): Promise<Hunt>;
  /** Merges the hunt's `concurrentTrack` into its own, once both have ended and its file is here. */
  mergeConcurrentTrack(huntId: string): Promise<void>;
  /** Resolves to null when the track file is not on this phone. */
  loadAnalysis(hunt: Hunt): Promise<TrackAnalysis | null>;
  /** The hunt that a find or flag logged at `atMs` joins. */
  findHuntAt(atMs: number): Hunt | null;
  /** Returns the same reference until the track changes, so it can be a selector of `store`. */
  getHeatmapChunks(): readonly HeatmapChunk[];
}

/** Restores the hunt that this device left unfinished, if there is one. */
export async function openRecordingService(context: AccountContext): Promise<RecordingService> {
  const { adapters, closeSignal, errorLog, repository, stores } = context;
  const store = createRecordingStore();
  const mutex = new Mutex();
  const finishedTracks = createFinishedTracks(context);
  const reminderLog = await openAccountState(context, 'huntReminders');
  const lifecycle = createHuntLifecycle({ ...context, store, reminderLog }, finishedTracks);
  const { getActiveHunt, requireHunt } = lifecycle;

  function serializeCalls<Args extends unknown[], Result>(
    task: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return (...args) => mutex.runExclusive(() => task(...args));
  }

  function enqueueTask(operation: string, task: () => Promise<void> | undefined): void {
    mutex.runExclusive(task).catch((error: unknown) => errorLog.logError(operation, error));
  }

  await deleteOrphanedTracks(context);
  await lifecycle.restoreHunt();
  recomputeOutdatedFigures(context);

  const removeHuntListener = stores.hunt.subscribe(() =>
    enqueueTask('closeRemovedHunt', lifecycle.closeRemovedHunt),
  );
  const removeForegroundListener = adapters.device.onForegroundChange(() =>
    enqueueTask('restartSilentUpdates', () => getActiveHunt()?.restartSilentUpdates()),
  );
  closeSignal.addEventListener('abort', () => {
    removeHuntListener();
    removeForegroundListener();
  });

  return {
    store,
    startHunt: serializeCalls(lifecycle.startHunt),
    startWatchHunt: serializeCalls(lifecycle.startWatchHunt),
    pauseHunt: serializeCalls(() => requireHunt('pause', ['recording']).pauseRecording()),
    resumeHunt: serializeCalls(() =>
      requireHunt('resume', ['paused', 'interrupted']).resumeRecording(),
    ),
    reopenHunt: serializeCalls(lifecycle.reopenHunt),
    endHunt: serializeCalls(lifecycle.endHunt),
    endActiveHunt: serializeCalls(async () => {
      if (getActiveHunt()) await lifecycle.endHunt();
    }),
    discardHunt: serializeCalls(lifecycle.discardHunt),
    moveHuntStart: serializeCalls((startedAtMs) =>
      requireHunt('move the start of', UNFINISHED_STATUSES).moveStart(startedAtMs),
    ),
    dismissReminder: async () => getActiveHunt()?.dismissReminder(),
    restartUpdates: serializeCalls(async () => {
      requireHunt('restart the updates of', ['recording']);
      await restartBackgroundUpdates(context);
    }),
    setIsWatchAway: (isWatchAway) => getActiveHunt()?.setIsWatchAway(isWatchAway),
    recordFixes: serializeCalls(lifecycle.recordFixes),
    addWatchEntries: serializeCalls((huntId, watchEntries) => {
      const { erasedRanges } = repository.getRecord('hunt', huntId);
      const entries = selectEntriesOutside(watchEntries, erasedRanges);
      const activeHunt = getActiveHunt();
      return activeHunt?.huntId === huntId
        ? activeHunt.recordWatchEntries(entries)
        : finishedTracks.addLateEntries(huntId, entries);
    }),
    reviseTrack: serializeCalls(finishedTracks.reviseTrack),
    mergeConcurrentTrack: serializeCalls((huntId) => mergeConcurrentTrack(context, huntId)),
    loadAnalysis: finishedTracks.loadAnalysis,
    findHuntAt: (atMs) => findHuntAt(stores.hunt.getState().getAll(), store.getState(), atMs),
    getHeatmapChunks: () =>
      getActiveHunt()?.recorder.track.analyzer.getHeatmapChunks() ?? NO_HEATMAP_CHUNKS,
  };
}
