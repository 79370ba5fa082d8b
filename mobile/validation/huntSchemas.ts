import { RECORD_LIMITS } from '@furrow/core';
import { z } from 'zod';

import { i18n } from '../i18n/i18n';
import { formatNumber } from '../utils/measureFormatters';

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, {
      error: () => i18n.t('hunts.form.tooLong', { maxLength: formatNumber(maxLength) }),
    });
}

export const huntFormSchema = z.object({
  siteName: createTextSchema(RECORD_LIMITS.nameLength),
  notes: createTextSchema(RECORD_LIMITS.notesLength),
});
export type HuntFormValues = z.infer<typeof huntFormSchema>;

export const flagFormSchema = z.object({ note: createTextSchema(RECORD_LIMITS.notesLength) });
export type FlagFormValues = z.infer<typeof flagFormSchema>;
