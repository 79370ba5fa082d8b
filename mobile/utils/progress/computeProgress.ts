import {
  computeAchievements,
  computeDetectorRates,
  computeMonthlyTotals,
  computeProgressTotals,
  countFindsByHunt,
  listCountedHunts,
  summarizeSites,
  type Achievement,
  type FindRate,
  type LocalTime,
  type MonthlyTotal,
  type Permission,
  type ProgressTotals,
  type SiteIndex,
  type SiteRecords,
} from '@furrow/core';

export interface NamedRate extends FindRate {
  name: string;
  siteId?: string;
}

export interface Progress {
  totals: ProgressTotals;
  monthlyTotals: MonthlyTotal[];
  achievements: Achievement[];
  siteRates: NamedRate[];
  detectorRates: NamedRate[];
}

export function computeProgress(
  records: SiteRecords & { permissions: readonly Permission[] },
  siteIndex: SiteIndex,
  now: LocalTime,
): Progress {
  const { finds, flags, permissions } = records;
  const hunts = listCountedHunts(records.hunts, [...finds, ...flags]);
  return {
    totals: computeProgressTotals(hunts, finds),
    monthlyTotals: computeMonthlyTotals(hunts, now),
    achievements: computeAchievements({ hunts, finds, permissions }, now),
    siteRates: summarizeSites(siteIndex, records).map(
      ({ site, durationSeconds, findsPerHour }) => ({
        name: site.name,
        siteId: site.id,
        durationSeconds,
        findsPerHour,
      }),
    ),
    detectorRates: computeDetectorRates(hunts, countFindsByHunt(finds)),
  };
}
