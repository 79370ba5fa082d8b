import { RECORD_LIMITS } from '@furrow/core';
import { z } from 'zod';

import { createTextSchema } from './textSchema';

export const huntFormSchema = z.object({
  siteName: createTextSchema(RECORD_LIMITS.nameLength),
  detectorDescription: createTextSchema(RECORD_LIMITS.nameLength),
  notes: createTextSchema(RECORD_LIMITS.notesLength),
});
export type HuntFormValues = z.infer<typeof huntFormSchema>;

export const flagFormSchema = z.object({ note: createTextSchema(RECORD_LIMITS.notesLength) });
export type FlagFormValues = z.infer<typeof flagFormSchema>;
