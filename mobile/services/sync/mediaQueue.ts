import { getMediaFormat, getMediaKeys } from '@furrow/core';

import { coalesceCalls } from '../../utils/coalesceCalls';
import type { AccountContext } from '../accountContext';
import { getMediaPath } from '../media/mediaPaths';
import type { MediaTask, StoredRecord } from '../storage/storedRecord';
import {
  compareMediaTasks,
  getRemainingDelayMs,
  listMediaTasks,
  type RecordMediaTask,
} from './mediaTasks';
import { assertAccountOpen, reportFailure, type SyncFailureCode } from './syncFailure';

const WORKER_COUNT = 3;

/** After any other failure the next file would probably fail too, so that worker stops. */
const SINGLE_FILE_CODES: SyncFailureCode[] = [
  'not_found',
  'invalid_request',
  'payload_too_large',
  'unsupported_media_type',
];

interface MediaQueue {
  /** Attempts each due task once. Rejects only when the result of a task cannot be stored. */
  runTasks(): Promise<void>;
  /** Makes every task due in the next run. */
  skipBackoff(): void;
}

/** Works through the records' media tasks of one `action`. */
export function createMediaQueue(
  context: AccountContext,
  action: MediaTask['action'],
  onTaskDone?: (mediaKey: string) => void,
): MediaQueue {
  const { apiClient, storage, userId } = context;
  const { clock, fileStore } = context.adapters;
  let isBackoffSkipped = false;

  function getOwner({ record }: RecordMediaTask): StoredRecord | undefined {
    return storage.getStoredRecord(record.entity, record.id);
  }

  /** Resolves to the tasks that follow from this one. */
  async function performTask(entry: RecordMediaTask): Promise<MediaTask[]> {
    const { mediaKey } = entry.task;
    const filePath = getMediaPath(userId, mediaKey);
    const request = { path: `/media/${mediaKey}`, filePath };

    switch (action) {
      case 'upload':
        // A form that was open during a pull can restore a photo that the pull removed.
        if (!(await fileStore.hasFile(filePath))) return [{ mediaKey, action: 'download' }];
        await apiClient.uploadFile({
          ...request,
          contentType: getMediaFormat(mediaKey).contentType,
        });
        return [];
      case 'download': {
        await apiClient.downloadFile(request);
        const isStillReferenced = getMediaKeys(getOwner(entry)?.record).includes(mediaKey);
        if (!isStillReferenced) await fileStore.deleteFile(filePath);
        return [];
      }
      case 'delete':
        await fileStore.deleteFile(filePath);
        return [];
    }
  }

  /** Does nothing when a newer version of the record has already replaced the task. */
  function replaceTask(entry: RecordMediaTask, nextTasks: MediaTask[]): Promise<void> {
    return storage.writeRecords(() => {
      assertAccountOpen(context);
      const owner = getOwner(entry);
      if (!owner?.mediaTasks?.includes(entry.task)) return [];
      const otherTasks = owner.mediaTasks.filter((task) => task !== entry.task);
      return [{ ...owner, mediaTasks: [...otherTasks, ...nextTasks] }];
    });
  }

  /** Resolves to the code of the failure, or to null. */
  async function attemptTask(entry: RecordMediaTask): Promise<SyncFailureCode | null> {
    const { task } = entry;
    try {
      await replaceTask(entry, await performTask(entry));
      onTaskDone?.(task.mediaKey);
      return null;
    } catch (error) {
      const code = reportFailure(context, `${action}Media`, error);
      const attemptCount = (task.failure?.attemptCount ?? 0) + 1;
      const failure = { code, attemptCount, failedAtMs: clock.getNowMs() };
      await replaceTask(entry, [{ ...task, failure }]);
      return code;
    }
  }

  async function runWorker(sharedEntries: RecordMediaTask[]): Promise<void> {
    for (let entry = sharedEntries.shift(); entry; entry = sharedEntries.shift()) {
      if (!getOwner(entry)?.mediaTasks?.includes(entry.task)) continue;
      const failureCode = await attemptTask(entry);
      if (failureCode && !SINGLE_FILE_CODES.includes(failureCode)) return;
    }
  }

  return {
    runTasks: coalesceCalls(async () => {
      const dueEntries = listMediaTasks(storage)
        .filter(({ task }) => task.action === action)
        .filter(({ task }) => isBackoffSkipped || getRemainingDelayMs(task, clock.getNowMs()) === 0)
        .sort(compareMediaTasks);
      isBackoffSkipped = false;
      await Promise.all(Array.from({ length: WORKER_COUNT }, () => runWorker(dueEntries)));
    }),

    skipBackoff() {
      isBackoffSkipped = true;
    },
  };
}
