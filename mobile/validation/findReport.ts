import { RECORD_LIMITS, REPORT_STATUSES } from '@furrow/core';
import { z } from 'zod';

import { createTextSchema } from './textSchema';

export const findReportSchema = z.object({
  reportStatus: z.enum(REPORT_STATUSES),
  reportReference: createTextSchema(RECORD_LIMITS.nameLength).transform((text) => text || null),
});
