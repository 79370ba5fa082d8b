import { z } from 'zod';

import { FIND_CATEGORIES } from '../records';

const reportPeriodSchema = z.object({ count: z.int().positive(), unit: z.enum(['hour', 'day']) });
export type ReportPeriod = z.infer<typeof reportPeriodSchema>;

/** A rule with neither `minAgeYears` nor `cutoffYear` applies at any age. */
const complianceRuleSchema = z.object({
  category: z.enum(FIND_CATEGORIES),
  minAgeYears: z.int().nullable(),
  /** The rule applies to finds made before this year. */
  cutoffYear: z.int().nullable(),
  /** The time within which a matching find must be reported. Format 1 cached rules without it. */
  reportPeriod: reportPeriodSchema.nullable().default(null),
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
  /** The legal limit on digging. Format 1 cached regions without it. */
  maxDepthCm: z.int().nullable().default(null),
  /** In order of priority. */
  rules: z.array(complianceRuleSchema),
});
export type ComplianceRegion = z.infer<typeof complianceRegionSchema>;

/** `GET /compliance/rules` */
export const complianceResponseSchema = z.object({ regions: z.array(complianceRegionSchema) });
export type ComplianceResponse = z.infer<typeof complianceResponseSchema>;
