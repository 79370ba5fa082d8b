import { coalesceCalls } from '../../utils/coalesceCalls';
import type { AccountContext } from '../accountContext';
import type { MediaTask } from '../storage/storedRecord';
import { compareMediaTasks, getRemainingDelayMs, type RecordMediaTask } from './mediaTasks';
import { assertAccountOpen, reportFailure, type SyncFailureCode } from './syncFailure';

/** After any other failure the next file would probably fail too, so the run stops. */
const SINGLE_FILE_CODES: SyncFailureCode[] = [
  'not_found',
  'invalid_request',
  'payload_too_large',
  'unsupported_media_type',
];

interface MediaQueueOptions {
  listEntries(): RecordMediaTask[];
  /** Resolves to the tasks that replace this one. */
  performTask(entry: RecordMediaTask): Promise<MediaTask[]>;
  /** Checked before a run and after each task. False ends the run. */
  canRun?(): Promise<boolean>;
}

export interface MediaQueue {
  /** Attempts each due task once. Rejects only when the result of a task cannot be stored. */
  runTasks(): Promise<void>;
  /** Makes every task due in the next run. */
  skipBackoff(): void;
  /** The time until a task is due, or `Infinity` when there is none. */
  getNextDelayMs(): number;
}

function isSameTask(first: MediaTask, second: MediaTask): boolean {
  return first.mediaKey === second.mediaKey && first.action === second.action;
}

/** Does nothing when a newer version of the record has already replaced the task. */
export function replaceMediaTask(
  context: AccountContext,
  { record, task }: Pick<RecordMediaTask, 'record' | 'task'>,
  nextTasks: MediaTask[],
): Promise<void> {
  return context.storage.writeRecords(() => {
    assertAccountOpen(context);
    const stored = context.storage.getStoredRecord(record.entity, record.id);
    if (!stored?.mediaTasks?.some((other) => isSameTask(other, task))) return [];
    const otherTasks = stored.mediaTasks.filter((other) => !isSameTask(other, task));
    return [{ ...stored, mediaTasks: [...otherTasks, ...nextTasks] }];
  });
}

/** Runs one task at a time, because parallel transfers on a slow link delay each other's end. */
export function createMediaQueue(
  context: AccountContext,
  { listEntries, performTask, canRun = async () => true }: MediaQueueOptions,
): MediaQueue {
  const { clock } = context.adapters;
  let isBackoffSkipped = false;

  function isTaskPending({ record, task }: RecordMediaTask): boolean {
    const tasks = context.storage.getStoredRecord(record.entity, record.id)?.mediaTasks ?? [];
    return tasks.some((other) => isSameTask(other, task));
  }

  /** Resolves to the code of the failure, or to null. */
  async function attemptTask(entry: RecordMediaTask): Promise<SyncFailureCode | null> {
    const { task } = entry;
    try {
      await replaceMediaTask(context, entry, await performTask(entry));
      return null;
    } catch (error) {
      const code = reportFailure(context, `${task.action}Media`, error);
      const attemptCount = (task.failure?.attemptCount ?? 0) + 1;
      const failure = { code, attemptCount, failedAtMs: clock.getNowMs() };
      await replaceMediaTask(context, entry, [{ ...task, failure }]);
      return code;
    }
  }

  return {
    runTasks: coalesceCalls(async () => {
      if (!(await canRun())) return;
      const dueEntries = listEntries()
        .filter(({ task }) => isBackoffSkipped || getRemainingDelayMs(task, clock.getNowMs()) === 0)
        .sort(compareMediaTasks);
      isBackoffSkipped = false;
      for (const entry of dueEntries) {
        if (!isTaskPending(entry)) continue;
        const failureCode = await attemptTask(entry);
        if (failureCode && !SINGLE_FILE_CODES.includes(failureCode)) return;
        if (!(await canRun())) return;
      }
    }),

    skipBackoff() {
      isBackoffSkipped = true;
    },

    getNextDelayMs: () =>
      listEntries().reduce(
        (delayMs, { task }) => Math.min(delayMs, getRemainingDelayMs(task, clock.getNowMs())),
        Infinity,
      ),
  };
}
