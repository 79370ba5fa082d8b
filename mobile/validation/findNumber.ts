import { z } from 'zod';

import { i18n } from '../i18n/i18n';

export function createNextNumberSchema(
  minNumber: number,
): z.ZodType<{ findNumber: number }, { findNumber: string }> {
  return z.object({
    findNumber: z
      .string()
      .trim()
      .regex(/^\d{1,6}$/, i18n.t('finds.nextNumber.notANumber'))
      .transform(Number)
      .pipe(z.number().min(minNumber, i18n.t('finds.nextNumber.tooLow', { minNumber }))),
  });
}
