import {
  convertToUnit,
  getBoundaryAreaM2,
  getDisplayMeasure,
  roundToDigits,
  type Hunt,
  type Site,
  type UnitSystem,
} from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import { createMeasureFormatters, formatNumber, joinCaption } from '../measureFormatters';
import type { PermissionEntry } from '../permissions/permissionList';
import { describePermissionState, formatCalendarDate } from '../permissions/permissionTexts';
import { formatLocalTime } from '../timeFormatters';

interface CoverageTexts {
  /** "About 56% searched" */
  summary: string;
  /** "2.7 of 6.2 ha to go". It and `fraction` are null without a boundary. */
  remainder: string | null;
  fraction: number | null;
}

export function formatFindRate(findsPerHour: number | null): string {
  if (findsPerHour === null) return i18n.t('hunts.figures.unavailable');
  return formatNumber(roundToDigits(findsPerHour, 1));
}

/** "Sat 2 Jan", or "27 Dec 2026" in another year than that of `nowMs`. */
export function formatVisitDate({ startedAt, utcOffsetMinutes }: Hunt, nowMs: number): string {
  const isCurrentYear = new Date(startedAt).getFullYear() === new Date(nowMs).getFullYear();
  return formatLocalTime(startedAt, utcOffsetMinutes, isCurrentYear ? 'day' : 'date');
}

/** "Manor Farm · agreed in person", or "Mill Farm · Ended 7 Jan 2027" */
export function describeSitePermission(entry: PermissionEntry): string {
  const { ownerName, agreementType } = entry.permission;
  return joinCaption([
    ownerName,
    entry.state === 'granted' && agreementType
      ? i18n.t(`sites.permission.agreementTypes.${agreementType}`)
      : describePermissionState(entry),
  ]);
}

/** Two significant digits, since GPS supports no more. */
function roundEstimate(value: number): number {
  return Number(value.toPrecision(2));
}

function formatSummary(
  searchedM2: number,
  fraction: number | null,
  unitSystem: UnitSystem,
): string {
  if (fraction === null) {
    const { value, unit } = getDisplayMeasure('area', searchedM2, unitSystem);
    return i18n.t('sites.coverage.area', {
      value: formatNumber(roundEstimate(value)),
      unit: i18n.t(`units.symbols.${unit}`),
    });
  }
  if (fraction < 0.01) return i18n.t('sites.coverage.smallShare');
  return i18n.t('sites.coverage.share', { percent: Math.round(100 * fraction) });
}

function formatRemainder(searchedM2: number, totalM2: number, unitSystem: UnitSystem): string {
  const total = createMeasureFormatters(unitSystem).formatArea(totalM2).text;
  if (searchedM2 === 0) return i18n.t('sites.coverage.allRemaining', { total });
  const { value, unit } = getDisplayMeasure('area', totalM2, unitSystem);
  const estimate = roundEstimate(convertToUnit(Math.max(totalM2 - searchedM2, 0), unit));
  return i18n.t('sites.coverage.remaining', {
    remaining: formatNumber(Math.min(estimate, value)),
    total,
  });
}

export function describeCoverage(
  { boundary, coverageStartDate }: Site,
  searchedM2: number,
  unitSystem: UnitSystem,
): CoverageTexts {
  const totalM2 = boundary && getBoundaryAreaM2(boundary);
  const fraction = totalM2 ? Math.min(searchedM2 / totalM2, 1) : null;
  const date = coverageStartDate && formatCalendarDate(coverageStartDate);
  const summary =
    searchedM2 > 0
      ? formatSummary(searchedM2, fraction, unitSystem)
      : i18n.t(`sites.coverage.${date ? 'noneSince' : 'none'}`);
  return {
    summary: date ? i18n.t('sites.coverage.since', { summary, date }) : summary,
    remainder: totalM2 ? formatRemainder(searchedM2, totalM2, unitSystem) : null,
    fraction,
  };
}
