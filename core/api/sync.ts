import { z } from 'zod';

import { createBoundedArraySchema, rawRecordSchema, userSchema } from '../records';
import { API_LIMITS } from './limits';

/** An optional header of sync requests. The server keeps its latest value as usage data. */
export const APP_VERSION_HEADER = 'X-App-Version';

/** The `formatVersion` of every sync request. The server answers an older one with 426. */
export const SYNC_FORMAT_VERSION = 2;

/** A phone's clock is corrected once it differs from the server's by more than this. */
export const MAX_CLOCK_SKEW_MS = 10_000;

/** Format 1 sends no `formatVersion`. */
const formatVersionSchema = z.coerce.number().int().default(1);

/** `<change number>.<revision id>`, or empty before the first response. */
const cursorSchema = z
  .string()
  .regex(
    /^(\d{1,15}(\.[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})?)?$/,
    'Expected the cursor of an earlier pull',
  )
  .default('');

/** `POST /sync/push` */
export const pushRequestSchema = z.object({
  formatVersion: formatVersionSchema,
  cursor: cursorSchema,
  /** The present on the clock that stamped the records. Without it, that clock is not checked. */
  sentAtMs: z.number().optional(),
  /** The server checks their count, then validates each one, so that it can be rejected alone. */
  records: z.array(z.unknown()),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

export type RejectionCode =
  | 'invalid_record'
  | 'limit_exceeded'
  | 'invalid_text'
  | 'invalid_date'
  | 'not_allowed'
  | 'pro_required'
  | 'quota_exceeded';

const rejectedRecordSchema = z.object({
  /** `entity` and `id` are as sent, or null when they were not strings. */
  entity: z.string().nullable(),
  id: z.string().nullable(),
  /** A `RejectionCode`, or a code of a later release. */
  code: z.string(),
  /** The path of the invalid value, such as `payload.notes`. Null for the record as a whole. */
  field: z.string().nullable(),
  message: z.string(),
});
export type RejectedRecord = z.infer<typeof rejectedRecordSchema>;

export const pushResponseSchema = z.object({
  /** The server holds these records as they were sent. */
  acceptedIds: z.array(z.uuid()),
  /** The merged versions that differ from the sent ones. The client adopts them. */
  supersededRecords: z.array(rawRecordSchema),
  rejectedRecords: z.array(rejectedRecordSchema),
  /** Replaces the request's `cursor`, so that a restore which loses this push is detected. */
  cursor: z.string(),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

/** `GET /sync/pull` */
export const pullQuerySchema = z.object({
  formatVersion: formatVersionSchema,
  since: cursorSchema,
  /** The approximate size of the page. A page always has room for one record. */
  maxBytes: z.coerce
    .number()
    .positive()
    .max(API_LIMITS.syncBatchBytes)
    .default(API_LIMITS.syncBatchBytes),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullResponseSchema = z.object({
  records: z.array(rawRecordSchema),
  /** The `since` of the next pull, and the `cursor` of the next push. */
  cursor: z.string(),
  hasMore: z.boolean(),
  user: userSchema,
  /** Includes the finds that were deleted since the latest `findNumberReset`. 0 at first. */
  highestFindNumber: z.int().nonnegative(),
  serverTimeMs: z.number(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

/** `POST /sync/lookup` answers the records and tombstones that exist among `ids`. */
export const lookupRequestSchema = z.object({
  ids: createBoundedArraySchema(z.uuid(), { maxLength: API_LIMITS.lookupRecordCount }),
});

export const lookupResponseSchema = z.object({ records: z.array(rawRecordSchema) });
