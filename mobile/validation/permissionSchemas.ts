import {
  getRequestProblems,
  permissionPayloadSchema,
  RECORD_LIMITS,
  type RequestProblem,
} from '@furrow/core';
import { z } from 'zod';

import type { Clock } from '../adapters/clock/clock';
import { i18n } from '../i18n/i18n';
import {
  buildPermissionTerms,
  type PermissionInput,
} from '../services/permissions/permissionService';
import { parseShareTarget } from '../services/permissions/sharing/recipients';
import { createTextSchema } from './textSchema';

const { boundary, validFrom, validTo } = permissionPayloadSchema.shape;

const fieldsSchema = z.object({
  /** The button that submits the form. A draft may be incomplete. */
  intent: z.enum(['send', 'saveDraft']),
  siteName: createTextSchema(RECORD_LIMITS.nameLength),
  ownerName: createTextSchema(RECORD_LIMITS.nameLength),
  ownerContact: createTextSchema(RECORD_LIMITS.contactLength),
  requesterName: createTextSchema(RECORD_LIMITS.nameLength),
  conditions: createTextSchema(RECORD_LIMITS.notesLength),
  boundary,
  validFrom,
  validTo,
});
export type PermissionFormValues = z.infer<typeof fieldsSchema>;

interface FieldError {
  field: keyof PermissionInput;
  message: string;
}

function toFieldError({ field, code }: RequestProblem): FieldError {
  if (code === 'missing') return { field, message: i18n.t(`permissions.missing.${field}`) };
  return { field, message: i18n.t(`permissions.problems.${code}`) };
}

/** Validates `input` for the `send` intent. */
export function getSendErrors(input: PermissionInput, nowMs: number): FieldError[] {
  const errors = getRequestProblems(buildPermissionTerms(input), nowMs).map(toFieldError);
  if (parseShareTarget(input.ownerContact)) return errors;
  return [
    ...errors,
    { field: 'ownerContact', message: i18n.t('permissions.sharing.contact.invalid') },
  ];
}

export function createPermissionFormSchema(clock: Clock): typeof fieldsSchema {
  return fieldsSchema.superRefine((values, context) => {
    if (values.intent === 'saveDraft') return;
    for (const { field, message } of getSendErrors(values, clock.getNowMs())) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}
