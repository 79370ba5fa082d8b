import {
  estimateMaxAgeYears,
  matchComplianceRule,
  type ComplianceRegion,
  type ComplianceRule,
  type Find,
} from '@furrow/core';

/** The `region` preference of a user who detects where the server has no rules. */
export const OTHER_REGION_ID = 'other';

export type CheckedFields = Pick<Find, 'category' | 'estAge' | 'needsCompletion'>;

interface ComplianceInputs {
  hasPro: boolean;
  regionId: string | null;
  /** Null until this phone has downloaded the rules. */
  regions: readonly ComplianceRegion[] | null;
  currentYear: number;
}

type SkipReason = 'exempt' | 'locked' | 'regionRequired' | 'regionUnsupported' | 'rulesMissing';

export type ComplianceResult =
  | { status: 'none'; reason: SkipReason }
  | { status: 'not_reportable'; regionName: string }
  | {
      status: 'possibly_reportable';
      regionName: string;
      rule: ComplianceRule;
      isAgeUnknown: boolean;
    };

export function getComplianceResult(
  find: CheckedFields,
  { hasPro, regionId, regions, currentYear }: ComplianceInputs,
): ComplianceResult {
  if (find.category === 'trash' || find.needsCompletion)
    return { status: 'none', reason: 'exempt' };
  if (!hasPro) return { status: 'none', reason: 'locked' };
  if (regionId === null) return { status: 'none', reason: 'regionRequired' };
  if (regions === null && regionId !== OTHER_REGION_ID)
    return { status: 'none', reason: 'rulesMissing' };

  const region = regions?.find(({ id }) => id === regionId);
  if (!region) return { status: 'none', reason: 'regionUnsupported' };

  const rule = matchComplianceRule(find, region.rules, currentYear);
  if (!rule) return { status: 'not_reportable', regionName: region.name };

  const isAgeUnknown = estimateMaxAgeYears(find.estAge ?? '', currentYear) === null;
  return { status: 'possibly_reportable', regionName: region.name, rule, isAgeUnknown };
}
