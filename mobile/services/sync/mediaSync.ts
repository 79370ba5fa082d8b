import { getMediaFormat, MAX_MEDIA_KEY_COUNT, mediaKeyListSchema } from '@furrow/core';

import type { AccountContext } from '../accountContext';
import { getMediaPath } from '../media/mediaPaths';
import { getFinalMediaKeys } from '../storage/recordMedia';
import type { MediaTask, StoredRecord } from '../storage/storedRecord';
import { createMediaDownloads, type MediaDownloads } from './mediaDownloads';
import { createMediaQueue, type MediaQueue } from './mediaQueue';
import { listMediaTasks, type RecordMediaTask } from './mediaTasks';
import { assertAccountOpen, reportFailure } from './syncFailure';
import type { SyncStore } from './syncState';

/** Performs the `mediaTasks` of the stored records. */
export interface MediaSync extends Pick<MediaDownloads, 'fetchMedia' | 'onMediaDownload'> {
  /**
   * Attempts each due task once, and then starts the deferred downloads without waiting for them.
   * Rejects only when the result of a task cannot be stored.
   */
  runTransfers(): Promise<void>;
  /** Makes the tasks that `runTransfers` waits for due in its next run. */
  skipBackoff(): void;
  /** The time until one of those tasks is due, or `Infinity` when there is none. */
  getNextDelayMs(): number;
  /** Adds an upload task for each file that the server lacks, among `mediaKeys` or else all. */
  queueMissingUploads(mediaKeys?: readonly string[]): Promise<void>;
  /** The records that are dirty or have a task other than a deferred download. */
  listPendingRecords(): StoredRecord[];
}

/** The keys of the files that this phone has finished uploading or downloading. */
function listTransferredKeys({ record, mediaTasks = [] }: StoredRecord): string[] {
  return getFinalMediaKeys(record).filter(
    (key) => !mediaTasks.some(({ mediaKey }) => mediaKey === key),
  );
}

async function queueMissingUploads(
  context: AccountContext,
  candidateKeys?: readonly string[],
): Promise<void> {
  const { apiClient, storage } = context;
  const mediaKeys = candidateKeys ?? storage.getStoredRecords().flatMap(listTransferredKeys);
  const missingKeys = new Set<string>();
  for (let index = 0; index < mediaKeys.length; index += MAX_MEDIA_KEY_COUNT) {
    const response = await apiClient.sendRequest({
      method: 'POST',
      path: '/media/missing',
      body: { mediaKeys: mediaKeys.slice(index, index + MAX_MEDIA_KEY_COUNT) },
      responseSchema: mediaKeyListSchema,
    });
    for (const mediaKey of response.mediaKeys) missingKeys.add(mediaKey);
  }
  if (missingKeys.size === 0) return;

  await storage.writeRecords(() => {
    assertAccountOpen(context);
    return storage.getStoredRecords().flatMap((stored) => {
      const uploadTasks = listTransferredKeys(stored)
        .filter((mediaKey) => missingKeys.has(mediaKey))
        .map((mediaKey): MediaTask => ({ mediaKey, action: 'upload' }));
      if (uploadTasks.length === 0) return [];
      return { ...stored, mediaTasks: [...(stored.mediaTasks ?? []), ...uploadTasks] };
    });
  });
}

/** An upload's task is removed only after `onUpload` has resolved. */
export function createMediaSync(
  context: AccountContext,
  store: SyncStore,
  onUpload: (mediaKey: string) => Promise<void>,
): MediaSync {
  const { apiClient, storage, userId } = context;
  const { fileStore } = context.adapters;
  const { recentQueue, deferredQueue, listRecentEntries, fetchMedia, onMediaDownload } =
    createMediaDownloads(context, store);

  async function uploadFile({
    task: { mediaKey, failure },
  }: RecordMediaTask): Promise<MediaTask[]> {
    const filePath = getMediaPath(userId, mediaKey);
    // The phone's own backup can restore a record without its files.
    if (!(await fileStore.hasFile(filePath))) return [{ mediaKey, action: 'download' }];
    await apiClient.uploadFile({
      path: `/media/${mediaKey}`,
      filePath,
      contentType: getMediaFormat(mediaKey).contentType,
      isRetry: failure !== undefined,
    });
    await onUpload(mediaKey);
    return [];
  }

  /** Omits dirty records, because the server erases a file that none of its records names. */
  function listUploadEntries(): RecordMediaTask[] {
    const pushedRecords = storage.getPendingRecords().filter(({ isDirty }) => !isDirty);
    const entries = listMediaTasks(pushedRecords, 'upload');
    // At the quota, the other files wait until the refused one fits, which saves mobile data.
    const refusedEntries = entries.filter(({ task }) => task.failure?.code === 'quota_exceeded');
    return refusedEntries.length > 0 ? refusedEntries : entries;
  }

  const uploadQueue = createMediaQueue(context, {
    listEntries: listUploadEntries,
    performTask: uploadFile,
  });
  const deleteQueue = createMediaQueue(context, {
    listEntries: () => listMediaTasks(storage.getPendingRecords(), 'delete'),
    async performTask({ task }) {
      await fileStore.deleteFile(getMediaPath(userId, task.mediaKey));
      return [];
    },
  });
  const awaitedQueues = [deleteQueue, uploadQueue, recentQueue];

  function runInBackground(queue: MediaQueue): void {
    queue.runTasks().catch((error: unknown) => reportFailure(context, 'runMediaTasks', error));
  }

  // A deletion needs no network, so it does not wait for `runTransfers`.
  runInBackground(deleteQueue);
  storage.onWrite((writes) => {
    const tasks = writes.flatMap(({ next }) => next.mediaTasks ?? []);
    const hasNewDeletion = tasks.some(({ action, failure }) => action === 'delete' && !failure);
    if (hasNewDeletion) runInBackground(deleteQueue);
  });

  return {
    async runTransfers() {
      await Promise.all(awaitedQueues.map((queue) => queue.runTasks()));
      runInBackground(deferredQueue);
    },
    skipBackoff() {
      for (const queue of awaitedQueues) queue.skipBackoff();
    },
    getNextDelayMs: () =>
      Math.min(
        deleteQueue.getNextDelayMs(),
        uploadQueue.getNextDelayMs(),
        store.getState().isLowOnSpace ? Infinity : recentQueue.getNextDelayMs(),
      ),
    queueMissingUploads: (mediaKeys) => queueMissingUploads(context, mediaKeys),
    listPendingRecords() {
      const downloadingRecords = listRecentEntries().flatMap(
        ({ record }) => storage.getStoredRecord(record.entity, record.id) ?? [],
      );
      return [...new Set([...storage.getPendingRecords(), ...downloadingRecords])];
    },
    fetchMedia,
    onMediaDownload,
  };
}
