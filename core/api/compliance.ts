import { z } from 'zod';

import { FIND_CATEGORIES } from '../records';

/** A rule with neither `minAgeYears` nor `cutoffYear` applies at any age. */
const complianceRuleSchema = z.object({
  category: z.enum(FIND_CATEGORIES),
  minAgeYears: z.int().nullable(),
  /** The rule applies to finds made before this year. */
  cutoffYear: z.int().nullable(),
  message: z.string(),
  sourceName: z.string(),
  sourceUrl: z.string().regex(/^https?:\/\//),
});
export type ComplianceRule = z.infer<typeof complianceRuleSchema>;

const complianceRegionSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Null unless searching or digging itself requires an official permit. */
  permitNotice: z.string().nullable(),
  /** In order of priority. */
  rules: z.array(complianceRuleSchema),
});
export type ComplianceRegion = z.infer<typeof complianceRegionSchema>;

/** `GET /compliance/rules` */
export const complianceResponseSchema = z.object({ regions: z.array(complianceRegionSchema) });
export type ComplianceResponse = z.infer<typeof complianceResponseSchema>;
