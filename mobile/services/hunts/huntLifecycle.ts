import type { Hunt, LocationFix } from '@furrow/core';

import type { RecordingStatus } from '../../store/recordingStore';
import { openActiveHunt, type ActiveHunt, type RecordingContext } from './activeHunt';
import {
  startUpdatesAndSave,
  startUpdatesIfPossible,
  stopBackgroundUpdates,
} from './backgroundUpdates';
import { reopenTrack } from './corrections/reopenTrack';
import type { FinishedTracks } from './finishedTracks';
import { createFixSampler } from './fixSampler';
import { insertHuntRecord, type NewHuntInput, type WatchHuntInput } from './huntRecords';
import { deleteStaleCheckpoint } from './recordingCheckpoint';
import { deleteTrackFile, readTrackEntries } from './trackFiles';

export const UNFINISHED_STATUSES: RecordingStatus[] = ['recording', 'paused', 'interrupted'];

/** Opens and closes the one `ActiveHunt`. `RecordingService` documents and serializes the calls. */
interface HuntLifecycle {
  getActiveHunt(): ActiveHunt | null;
  requireHunt(action: string, expectedStatuses: RecordingStatus[]): ActiveHunt;
  startHunt(input?: NewHuntInput): Promise<Hunt>;
  startWatchHunt(input: WatchHuntInput): Promise<Hunt>;
  restoreHunt(): Promise<void>;
  reopenHunt(huntId: string): Promise<void>;
  recordFixes(fixes: readonly LocationFix[]): Promise<void>;
  endHunt(options?: { atMs?: number }): Promise<Hunt>;
  discardHunt(): Promise<void>;
  /** Closes the active hunt when its record is deleted, or no longer has its `trackKey`. */
  closeRemovedHunt(): Promise<void>;
}

export function createHuntLifecycle(
  context: RecordingContext,
  finishedTracks: FinishedTracks,
): HuntLifecycle {
  const { adapters, closeSignal, deviceId, errorLog, repository, store, stores } = context;
  let activeHunt: ActiveHunt | null = null;
  /** A hunt that ended in the background, where the location task buffers its latest fixes. */
  let huntIdAwaitingBatch: string | null = null;

  function requireHunt(action: string, expectedStatuses: RecordingStatus[]): ActiveHunt {
    const { status } = store.getState();
    if (activeHunt && expectedStatuses.includes(status)) return activeHunt;
    throw new Error(
      `Cannot ${action} hunt: status is ${status}, expected ${expectedStatuses.join(' or ')}`,
    );
  }

  function assertCanStart(): void {
    if (closeSignal.aborted) throw new Error('Cannot start hunt: the account is closed');
    if (activeHunt) throw new Error(`Cannot start hunt: hunt ${activeHunt.huntId} is unfinished`);
  }

  async function closeHunt({ isBatchPending }: { isBatchPending: boolean }): Promise<void> {
    const closingHunt = activeHunt;
    activeHunt = null;
    if (isBatchPending) huntIdAwaitingBatch = closingHunt?.huntId ?? null;
    else await stopBackgroundUpdates(context);
    await closingHunt?.closeRecording();
  }

  async function recordLastBatch(huntId: string, fixes: readonly LocationFix[]): Promise<void> {
    const endedAt = stores.hunt.getState().getById(huntId)?.endedAt;
    if (!endedAt) return;
    const huntFixes = fixes.filter(({ recordedAtMs }) => recordedAtMs <= Date.parse(endedAt));
    const sampler = createFixSampler();
    const entries = [...sampler.sampleFixes(huntFixes), ...sampler.endSegment()];
    await finishedTracks
      .addLateEntries(huntId, entries)
      .catch((error: unknown) => errorLog.logError('recordLastBatch', error));
  }

  async function closeRemovedHunt(): Promise<void> {
    if (!activeHunt) return;
    const { huntId, trackKey } = activeHunt;
    if (stores.hunt.getState().getById(huntId)?.trackKey === trackKey) return;
    await closeHunt({ isBatchPending: false });
    // An append that was in progress during the deletion can have created the file again.
    await deleteTrackFile(context, trackKey);
  }

  return {
    getActiveHunt: () => activeHunt,
    requireHunt,
    closeRemovedHunt,

    async startHunt(input = {}) {
      assertCanStart();
      const hunt = await startUpdatesAndSave(context, () =>
        insertHuntRecord(context, {
          ...input,
          id: adapters.device.createUuid(),
          startedAtMs: adapters.clock.getNowMs(),
        }),
      );
      activeHunt = await openActiveHunt(context, hunt, []);
      await activeHunt.beginRecording(true);
      return hunt;
    },

    async startWatchHunt(input) {
      assertCanStart();
      // The track's clock would read a `startedAtMs` in the future as a clock that was set back.
      const startedAtMs = Math.min(input.startedAtMs, adapters.clock.getNowMs());
      const hunt = await insertHuntRecord(context, { ...input, startedAtMs });
      activeHunt = await openActiveHunt(context, hunt, []);
      await activeHunt.beginRecording(await startUpdatesIfPossible(context));
      return hunt;
    },

    async restoreHunt() {
      const hunts = stores.hunt.getState().getAll();
      const hunt = hunts.find(
        ({ status, recordingDeviceId }) => status !== 'finished' && recordingDeviceId === deviceId,
      );
      if (!hunt) return deleteStaleCheckpoint(context);
      // A read error must not fail `openAccount`. `finishHunt` reads the file again.
      const storedEntries = await readTrackEntries(context, hunt).catch((error: unknown) => {
        errorLog.logError('readTrackEntries', error);
        return null;
      });
      activeHunt = await openActiveHunt(context, hunt, storedEntries ?? []);
      await activeHunt.restoreRecording();
    },

    async reopenHunt(huntId) {
      assertCanStart();
      const entries = await startUpdatesAndSave(context, () => reopenTrack(context, huntId));
      huntIdAwaitingBatch = null;
      activeHunt = await openActiveHunt(context, repository.getRecord('hunt', huntId), entries);
      await activeHunt.continueRecording();
    },

    async recordFixes(fixes) {
      if (huntIdAwaitingBatch) await recordLastBatch(huntIdAwaitingBatch, fixes);
      huntIdAwaitingBatch = null;
      await (activeHunt ? activeHunt.recordFixes(fixes) : stopBackgroundUpdates(context));
    },

    async endHunt({ atMs } = {}) {
      const { huntId, recorder } = requireHunt('end', UNFINISHED_STATUSES);
      const hunt = await finishedTracks.finishHunt(huntId, await recorder.prepareEnd(atMs));
      const isDelivering = store.getState().gpsStatus === 'ok';
      await closeHunt({ isBatchPending: isDelivering && !adapters.device.isInForeground() });
      return hunt;
    },

    async discardHunt() {
      await repository.deleteRecord('hunt', requireHunt('discard', UNFINISHED_STATUSES).huntId);
      await closeRemovedHunt();
    },
  };
}
