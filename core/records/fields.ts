import { z } from 'zod';

import { createBoundedArraySchema } from './boundedArray';
import { RECORD_LIMITS } from './limits';
import { photoKeySchema } from './mediaKeys';

const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export const timestampSchema = z.iso.datetime();
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const nameSchema = z.string().max(RECORD_LIMITS.nameLength);
export const notesSchema = z.string().max(RECORD_LIMITS.notesLength);
export const regionIdSchema = z.string().regex(/^[a-z-]{1,40}$/);
export const weightKgSchema = z.number().positive().max(RECORD_LIMITS.weightKg);
export const sourceSchema = z.enum(['phone', 'watch']);

/** Minutes east of UTC where the record was created, so its times display as they were there. */
export const utcOffsetMinutesSchema = z
  .int()
  .min(-MAX_UTC_OFFSET_MINUTES)
  .max(MAX_UTC_OFFSET_MINUTES);

export const positionSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Position = z.infer<typeof positionSchema>;

/** The position of a find or a flag. `lat` and `lon` are both null when it is unknown. */
export const optionalPositionSchema = z.object({
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  /** Null when the user placed the pin. */
  accuracyM: z.number().positive().nullable(),
});
export type OptionalPosition = z.infer<typeof optionalPositionSchema>;

export function hasPosition<T extends Pick<OptionalPosition, 'lat' | 'lon'>>(
  record: T,
): record is T & Position {
  return record.lat !== null && record.lon !== null;
}

export const photoSetSchema = z.object({
  photoKeys: createBoundedArraySchema(photoKeySchema, { maxLength: RECORD_LIMITS.photoCount }),
  /** Never shrinks, so that an older version on another phone cannot restore a photo. */
  removedPhotoKeys: createBoundedArraySchema(photoKeySchema, {
    maxLength: RECORD_LIMITS.removedPhotoCount,
  }),
});

export const importSourceSchema = z.object({
  /** The import that created the record, for Undo. */
  importId: z.uuid().nullable(),
  /** Identifies the record in its source, so that a repeated import skips it. */
  importKey: nameSchema.nullable(),
});

export const NOT_IMPORTED = { importId: null, importKey: null } as const;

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
