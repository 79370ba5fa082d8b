import { z } from 'zod';

import { RECORD_LIMITS } from './limits';

const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export const timestampSchema = z.iso.datetime();
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const nameSchema = z.string().max(RECORD_LIMITS.nameLength);
export const notesSchema = z.string().max(RECORD_LIMITS.notesLength);
export const sourceSchema = z.enum(['phone', 'watch']);

/** Minutes east of UTC where the record was created, so its times display as they were there. */
export const utcOffsetMinutesSchema = z
  .int()
  .min(-MAX_UTC_OFFSET_MINUTES)
  .max(MAX_UTC_OFFSET_MINUTES);

export const positionSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Position = z.infer<typeof positionSchema>;

/** West, south, east, north. */
export const boundingBoxSchema = z.tuple([
  longitudeSchema,
  latitudeSchema,
  longitudeSchema,
  latitudeSchema,
]);
export type BoundingBox = z.infer<typeof boundingBoxSchema>;

export function formatTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
