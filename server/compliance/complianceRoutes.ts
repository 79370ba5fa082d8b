import type { ComplianceRegion, ComplianceResponse } from '@furrow/core';
import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import type { Guards } from '../http/guards';

/** The inner join omits a region without rules, in which no find could match. */
const REGIONS_QUERY = `
  SELECT id, name, permit_notice AS "permitNotice", max_depth_cm AS "maxDepthCm",
    json_agg(
      json_build_object(
        'category', category, 'minAgeYears', min_age_years, 'cutoffYear', cutoff_year,
        'reportPeriod', CASE WHEN report_period_count IS NOT NULL
          THEN json_build_object('count', report_period_count, 'unit', report_period_unit) END,
        'message', message, 'sourceName', source_name, 'sourceUrl', source_url
      ) ORDER BY priority, category <> 'coin', category
    ) AS rules
  FROM compliance_regions JOIN compliance_rules ON region = id
  GROUP BY id
  ORDER BY name`;

export function createComplianceRoutes({ pool }: Dependencies, guards: Guards): Router {
  const router = Router();

  // Not restricted to Pro: every user's region picker shows where searching needs a permit.
  router.get('/compliance/rules', guards.user, async (_request, response) => {
    const { rows } = await pool.query<ComplianceRegion>(REGIONS_QUERY);
    response.json({ regions: rows } satisfies ComplianceResponse);
  });

  return router;
}
