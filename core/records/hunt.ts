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
const simplifiedTrackSchema = z.array(z.string().min(1)).superRefine((polylines, context) => {
  const maximum = RECORD_LIMITS.simplifiedTrackLength;
  if (polylines.join('').length > maximum) {
    context.addIssue({ code: 'too_big', origin: 'string', maximum, inclusive: true });
  }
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
