import { z } from 'zod';

import { boundarySchema } from './boundary';
import { importSourceSchema, nameSchema, NOT_IMPORTED, notesSchema } from './fields';

/** A piece of ground. It outlives its hunts and permissions. */
export const sitePayloadSchema = z.object({
  ...importSourceSchema.shape,
  name: nameSchema,
  boundary: boundarySchema.nullable(),
  notes: notesSchema,
  permissionId: z.uuid().nullable(),
  /** The site that replaced this one. Records that name this site belong to that one. */
  mergedIntoId: z.uuid().nullable(),
  /** Hunts before this `YYYY-MM-DD` date do not count as searched ground. */
  coverageStartDate: z.iso.date().nullable(),
});

export const SITE_DEFAULTS = {
  ...NOT_IMPORTED,
  boundary: null,
  notes: '',
  permissionId: null,
  mergedIntoId: null,
  coverageStartDate: null,
} satisfies Partial<z.infer<typeof sitePayloadSchema>>;
