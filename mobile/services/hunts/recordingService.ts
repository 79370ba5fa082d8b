import type { HeatmapChunk, Hunt, LocationFix } from '@furrow/core';
import { Mutex } from 'async-mutex';

import {
  createRecordingStore,
  type RecordingStatus,
  type RecordingStore,
} from '../../store/recordingStore';
import type { AccountContext } from '../accountContext';
import { createActiveHunt, type ActiveHunt } from './activeHunt';
import {
  startBackgroundUpdates,
  startUpdatesAndSave,
  stopBackgroundUpdates,
} from './backgroundUpdates';
import { insertHuntRecord, type NewHuntInput } from './huntRecords';
import { deleteTrackFile, readTrackEntries } from './trackFiles';

const FIX_TIMEOUT_MS = 10_000;
const NO_HEATMAP_CHUNKS: readonly HeatmapChunk[] = [];

/** Calls run one at a time. One that rejects leaves the hunt as it was. */
export interface RecordingService {
  store: RecordingStore;
  /** Rejects with `LocationAccessError` when location is denied, approximate or switched off. */
  startHunt(input?: NewHuntInput): Promise<Hunt>;
  pauseHunt(): Promise<void>;
  /** Continues a paused or interrupted hunt in a new segment. Rejects as `startHunt` does. */
  resumeHunt(): Promise<void>;
  /** A recording hunt ends now, a paused one at its pause, an interrupted one at its last fix. */
  endHunt(): Promise<Hunt>;
  /** Returns the same reference until the track changes, so it can be a selector of `store`. */
  getHeatmapChunks(): readonly HeatmapChunk[];
  /** Receives the fixes of the background task. */
  recordFixes(fixes: readonly LocationFix[]): Promise<void>;
  /** Like `endHunt`, but does nothing when there is no hunt. */
  endActiveHunt(): Promise<void>;
}

/** Restores the hunt that this device left unfinished, if there is one. */
export async function openRecordingService(context: AccountContext): Promise<RecordingService> {
  const { adapters, closeSignal, deviceId, errorLog, stores } = context;
  const store = createRecordingStore();
  const mutex = new Mutex();
  let activeHunt: ActiveHunt | null = null;

  function requireHunt(action: string, expectedStatuses: RecordingStatus[]): ActiveHunt {
    const { status } = store.getState();
    if (activeHunt && expectedStatuses.includes(status)) return activeHunt;
    throw new Error(
      `Cannot ${action} hunt: status is ${status}, expected ${expectedStatuses.join(' or ')}`,
    );
  }

  async function startHunt(input: NewHuntInput): Promise<Hunt> {
    if (closeSignal.aborted) throw new Error('Cannot start hunt: the account is closed');
    if (activeHunt) throw new Error(`Cannot start hunt: hunt ${activeHunt.huntId} is unfinished`);
    const hunt = await startUpdatesAndSave(context, () => insertHuntRecord(context, input));
    activeHunt = createActiveHunt(context, store, hunt, []);
    await activeHunt.beginRecording();
    return hunt;
  }

  async function closeHunt(): Promise<void> {
    const closingHunt = activeHunt;
    activeHunt = null;
    await closingHunt?.closeRecording();
  }

  async function endHunt(): Promise<Hunt> {
    const hunt = await requireHunt('end', ['recording', 'paused', 'interrupted']).finishRecord();
    await closeHunt();
    return hunt;
  }

  async function restoreHunt(): Promise<void> {
    const hunt = stores.hunt
      .getState()
      .getAll()
      .find(
        ({ status, recordingDeviceId }) => status !== 'finished' && recordingDeviceId === deviceId,
      );
    if (!hunt) return;
    // A read error must not fail `openAccount`. `finishHuntRecord` reads the file again.
    const storedEntries = await readTrackEntries(context, hunt).catch((error: unknown) => {
      errorLog.logError('readTrackEntries', error);
      return null;
    });
    activeHunt = createActiveHunt(context, store, hunt, storedEntries ?? []);
    await activeHunt.restoreRecording();
  }

  async function discardDeletedHunt(): Promise<void> {
    const huntId = activeHunt?.huntId;
    if (!huntId || stores.hunt.getState().getById(huntId)) return;
    await closeHunt();
    // An append that was in progress during the deletion has created the file again.
    await deleteTrackFile(context, huntId);
  }

  /**
   * A registered location task can stop delivering. Restarts it after `FIX_TIMEOUT_MS` without a
   * fix.
   */
  async function restartStalledUpdates(): Promise<void> {
    const { status, lastFixAtMs } = store.getState();
    const fixAgeMs = adapters.clock.getNowMs() - (lastFixAtMs ?? 0);
    if (status === 'recording' && fixAgeMs > FIX_TIMEOUT_MS) await startBackgroundUpdates(context);
  }

  function enqueueTask(operation: string, task: () => Promise<void>): void {
    mutex.runExclusive(task).catch((error: unknown) => errorLog.logError(operation, error));
  }

  await restoreHunt();

  const removeHuntListener = stores.hunt.subscribe(() =>
    enqueueTask('discardDeletedHunt', discardDeletedHunt),
  );
  const removeForegroundListener = adapters.device.onForegroundChange((isInForeground) => {
    if (isInForeground) enqueueTask('restartStalledUpdates', restartStalledUpdates);
  });
  closeSignal.addEventListener('abort', () => {
    removeHuntListener();
    removeForegroundListener();
  });

  return {
    store,
    startHunt: (input = {}) => mutex.runExclusive(() => startHunt(input)),
    pauseHunt: () => mutex.runExclusive(() => requireHunt('pause', ['recording']).pauseRecording()),
    resumeHunt: () =>
      mutex.runExclusive(() => requireHunt('resume', ['paused', 'interrupted']).resumeRecording()),
    endHunt: () => mutex.runExclusive(endHunt),
    getHeatmapChunks: () => activeHunt?.getHeatmapChunks() ?? NO_HEATMAP_CHUNKS,
    recordFixes: (fixes) =>
      mutex.runExclusive(() =>
        activeHunt ? activeHunt.recordFixes(fixes) : stopBackgroundUpdates(context),
      ),
    endActiveHunt: () =>
      mutex.runExclusive(async () => {
        if (activeHunt) await endHunt();
      }),
  };
}
