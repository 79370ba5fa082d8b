import { ApiError } from '@furrow/core';

import type { AccountContext } from '../accountContext';
import { getMediaPath } from '../media/mediaPaths';
import { RESERVED_SPACE_BYTES } from '../sync/mediaDownloads';

/** Downloads share one path, so that an export needs no space other than its archive's. */
const DOWNLOAD_FILE_NAME = 'export-download';

/** Resolves to null when the file is neither on this phone nor obtainable from the server. */
export type ReadMedia = (mediaKey: string) => Promise<Uint8Array | null>;

/** For one export. After a failure other than `not_found`, it sends no further requests. */
export function createMediaReader(
  { adapters: { fileStore }, apiClient, userId }: AccountContext,
  signal?: AbortSignal,
): ReadMedia {
  const filePath = getMediaPath(userId, DOWNLOAD_FILE_NAME);
  let isServerReachable = true;

  async function downloadBytes(mediaKey: string): Promise<Uint8Array | null> {
    if ((await fileStore.getFreeSpaceBytes()) < RESERVED_SPACE_BYTES) return null;
    try {
      await apiClient.downloadFile({ path: `/media/${mediaKey}`, filePath, signal });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      isServerReachable = error.code === 'not_found';
      return null;
    }
    return fileStore.readBytes(filePath).finally(() => fileStore.deleteFile(filePath));
  }

  return async (mediaKey) => {
    const bytes = await fileStore.readBytes(getMediaPath(userId, mediaKey));
    return bytes ?? (isServerReachable ? downloadBytes(mediaKey) : null);
  };
}
