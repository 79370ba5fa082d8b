import type { SyncRecord } from '@furrow/core';

import { getRetryDelayMs } from '../../utils/backoff';
import type { MediaTask, StoredRecord } from '../storage/storedRecord';

const MAX_RETRY_DELAY_MS = 60 * 60_000;
/** A lost phone never uploads its files, and must not keep the status at `waiting` forever. */
const MAX_AWAITED_ATTEMPT_COUNT = 12;
/** Failures of the connection or the session, after which a task is still `queued`. */
const TRANSIENT_CODES = ['offline', 'rate_limited', 'unauthorized'];

/**
 * - `notUploaded`: another phone has yet to upload the file.
 * - `overdue`: `notUploaded` for `MAX_AWAITED_ATTEMPT_COUNT` attempts. It does not count as pending.
 */
type MediaTaskStatus = 'queued' | 'notUploaded' | 'overdue' | 'failed';

export interface RecordMediaTask {
  record: SyncRecord;
  task: MediaTask;
  /** `record.updatedAt`, parsed once for sorting. */
  updatedAtMs: number;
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

export function listMediaTasks(
  storedRecords: readonly StoredRecord[],
  action: MediaTask['action'],
): RecordMediaTask[] {
  return storedRecords.flatMap(({ record, mediaTasks = [] }) =>
    mediaTasks
      .filter((task) => task.action === action)
      .map((task) => ({ record, task, updatedAtMs: Date.parse(record.updatedAt) })),
  );
}

/** Fewest failures first, so that a failing file delays no other. Then the newest record first. */
export function compareMediaTasks(first: RecordMediaTask, second: RecordMediaTask): number {
  return (
    (first.task.failure?.attemptCount ?? 0) - (second.task.failure?.attemptCount ?? 0) ||
    second.updatedAtMs - first.updatedAtMs
  );
}
