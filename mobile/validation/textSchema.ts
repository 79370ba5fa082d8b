import { z } from 'zod';

import { i18n } from '../i18n/i18n';
import { formatNumber } from '../utils/measureFormatters';

/** `maxLength` applies after trimming. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, {
      error: () => i18n.t('hunts.form.tooLong', { maxLength: formatNumber(maxLength) }),
    });
}
