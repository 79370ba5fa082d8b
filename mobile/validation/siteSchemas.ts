import { RECORD_LIMITS } from '@furrow/core';
import { z } from 'zod';

import { i18n } from '../i18n/i18n';
import { createTextSchema } from './textSchema';

export interface SiteFormValues {
  name: string;
  notes: string;
}

export function createSiteFormSchema(
  isNameAvailable: (name: string) => boolean,
): z.ZodType<SiteFormValues, SiteFormValues> {
  return z.object({
    name: createTextSchema(RECORD_LIMITS.nameLength)
      .min(1, { error: () => i18n.t('sites.form.nameRequired') })
      .refine(isNameAvailable, { error: () => i18n.t('sites.form.nameInUse') }),
    notes: createTextSchema(RECORD_LIMITS.notesLength),
  });
}
