import { z } from 'zod';

import {
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  notesSchema,
  timestampSchema,
} from './fields';

/** Names and conditions have the limits of `RECORD_LIMITS`. */
export const PERMISSION_LIMITS = {
  contactLength: 254,
  minVertexCount: 3,
  maxVertexCount: 200,
  minAreaM2: 10,
  /** The diagonal of the boundary's bounding box. */
  maxExtentM: 50_000,
} as const;

const ringSchema = z
  .array(z.tuple([longitudeSchema, latitudeSchema]))
  .min(PERMISSION_LIMITS.minVertexCount + 1)
  .max(PERMISSION_LIMITS.maxVertexCount + 1)
  .refine((ring) => String(ring[0]) === String(ring.at(-1)), {
    message: 'Expected the last position to equal the first',
  });

/** A GeoJSON Polygon without holes. */
const boundarySchema = z.object({ type: z.literal('Polygon'), coordinates: z.tuple([ringSchema]) });
export type Boundary = z.infer<typeof boundarySchema>;

/** What the landowner agrees to. In a draft, any text may be empty and any other value null. */
const permissionTermsSchema = z.object({
  requesterName: nameSchema,
  ownerName: nameSchema,
  ownerContact: z.string().max(PERMISSION_LIMITS.contactLength),
  siteName: nameSchema,
  boundary: boundarySchema.nullable(),
  /** `validFrom` and `validTo` are inclusive `YYYY-MM-DD` dates in `timeZone`. */
  validFrom: z.iso.date().nullable(),
  validTo: z.iso.date().nullable(),
  conditions: notesSchema,
  timeZone: nameSchema,
});
export type PermissionTerms = z.infer<typeof permissionTermsSchema>;

export const permissionAnswerSchema = z.enum(['granted', 'declined']);
export type PermissionAnswer = z.infer<typeof permissionAnswerSchema>;

export const permissionPayloadSchema = z.object({
  ...permissionTermsSchema.shape,
  /** Display `getPermissionStatus` instead, which derives `expired`. */
  status: z.enum(['draft', 'requested', 'granted', 'declined', 'revoked']),
  shareToken: nameSchema.nullable(),
  /** What the landowner signed. Unlike `status`, it outlasts a revocation. */
  answer: permissionAnswerSchema.nullable(),
  respondedAt: timestampSchema.nullable(),
  signatureName: nameSchema.nullable(),
  createdAt: timestampSchema,
});

/** The fields that only the server writes, as they are before a request. */
export const UNREQUESTED_FIELDS = {
  shareToken: null,
  answer: null,
  respondedAt: null,
  signatureName: null,
} as const;
