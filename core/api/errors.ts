import { z } from 'zod';

import { timestampSchema } from '../records';

const apiErrorCodeSchema = z.enum([
  'invalid_request',
  'link_invalid',
  'link_expired',
  'link_used',
  'identity_invalid',
  'unauthorized',
  'not_found',
  'account_not_found',
  'account_deleted',
  'email_unconfirmed',
  'pro_required',
  'purchase_invalid',
  'purchase_in_use',
  'cursor_unknown',
  'clock_skew',
  'update_required',
  'payload_too_large',
  'too_many_pixels',
  'image_too_complex',
  'quota_exceeded',
  'too_many_records',
  'unsupported_media_type',
  'rate_limited',
  'internal_error',
  'provider_disabled',
  'unavailable',
]);
export type ApiErrorCode = z.infer<typeof apiErrorCodeSchema>;

/** The body of every failed API request. Only `unauthorized` has status 401. */
export const errorResponseSchema = z.object({
  error: z.object({
    code: apiErrorCodeSchema,
    /** For developers. The app selects its own text by `code`. */
    message: z.string(),
    /** Present with `email_unconfirmed`. */
    email: z.string().optional(),
    /** Present with `account_deleted`, and with `unauthorized` when the account is deleted. */
    restorableUntil: timestampSchema.optional(),
    /** Present with `rate_limited`, and with `unavailable` from a server at its limit. */
    retryAfterSeconds: z.int().optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
