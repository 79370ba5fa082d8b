import { z } from 'zod';
import { boundarySchema } from './boundary';

import {
  importSourceSchema,
  nameSchema,
  NOT_IMPORTED,
  notesSchema,
  photoSetSchema,
  timestampSchema,
} from './fields';
import { RECORD_LIMITS } from './limits';

/** What the landowner agrees to. In a draft, any text may be empty and any other value null. */
const permissionTermsSchema = z.object({
  requesterName: nameSchema,
  ownerName: nameSchema,
  ownerContact: z.string().max(RECORD_LIMITS.contactLength),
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
  ...photoSetSchema.shape,
  ...importSourceSchema.shape,
  /**
   * Null until there is an agreement. Only the landowner's page can produce `signed`. A `copy` is a
   * granted answer that the server has only from a phone.
   */
  agreementType: z.enum(['signed', 'copy', 'verbal', 'paper']).nullable(),
  /** Display `getPermissionStatus` instead, which derives `expired`. */
  status: z.enum(['draft', 'requested', 'granted', 'declined', 'revoked']),
  shareToken: nameSchema.nullable(),
  /** True from the confirmation of a request until a composer reports its link as shared. */
  isLinkUnsent: z.boolean(),
  /** What the landowner signed. Unlike `status`, it outlasts a revocation. */
  answer: permissionAnswerSchema.nullable(),
  respondedAt: timestampSchema.nullable(),
  signatureName: nameSchema.nullable(),
  createdAt: timestampSchema,
});

/** The fields of a request and its answer, as they are before the request. */
export const UNREQUESTED_FIELDS = {
  shareToken: null,
  answer: null,
  respondedAt: null,
  signatureName: null,
} as const;

/** The fields of a new draft, apart from its terms and `createdAt`. */
export const PERMISSION_DEFAULTS = {
  ...UNREQUESTED_FIELDS,
  ...NOT_IMPORTED,
  photoKeys: [],
  removedPhotoKeys: [],
  agreementType: null,
  isLinkUnsent: false,
  status: 'draft',
} satisfies Partial<z.infer<typeof permissionPayloadSchema>>;

/** No edit changes these once a permission is requested or revoked. */
export const FROZEN_PERMISSION_FIELDS: readonly string[] = [
  ...Object.keys(permissionTermsSchema.shape),
  ...Object.keys(UNREQUESTED_FIELDS),
  'agreementType',
];
