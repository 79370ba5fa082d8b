import type { TrackEntry } from '@furrow/core';

import type { AccountContext } from '../../accountContext';
import { openAccountState } from '../../storage/storedState';
import { readTrack, replaceTrack } from '../trackVersions';

/**
 * Stores a finished hunt as recording on this phone, with a `pause` at its end, and resolves to its
 * entries. It gets a new `trackKey`, because a file that may have been uploaded must never change.
 */
export async function reopenTrack(context: AccountContext, huntId: string): Promise<TrackEntry[]> {
  const hunt = context.repository.getRecord('hunt', huntId);
  if (hunt.status !== 'finished') {
    throw new Error(`Cannot reopen hunt ${huntId}: status is ${hunt.status}, expected finished`);
  }
  const track = await readTrack(context, hunt);
  if (!track) throw new Error(`Cannot reopen hunt ${huntId}: ${hunt.trackKey} is missing`);

  const entries: TrackEntry[] = [
    ...track.entries,
    { type: 'pause', recordedAtMs: track.endedAtMs },
  ];
  const overrides = {
    status: 'recording' as const,
    recordingDeviceId: context.deviceId,
    endedAt: null,
    bbox: null,
    simplifiedTrack: [],
  };
  const lastReopenedAt = await openAccountState(context, 'lastReopenedAtMs');
  await lastReopenedAt.writeState(Math.max(context.adapters.clock.getNowMs(), track.endedAtMs));
  await replaceTrack(context, hunt, { ...track, entries }, { overrides });
  return entries;
}
