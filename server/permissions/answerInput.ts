import { permissionAnswerSchema, RECORD_LIMITS } from '@furrow/core';
import { z } from 'zod';

/** Accepts every body, so that the form can be shown again with what was typed. */
const formValuesSchema = z.object({
  answer: z.string().catch(''),
  signatureName: z.string().catch(''),
});

/** The landowner reads these messages. */
const signedAnswerSchema = z.object({
  answer: z.enum(permissionAnswerSchema.options, 'Choose Approve or Decline.'),
  signatureName: z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .regex(/\p{Letter}/u, 'Type your name to sign.')
    .max(RECORD_LIMITS.nameLength, `Use ${RECORD_LIMITS.nameLength} characters or fewer.`)
    .regex(/^\P{Control}*$/u, 'This name has a hidden character. Type it instead of pasting it.'),
});
export type SignedAnswer = z.infer<typeof signedAnswerSchema>;

export interface AnswerForm {
  values: z.infer<typeof formValuesSchema>;
  errors: Partial<Record<keyof SignedAnswer, string[]>>;
}

export const EMPTY_ANSWER_FORM: AnswerForm = { values: formValuesSchema.parse({}), errors: {} };

/** `signedAnswer` is undefined when `form` has errors. */
export function parseAnswerForm(body: unknown): { form: AnswerForm; signedAnswer?: SignedAnswer } {
  const values = formValuesSchema.parse(body ?? {});
  const { data, error } = signedAnswerSchema.safeParse(values);
  const errors = error ? z.flattenError(error).fieldErrors : {};
  return { form: { values, errors }, signedAnswer: data };
}
