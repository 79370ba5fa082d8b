import { z } from 'zod';

import { createBoundedArraySchema, timestampSchema } from '../records';

export const FEEDBACK_TOPICS = ['problem', 'idea', 'other'] as const;

export const FEEDBACK_LIMITS = { messageLength: 5000, labelLength: 120, errorCount: 20 } as const;

/** PostgreSQL cannot store NUL or a lone surrogate. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/gu;

const textSchema = z
  .string()
  .overwrite((text) => text.replace(UNSTORABLE_CHARACTER_PATTERN, ''))
  .trim();
const labelSchema = textSchema.max(FEEDBACK_LIMITS.labelLength);
/** Has no digits, so it cannot hold a coordinate. */
const identifierSchema = labelSchema.regex(/^[A-Za-z]*$/, 'Expected only letters');

const errorSummarySchema = z.strictObject({
  loggedAt: timestampSchema,
  operation: identifierSchema,
  errorType: identifierSchema,
  httpStatus: z.int().min(100).max(999).nullable(),
});
export type ErrorSummary = z.infer<typeof errorSummarySchema>;

const diagnosticsSchema = z.strictObject({
  appVersion: labelSchema,
  deviceModel: labelSchema,
  systemVersion: labelSchema,
  recentErrors: createBoundedArraySchema(errorSummarySchema, {
    maxLength: FEEDBACK_LIMITS.errorCount,
  }),
});
export type Diagnostics = z.infer<typeof diagnosticsSchema>;

/** `POST /feedback`. Repeating an `id` changes nothing. */
export const feedbackSchema = z.object({
  id: z.uuid(),
  topic: z.enum(FEEDBACK_TOPICS),
  message: textSchema.min(1).max(FEEDBACK_LIMITS.messageLength),
  diagnostics: diagnosticsSchema.nullable(),
});
export type Feedback = z.infer<typeof feedbackSchema>;
