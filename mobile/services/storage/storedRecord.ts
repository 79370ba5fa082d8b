import { syncRecordSchema, type SyncRecord } from '@furrow/core';
import { z } from 'zod';

import { getFinalMediaKeys } from './recordMedia';

const mediaTaskSchema = z.object({
  mediaKey: z.string(),
  action: z.enum(['upload', 'download', 'delete']),
  failure: z.object({ code: z.string(), attemptCount: z.int(), failedAtMs: z.number() }).optional(),
});
export type MediaTask = z.infer<typeof mediaTaskSchema>;

/**
 * A record shares one value with its sync state, because only the write of one key is atomic.
 * Codes are plain strings, so that retiring one cannot make a record unreadable.
 */
export const storedRecordSchema = z.object({
  record: syncRecordSchema,
  /** True until the server holds this version. */
  isDirty: z.boolean(),
  /** Why the server refused this version. */
  rejection: z.object({ code: z.string(), field: z.string().nullable() }).optional(),
  mediaTasks: z.array(mediaTaskSchema).optional(),
});
export type StoredRecord = z.infer<typeof storedRecordSchema>;

/** Replaces `previous` with `record`, and adds a task for each file that it gains or loses. */
export function buildStoredRecord(
  previous: StoredRecord | undefined,
  record: SyncRecord,
  origin: 'local' | 'server',
): StoredRecord {
  const previousKeys = getFinalMediaKeys(previous?.record);
  const nextKeys = getFinalMediaKeys(record);
  const tasksByKey = new Map(previous?.mediaTasks?.map((task) => [task.mediaKey, task]));

  for (const mediaKey of nextKeys.filter((key) => !previousKeys.includes(key))) {
    tasksByKey.set(mediaKey, { mediaKey, action: origin === 'local' ? 'upload' : 'download' });
  }
  for (const mediaKey of previousKeys.filter((key) => !nextKeys.includes(key))) {
    tasksByKey.set(mediaKey, { mediaKey, action: 'delete' });
  }
  const mediaTasks = tasksByKey.size > 0 ? [...tasksByKey.values()] : undefined;
  return { record, isDirty: origin === 'local', mediaTasks };
}
