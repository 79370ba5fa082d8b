import { mergeTracks } from '@furrow/core';

import type { AccountContext } from '../../accountContext';
import { readTrack, replaceTrack } from '../trackVersions';

/**
 * Gives a hunt a track that supersedes both its own and its `concurrentTrack`, so that the server
 * accepts it. Does nothing until both have ended and the file of `concurrentTrack` is here.
 */
export async function mergeConcurrentTrack(context: AccountContext, huntId: string): Promise<void> {
  const hunt = context.stores.hunt.getState().getById(huntId);
  const concurrentTrack = context.storage.getStoredRecord('hunt', huntId)?.concurrentTrack;
  if (!hunt?.endedAt || !concurrentTrack?.endedAt) return;
  if (hunt.supersededTrackKeys.includes(concurrentTrack.trackKey)) return;

  const localTrack = await readTrack(context, hunt);
  const remoteTrack = await readTrack(context, concurrentTrack);
  if (!remoteTrack || context.closeSignal.aborted) return;
  if (localTrack) {
    const track = mergeTracks(localTrack, remoteTrack, hunt.erasedRanges);
    await replaceTrack(context, hunt, track, { sources: [hunt, concurrentTrack] });
  } else {
    // A restore lost the file before this phone downloaded it. The phone that has it merges it.
    await replaceTrack(context, hunt, remoteTrack, { sources: [concurrentTrack] });
  }
}
