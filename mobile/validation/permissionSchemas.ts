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
  intent: z.enum(['send', 'save']),
  /** Null for a request. */
  agreementType: z.enum(['verbal', 'paper']).nullable(),
  photoKeys: z.array(z.string()),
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

function getContactErrors({ ownerContact }: PermissionInput): FieldError[] {
  if (parseShareTarget(ownerContact)) return [];
  return [{ field: 'ownerContact', message: i18n.t('permissions.sharing.contact.invalid') }];
}

/** Validates `input` for the `send` intent. */
export function getSendErrors(input: PermissionInput, nowMs: number): FieldError[] {
  const problems = getRequestProblems(buildPermissionTerms(input), nowMs);
  return [...problems.map(toFieldError), ...getContactErrors(input)];
}

/** An agreement needs no boundary or `requesterName`, and may have ended. */
function appliesToAgreement({ field, code }: RequestProblem): boolean {
  if (code === 'missing') return field !== 'boundary' && field !== 'requesterName';
  return code !== 'inPast';
}

function getFormErrors(values: PermissionFormValues, nowMs: number): FieldError[] {
  if (!values.agreementType) return values.intent === 'send' ? getSendErrors(values, nowMs) : [];
  const problems = getRequestProblems(buildPermissionTerms(values), nowMs);
  return [...problems.filter(appliesToAgreement).map(toFieldError), ...getContactErrors(values)];
}

export function createPermissionFormSchema(clock: Clock): typeof fieldsSchema {
  return fieldsSchema.superRefine((values, context) => {
    for (const { field, message } of getFormErrors(values, clock.getNowMs())) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}
