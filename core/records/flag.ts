import { z } from 'zod';

import {
  importSourceSchema,
  NOT_IMPORTED,
  notesSchema,
  optionalPositionSchema,
  sourceSchema,
  timestampSchema,
  utcOffsetMinutesSchema,
} from './fields';

export const FLAG_OUTCOMES = ['find', 'trash', 'nothing'] as const;
export type FlagOutcome = (typeof FLAG_OUTCOMES)[number];

export const flagPayloadSchema = z.object({
  ...optionalPositionSchema.shape,
  ...importSourceSchema.shape,
  huntId: z.uuid().nullable(),
  siteId: z.uuid().nullable(),
  /** The label on the map's marker. It is not a key. */
  flagNumber: z.int32().positive(),
  note: notesSchema.nullable(),
  /** `closedAt` and `outcome` are null until the flag is dug. */
  closedAt: timestampSchema.nullable(),
  outcome: z.enum(FLAG_OUTCOMES).nullable(),
  source: sourceSchema,
  createdAt: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
});

export const FLAG_DEFAULTS = {
  ...NOT_IMPORTED,
  lat: null,
  lon: null,
  accuracyM: null,
  huntId: null,
  siteId: null,
  note: null,
  closedAt: null,
  outcome: null,
} satisfies Partial<z.infer<typeof flagPayloadSchema>>;
