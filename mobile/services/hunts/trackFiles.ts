import { parseTrackFileInChunks, type Hunt, type TrackEntry } from '@furrow/core';

import type { AccountContext } from '../accountContext';
import { getMediaPath } from '../media/mediaPaths';

/** Resolves to null when the file is not on this phone. */
export async function readTrackEntries(
  { adapters, userId }: AccountContext,
  { trackKey }: Pick<Hunt, 'trackKey'>,
): Promise<TrackEntry[] | null> {
  const text = await adapters.fileStore.readText(getMediaPath(userId, trackKey));
  return text === null ? null : parseTrackFileInChunks(text, adapters.device.yieldToUi);
}

/** For a file that no record names, so a failure is logged instead of thrown. */
export async function deleteTrackFile(
  { adapters, errorLog, userId }: AccountContext,
  trackKey: string,
): Promise<void> {
  try {
    await adapters.fileStore.deleteFile(getMediaPath(userId, trackKey));
  } catch (error) {
    errorLog.logError('deleteTrackFile', error);
  }
}
