import type { SyncRecord } from '@furrow/core';

import { getRetryDelayMs } from '../../utils/backoff';
import type { RecordStorage } from '../storage/recordStorage';
import type { MediaTask } from '../storage/storedRecord';

const MAX_RETRY_DELAY_MS = 60 * 60_000;
/** A lost phone never uploads its files, and must not keep the status at `waiting` forever. */
const MAX_AWAITED_ATTEMPT_COUNT = 12;
/** These say nothing about the file itself. */
const TRANSIENT_CODES = ['offline', 'rate_limited', 'unauthorized'];

/**
 * - `notUploaded`: another phone has yet to upload the file.
 * - `overdue`: the same, for so long that the file no longer counts as pending.
 */
type MediaTaskStatus = 'queued' | 'notUploaded' | 'overdue' | 'failed';

export interface RecordMediaTask {
  record: SyncRecord;
  task: MediaTask;
}

export function getMediaTaskStatus({ action, failure }: MediaTask): MediaTaskStatus {
  if (!failure || TRANSIENT_CODES.includes(failure.code)) return 'queued';
  if (action !== 'download' || failure.code !== 'not_found') return 'failed';
  return failure.attemptCount < MAX_AWAITED_ATTEMPT_COUNT ? 'notUploaded' : 'overdue';
}

/** 0 when `task` is due, which includes after the clock was set back. */
export function getRemainingDelayMs({ failure }: MediaTask, nowMs: number): number {
  if (!failure || nowMs < failure.failedAtMs) return 0;
  const retryAtMs = failure.failedAtMs + getRetryDelayMs(failure.attemptCount, MAX_RETRY_DELAY_MS);
  return Math.max(retryAtMs - nowMs, 0);
}

export function listMediaTasks(storage: RecordStorage): RecordMediaTask[] {
  return storage
    .getPendingRecords()
    .flatMap(({ record, mediaTasks = [] }) => mediaTasks.map((task) => ({ record, task })));
}

/** Fewest failures first, so that a failing file delays no other. Then the newest record first. */
export function compareMediaTasks(first: RecordMediaTask, second: RecordMediaTask): number {
  return (
    (first.task.failure?.attemptCount ?? 0) - (second.task.failure?.attemptCount ?? 0) ||
    Date.parse(second.record.updatedAt) - Date.parse(first.record.updatedAt)
  );
}
