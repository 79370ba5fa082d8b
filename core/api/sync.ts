import { z } from 'zod';

import { syncRecordSchema, userSchema } from '../records';

/** An optional header of sync requests. The server keeps its latest value as usage data. */
export const APP_VERSION_HEADER = 'X-App-Version';

/** `POST /sync/push`. Each element is parsed as a `SyncRecord` and can be rejected on its own. */
export const pushRequestSchema = z.object({ records: z.array(z.unknown()) });
export type PushRequest = z.infer<typeof pushRequestSchema>;

const rejectedRecordSchema = z.object({
  /** `entity` and `id` are as sent, or null when they were not strings. */
  entity: z.string().nullable(),
  id: z.string().nullable(),
  code: z.enum(['invalid_record', 'limit_exceeded', 'invalid_text', 'invalid_date', 'not_allowed']),
  /** The path of the invalid value, such as `payload.notes`. Null for the record as a whole. */
  field: z.string().nullable(),
  message: z.string(),
});
export type RejectedRecord = z.infer<typeof rejectedRecordSchema>;

export const pushResponseSchema = z.object({
  /** The server holds these records as they were sent. */
  acceptedIds: z.array(z.uuid()),
  /** The server holds these versions instead of the sent ones. The client adopts them. */
  supersededRecords: z.array(syncRecordSchema),
  rejectedRecords: z.array(rejectedRecordSchema),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

/** `GET /sync/pull`. A missing or empty `since` starts at the first record. */
export const pullQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{0,15}$/, 'Expected the cursor of an earlier pull')
    .optional(),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullResponseSchema = z.object({
  records: z.array(syncRecordSchema),
  /** The `since` of the next pull. */
  cursor: z.string(),
  hasMore: z.boolean(),
  user: userSchema,
  /** The highest `findNumber` ever stored, including deleted finds. 0 before the first find. */
  highestFindNumber: z.int().nonnegative(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;
