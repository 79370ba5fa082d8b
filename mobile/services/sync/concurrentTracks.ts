import { getMediaKeys, hasConcurrentTracks, type SyncRecord } from '@furrow/core';

import type { ConcurrentTrack, StoredRecord } from '../storage/storedRecord';

/** Returns the track of `remote` when it is concurrent with that of `local`. */
export function findConcurrentTrack(
  local: SyncRecord,
  remote: SyncRecord,
): ConcurrentTrack | undefined {
  if (remote.entity !== 'hunt' || !remote.payload) return undefined;
  const { trackKey, supersededTrackKeys, startedAt, endedAt } = remote.payload;
  return hasConcurrentTracks(local, remote)
    ? { trackKey, supersededTrackKeys, startedAt, endedAt }
    : undefined;
}

/** A track has no file on the server until its hunt has ended. */
export function getFinishedTrackKey(track: ConcurrentTrack | undefined): string | null {
  return track?.endedAt ? track.trackKey : null;
}

/** Also adds the tasks that download the file of `concurrentTrack` and delete its predecessor's. */
export function setConcurrentTrack(
  stored: StoredRecord,
  concurrentTrack: ConcurrentTrack | undefined,
): StoredRecord {
  const previousKey = getFinishedTrackKey(stored.concurrentTrack);
  const nextKey = getFinishedTrackKey(concurrentTrack);
  if (previousKey === nextKey) return { ...stored, concurrentTrack };

  const mediaTasks = (stored.mediaTasks ?? []).filter(
    ({ mediaKey }) => mediaKey !== previousKey && mediaKey !== nextKey,
  );
  if (previousKey) mediaTasks.push({ mediaKey: previousKey, action: 'delete' });
  if (nextKey) mediaTasks.push({ mediaKey: nextKey, action: 'download' });
  return { ...stored, concurrentTrack, mediaTasks };
}

export function needsMediaFile(
  { record, concurrentTrack }: StoredRecord,
  mediaKey: string,
): boolean {
  return getMediaKeys(record).includes(mediaKey) || concurrentTrack?.trackKey === mediaKey;
}
