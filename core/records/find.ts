import { z } from 'zod';

import {
  nameSchema,
  notesSchema,
  positionSchema,
  sourceSchema,
  timestampSchema,
  utcOffsetMinutesSchema,
} from './fields';
import { RECORD_LIMITS } from './limits';
import { photoKeySchema } from './mediaKeys';

export const FIND_CATEGORIES = [
  'coin',
  'relic',
  'jewelry',
  'button',
  'token',
  'trash',
  'other',
] as const;
export type FindCategory = (typeof FIND_CATEGORIES)[number];

export const findPayloadSchema = z.object({
  ...positionSchema.shape,
  huntId: z.uuid().nullable(),
  /** The label on the finds bag. It is not a key: two offline phones can issue the same number. */
  findNumber: z.int32().positive(),
  category: z.enum(FIND_CATEGORIES),
  title: nameSchema,
  notes: notesSchema,
  estAge: nameSchema.nullable(),
  depthCm: z.int().min(0).max(RECORD_LIMITS.depthCm).nullable(),
  weightKg: z.number().positive().max(RECORD_LIMITS.weightKg).nullable(),
  /** Null when the user placed the pin. */
  accuracyM: z.number().positive().nullable(),
  photoKeys: z.array(photoKeySchema).max(RECORD_LIMITS.photoCount),
  complianceStatus: z.enum(['none', 'possibly_reportable', 'not_reportable']),
  source: sourceSchema,
  /** True for a quick find from the watch until the user saves its details. */
  needsCompletion: z.boolean(),
  createdAt: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
});
