import { z } from 'zod';

import { notesSchema, positionSchema, sourceSchema, timestampSchema } from './fields';

export const flagPayloadSchema = z.object({
  ...positionSchema.shape,
  huntId: z.uuid(),
  /** Null when the user placed the pin. */
  accuracyM: z.number().positive().nullable(),
  note: notesSchema.nullable(),
  source: sourceSchema,
  createdAt: timestampSchema,
});
