import { API_LIMITS, emailSchema } from '@furrow/core';
import { z } from 'zod';

import { i18n } from '../i18n/i18n';

const maxLength = API_LIMITS.emailLength;

export const signInFormSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('account.auth.email.missing') })
    .max(maxLength, { error: () => i18n.t('account.auth.email.tooLong', { maxLength }) })
    .refine((email) => emailSchema.safeParse(email).success, {
      error: () => i18n.t('account.auth.email.invalid'),
    })
    .pipe(emailSchema),
});
export type SignInFormValues = z.infer<typeof signInFormSchema>;
