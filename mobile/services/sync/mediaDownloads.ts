import { hasApiErrorCode, type SyncRecord } from '@furrow/core';
import { Mutex } from 'async-mutex';

import { createEmitter, type AddListener } from '../../utils/createEmitter';
import type { AccountContext } from '../accountContext';
import { getMediaPath } from '../media/mediaPaths';
import type { MediaTask } from '../storage/storedRecord';
import { needsMediaFile } from './concurrentTracks';
import { createDownloadIndex } from './mediaDownloadIndex';
import { createMediaQueue, replaceMediaTask, type MediaQueue } from './mediaQueue';
import type { RecordMediaTask } from './mediaTasks';
import { reportFailure } from './syncFailure';
import type { SyncStore } from './syncState';

/** No download starts with less free space, so that new photos and tracks can be saved. */
export const RESERVED_SPACE_BYTES = 500_000_000;
/** The same limit for deferred files, which leave room for recent and requested ones. */
const DEFERRED_RESERVED_SPACE_BYTES = 2_000_000_000;
/** The queues wait for the mutex with priority 0. */
const REQUESTED_PRIORITY = 1;

/** `notUploaded`: the server does not have the file. */
export type MediaFetchResult = 'available' | 'offline' | 'notUploaded' | 'lowSpace' | 'failed';

export interface MediaDownloads {
  recentQueue: MediaQueue;
  deferredQueue: MediaQueue;
  listRecentEntries(): RecordMediaTask[];
  /**
   * Downloads a record's file ahead of the queues, unless it is on this phone. Call it before
   * reading a photo or a track. Aborting `signal` drops a download that has not started, as
   * `failed`. Never rejects.
   */
  fetchMedia(mediaKey: string, signal?: AbortSignal): Promise<MediaFetchResult>;
  /** Reports the key of each file that has arrived. */
  onMediaDownload: AddListener<string>;
}

export function createMediaDownloads(context: AccountContext, store: SyncStore): MediaDownloads {
  const { apiClient, storage, userId } = context;
  const { connectivity, fileStore } = context.adapters;
  const { recentEntries, deferredEntries } = createDownloadIndex(context, store);
  const downloadEmitter = createEmitter<string>();
  const downloadMutex = new Mutex();

  function hasFile(mediaKey: string): Promise<boolean> {
    return fileStore.hasFile(getMediaPath(userId, mediaKey));
  }

  /** Also publishes the result as `isLowOnSpace`. */
  async function checkFreeSpace(): Promise<boolean> {
    const isLowOnSpace = (await fileStore.getFreeSpaceBytes()) < RESERVED_SPACE_BYTES;
    store.setState({ isLowOnSpace });
    return !isLowOnSpace;
  }

  async function downloadFile(record: SyncRecord, mediaKey: string): Promise<void> {
    const filePath = getMediaPath(userId, mediaKey);
    await apiClient.downloadFile({ path: `/media/${mediaKey}`, filePath });
    const stored = storage.getStoredRecord(record.entity, record.id);
    if (!stored || !needsMediaFile(stored, mediaKey)) return fileStore.deleteFile(filePath);
    await replaceMediaTask(context, { record, task: { mediaKey, action: 'download' } }, []);
    downloadEmitter.emitEvent(mediaKey);
  }

  function getEntry(mediaKey: string): RecordMediaTask | undefined {
    return recentEntries.get(mediaKey) ?? deferredEntries.get(mediaKey);
  }

  async function performTask({
    record,
    task: { mediaKey },
  }: RecordMediaTask): Promise<MediaTask[]> {
    try {
      await downloadMutex.runExclusive(async () => {
        if (getEntry(mediaKey)) await downloadFile(record, mediaKey);
      });
      return [];
    } catch (error) {
      // A corrupt record loses its upload task, and gets a download task when it is pulled again.
      const isOnlyCopy = hasApiErrorCode(error, 'not_found') && (await hasFile(mediaKey));
      if (isOnlyCopy) return [{ mediaKey, action: 'upload' }];
      throw error;
    }
  }

  /** A file that the phone's own backup omitted has no download task, so this can scan. */
  function findRecord(mediaKey: string): SyncRecord | undefined {
    const match =
      getEntry(mediaKey) ??
      storage.getStoredRecords().find((stored) => needsMediaFile(stored, mediaKey));
    return match?.record;
  }

  async function downloadRequestedFile(
    mediaKey: string,
    signal?: AbortSignal,
  ): Promise<MediaFetchResult> {
    if (await hasFile(mediaKey)) return 'available';
    if (signal?.aborted) return 'failed';
    const record = findRecord(mediaKey);
    if (!record) return 'notUploaded';
    if (!(await checkFreeSpace())) return 'lowSpace';
    await downloadFile(record, mediaKey);
    return (await hasFile(mediaKey)) ? 'available' : 'failed';
  }

  async function fetchMedia(mediaKey: string, signal?: AbortSignal): Promise<MediaFetchResult> {
    try {
      if (await hasFile(mediaKey)) return 'available';
      const download = (): Promise<MediaFetchResult> => downloadRequestedFile(mediaKey, signal);
      return await downloadMutex.runExclusive(download, REQUESTED_PRIORITY);
    } catch (error) {
      const code = reportFailure(context, 'fetchMedia', error);
      if (code === 'not_found') return 'notUploaded';
      return code === 'offline' ? 'offline' : 'failed';
    }
  }

  const listRecentEntries = (): RecordMediaTask[] => [...recentEntries.values()];

  return {
    recentQueue: createMediaQueue(context, {
      listEntries: listRecentEntries,
      performTask,
      canRun: checkFreeSpace,
    }),
    deferredQueue: createMediaQueue(context, {
      listEntries: () => [...deferredEntries.values()],
      performTask,
      canRun: async () =>
        (await connectivity.isOnUnmeteredWifi()) &&
        (await fileStore.getFreeSpaceBytes()) >= DEFERRED_RESERVED_SPACE_BYTES,
    }),
    listRecentEntries,
    fetchMedia,
    onMediaDownload: downloadEmitter.addListener,
  };
}
