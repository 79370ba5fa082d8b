import {
  getReportDeadlineMs,
  getTreasureReason,
  isTrash,
  matchComplianceRule,
  MS_PER_MINUTE,
  TREASURE_ACT,
  type ComplianceRegion,
  type ComplianceRule,
  type Find,
  type ReportPeriod,
  type ReportStatus,
  type TreasureReason,
} from '@furrow/core';

/** The `region` of a user or a find where the server has no rules. */
export const OTHER_REGION_ID = 'other';

export type CheckedFind = Omit<Find, 'updatedAt'>;

export interface ComplianceInputs {
  hasPro: boolean;
  /** Applies to a find whose own `region` is null. */
  defaultRegionId: string | null;
  /** Null until this phone has downloaded the rules. */
  regions: readonly ComplianceRegion[] | null;
  getCompanions: (find: CheckedFind) => readonly Find[];
}

export type SkipReason =
  'exempt' | 'locked' | 'regionRequired' | 'regionUnsupported' | 'rulesMissing';

export type CheckedResult =
  | { status: 'not_reportable'; region: ComplianceRegion }
  | { status: 'possibly_reportable'; region: ComplianceRegion; rule: ComplianceRule };

export type ComplianceResult = CheckedResult | { status: 'none'; reason: SkipReason };

/** The tracking of a find that probably has to be reported, or that the user has marked. */
export interface FindReport {
  status: ReportStatus;
  treasureReason: TreasureReason | null;
  period: ReportPeriod | null;
  /** Null without a `period`, and for an imported find, which may have been reported long ago. */
  deadlineMs: number | null;
}

function resolveRegion(
  find: CheckedFind,
  { hasPro, defaultRegionId, regions }: ComplianceInputs,
): ComplianceRegion | SkipReason {
  const regionId = find.region ?? defaultRegionId;
  if (isTrash(find) || find.needsCompletion) return 'exempt';
  if (!hasPro) return 'locked';
  if (regionId === null) return 'regionRequired';
  if (regions === null && regionId !== OTHER_REGION_ID) return 'rulesMissing';
  return regions?.find(({ id }) => id === regionId) ?? 'regionUnsupported';
}

/** The law counts an age on the day of the find. */
function getFoundYear({ createdAt, utcOffsetMinutes }: CheckedFind): number {
  return new Date(Date.parse(createdAt) + utcOffsetMinutes * MS_PER_MINUTE).getUTCFullYear();
}

/** Null outside the extent of the Treasure Act. */
export function checkTreasure(find: CheckedFind, inputs: ComplianceInputs): TreasureReason | null {
  const region = resolveRegion(find, inputs);
  if (typeof region === 'string' || !TREASURE_ACT.regionIds.includes(region.id)) return null;
  return getTreasureReason(find, inputs.getCompanions(find), getFoundYear(find));
}

export function getComplianceResult(find: CheckedFind, inputs: ComplianceInputs): ComplianceResult {
  const region = resolveRegion(find, inputs);
  if (typeof region === 'string') return { status: 'none', reason: region };

  // An object that was found with treasure is reportable at any age.
  const estAge = checkTreasure(find, inputs) ? null : find.estAge;
  const rule = matchComplianceRule({ ...find, estAge }, region.rules, getFoundYear(find));
  return rule
    ? { status: 'possibly_reportable', region, rule }
    : { status: 'not_reportable', region };
}

/** `to_report` is stored only when the user chooses it, so that correcting a find can end it. */
export function getFindReport(find: CheckedFind, inputs: ComplianceInputs): FindReport | null {
  const region = resolveRegion(find, inputs);
  if (typeof region === 'string' || (find.importId && !find.reportStatus)) return null;

  const treasureReason = checkTreasure(find, inputs);
  const timedRules = region.rules.filter(({ reportPeriod }) => reportPeriod);
  const timedRule = matchComplianceRule(find, timedRules, getFoundYear(find));
  if (!treasureReason && !timedRule && !find.reportStatus) return null;

  const actPeriod = TREASURE_ACT.regionIds.includes(region.id) ? TREASURE_ACT.reportPeriod : null;
  const period = timedRule?.reportPeriod ?? actPeriod;
  return {
    status: find.reportStatus ?? 'to_report',
    treasureReason,
    period,
    deadlineMs: period && !find.importId ? getReportDeadlineMs(find, period) : null,
  };
}
