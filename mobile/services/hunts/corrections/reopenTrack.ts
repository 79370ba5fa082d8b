import { eraseRanges, type TrackEntry } from '@furrow/core';

import type { AccountContext } from '../../accountContext';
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
  const storedTrack = await readTrack(context, hunt);
  if (!storedTrack) throw new Error(`Cannot reopen hunt ${huntId}: ${hunt.trackKey} is missing`);

  const track = eraseRanges(storedTrack, hunt.erasedRanges);
  // A clock that was set back continues from the last entry, which must follow the erased times.
  const endedAtMs = Math.max(track.endedAtMs, ...hunt.erasedRanges.map(({ endMs }) => endMs + 1));
  const entries: TrackEntry[] = [...track.entries];
  for (const recordedAtMs of new Set([track.endedAtMs, endedAtMs])) {
    entries.push({ type: 'pause', recordedAtMs });
  }
  const overrides = {
    status: 'recording' as const,
    recordingDeviceId: context.deviceId,
    endedAt: null,
    bbox: null,
    simplifiedTrack: [],
  };
  await replaceTrack(context, hunt, { ...track, entries, endedAtMs }, { overrides });
  return entries;
}
