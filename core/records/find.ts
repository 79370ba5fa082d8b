import { z } from 'zod';

import {
  importSourceSchema,
  nameSchema,
  NOT_IMPORTED,
  notesSchema,
  optionalPositionSchema,
  photoSetSchema,
  regionIdSchema,
  sourceSchema,
  timestampSchema,
  utcOffsetMinutesSchema,
  weightKgSchema,
} from './fields';
import { RECORD_LIMITS } from './limits';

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

export const FIND_MATERIALS = [
  'copper_alloy',
  'silver',
  'gold',
  'lead',
  'iron',
  'aluminum',
  'other',
] as const;
export type FindMaterial = (typeof FIND_MATERIALS)[number];

export const REPORT_STATUSES = ['to_report', 'reported', 'returned'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const findPayloadSchema = z.object({
  ...optionalPositionSchema.shape,
  ...photoSetSchema.shape,
  ...importSourceSchema.shape,
  huntId: z.uuid().nullable(),
  siteId: z.uuid().nullable(),
  /** Shared by the finds that were found together. */
  groupId: z.uuid().nullable(),
  /** The label on the finds bag. It never changes, and new trash has none. */
  findNumber: z.int32().positive().nullable(),
  /** The `b` of 12b, for the later of two finds to which two devices gave one `findNumber`. */
  findNumberSuffix: z
    .string()
    .regex(/^[a-z]{1,3}$/)
    .nullable(),
  category: z.enum(FIND_CATEGORIES),
  title: nameSchema,
  notes: notesSchema,
  material: z.enum(FIND_MATERIALS).nullable(),
  quantity: z.int().min(1).max(RECORD_LIMITS.quantity),
  estAge: nameSchema.nullable(),
  depthCm: z.number().min(0).max(RECORD_LIMITS.depthCm).nullable(),
  weightKg: weightKgSchema.nullable(),
  /** Displayed as Target ID. */
  detectorReading: nameSchema.nullable(),
  /** The region whose reporting rules applied when the find was logged. */
  region: regionIdSchema.nullable(),
  complianceStatus: z.enum(['none', 'possibly_reportable', 'not_reportable']),
  reportStatus: z.enum(REPORT_STATUSES).nullable(),
  reportReference: nameSchema.nullable(),
  source: sourceSchema,
  /** True for a quick find from the watch until the user saves its details. */
  needsCompletion: z.boolean(),
  createdAt: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
});

/**
 * The value of each optional field when the user has entered nothing. A new field needs one, since
 * it is also the field's value in every find that was stored without it.
 */
export const FIND_DEFAULTS = {
  ...NOT_IMPORTED,
  lat: null,
  lon: null,
  accuracyM: null,
  photoKeys: [],
  removedPhotoKeys: [],
  huntId: null,
  siteId: null,
  groupId: null,
  findNumber: null,
  findNumberSuffix: null,
  title: '',
  notes: '',
  material: null,
  quantity: 1,
  estAge: null,
  depthCm: null,
  weightKg: null,
  detectorReading: null,
  region: null,
  complianceStatus: 'none',
  reportStatus: null,
  reportReference: null,
  needsCompletion: false,
} satisfies Omit<
  z.infer<typeof findPayloadSchema>,
  'category' | 'source' | 'createdAt' | 'utcOffsetMinutes'
>;
