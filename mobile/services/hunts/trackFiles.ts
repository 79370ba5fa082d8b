import { getTrackKey, parseTrackFile, type Hunt, type TrackEntry } from '@furrow/core';

import type { AccountContext } from '../accountContext';
import { getMediaPath } from '../media/mediaPaths';

export function getTrackPath(userId: string, huntId: string): string {
  return getMediaPath(userId, getTrackKey(huntId));
}

/** Resolves to null when the file is not on this phone. */
export async function readTrackEntries(
  { adapters, userId }: AccountContext,
  { trackKey }: Pick<Hunt, 'trackKey'>,
): Promise<TrackEntry[] | null> {
  const text = await adapters.fileStore.readText(getMediaPath(userId, trackKey));
  return text === null ? null : parseTrackFile(text);
}

/** For a hunt that is already deleted, so a failure is logged instead of thrown. */
export async function deleteTrackFile(
  { adapters, errorLog, userId }: AccountContext,
  huntId: string,
): Promise<void> {
  try {
    await adapters.fileStore.deleteFile(getTrackPath(userId, huntId));
  } catch (error) {
    errorLog.logError('deleteTrackFile', error);
  }
}
