import { z } from 'zod';

import {
  boundingBoxSchema,
  nameSchema,
  notesSchema,
  timestampSchema,
  utcOffsetMinutesSchema,
} from './fields';
import { RECORD_LIMITS } from './limits';

/** One encoded polyline per segment. */
const simplifiedTrackSchema = z
  .array(z.string().min(1))
  .refine((polylines) => polylines.join('').length <= RECORD_LIMITS.simplifiedTrackLength, {
    message: `Expected at most ${RECORD_LIMITS.simplifiedTrackLength} characters in total`,
  });

export const huntPayloadSchema = z.object({
  siteName: nameSchema.nullable(),
  notes: notesSchema,
  permissionId: z.uuid().nullable(),
  status: z.enum(['recording', 'paused', 'finished']),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  utcOffsetMinutes: utcOffsetMinutesSchema,
  activeSeconds: z.int32().nonnegative(),
  idleSeconds: z.int32().nonnegative(),
  distanceM: z.number().nonnegative(),
  areaM2: z.number().nonnegative(),
  bbox: boundingBoxSchema.nullable(),
  simplifiedTrack: simplifiedTrackSchema,
  summarySharedAt: timestampSchema.nullable(),
  recordingDeviceId: z.uuid(),
});
