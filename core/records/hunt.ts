import { z } from 'zod';

import { createBoundedArraySchema } from './boundedArray';
import {
  boundingBoxSchema,
  importSourceSchema,
  nameSchema,
  NOT_IMPORTED,
  notesSchema,
  timestampSchema,
  utcOffsetMinutesSchema,
  weightKgSchema,
} from './fields';
import { RECORD_LIMITS } from './limits';
import { trackKeySchema } from './mediaKeys';

/** One encoded polyline per segment. */
const simplifiedTrackSchema = createBoundedArraySchema(z.string().min(1), {
  maxLength: RECORD_LIMITS.simplifiedTrackLength,
}).superRefine((polylines, context) => {
  const maximum = RECORD_LIMITS.simplifiedTrackLength;
  if (polylines.join('').length > maximum) {
    context.addIssue({ code: 'too_big', origin: 'string', maximum, inclusive: true });
  }
});

/** Both ends are inclusive. */
const erasedRangeSchema = z.object({ startMs: z.number(), endMs: z.number() });
export type ErasedRange = z.infer<typeof erasedRangeSchema>;

export const huntPayloadSchema = z.object({
  ...importSourceSchema.shape,
  siteId: z.uuid().nullable(),
  /** The hunt's own editable name, which starts as its site's. */
  siteName: nameSchema.nullable(),
  detectorDescription: nameSchema.nullable(),
  notes: notesSchema,
  permissionId: z.uuid().nullable(),
  status: z.enum(['recording', 'paused', 'finished']),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  utcOffsetMinutes: utcOffsetMinutesSchema,
  activeSeconds: z.int32().nonnegative(),
  idleSeconds: z.int32().nonnegative(),
  pausedSeconds: z.int32().nonnegative(),
  distanceM: z.number().nonnegative(),
  areaM2: z.number().nonnegative(),
  bbox: boundingBoxSchema.nullable(),
  simplifiedTrack: simplifiedTrackSchema,
  /** Each new version of a finished track has a new key. */
  trackKey: trackKeySchema,
  /** The keys of all versions that this one was made from, oldest first. */
  supersededTrackKeys: createBoundedArraySchema(trackKeySchema, {
    maxLength: RECORD_LIMITS.trackVersionCount,
  }),
  /** The times that were trimmed on any phone. No later version has a fix from them. */
  erasedRanges: createBoundedArraySchema(erasedRangeSchema, {
    maxLength: RECORD_LIMITS.trackVersionCount,
  }),
  /** The version of the track analysis that computed the figures. */
  figuresVersion: z.int32().positive(),
  /** The day's bag of trash, weighed once. */
  trashKg: weightKgSchema.nullable(),
  summarySharedAt: timestampSchema.nullable(),
  recordingDeviceId: z.uuid(),
});

/** A hunt without details, before its first fix. */
export const HUNT_DEFAULTS = {
  ...NOT_IMPORTED,
  siteId: null,
  siteName: null,
  detectorDescription: null,
  notes: '',
  permissionId: null,
  endedAt: null,
  activeSeconds: 0,
  idleSeconds: 0,
  pausedSeconds: 0,
  distanceM: 0,
  areaM2: 0,
  bbox: null,
  simplifiedTrack: [],
  supersededTrackKeys: [],
  erasedRanges: [],
  figuresVersion: 1,
  trashKg: null,
  summarySharedAt: null,
} satisfies Partial<z.infer<typeof huntPayloadSchema>>;
