import type { ReportPeriod } from '../api/compliance';
import type { Find } from '../records';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../time';

/** The tests of the Act are code, so its extent and period are too. */
export const TREASURE_ACT = {
  regionIds: ['england-wales', 'northern-ireland'],
  reportPeriod: { count: 14, unit: 'day' } satisfies ReportPeriod,
};

/** Counts local calendar days from 1 January 1970. */
export function getLocalDayIndex(epochMs: number, utcOffsetMinutes: number): number {
  return Math.floor((epochMs + utcOffsetMinutes * MS_PER_MINUTE) / MS_PER_DAY);
}

export function getLocalDayStartMs(dayIndex: number, utcOffsetMinutes: number): number {
  return dayIndex * MS_PER_DAY - utcOffsetMinutes * MS_PER_MINUTE;
}

/** The last millisecond of the period. Day 1 of a period in days is the day after the find. */
export function getReportDeadlineMs(
  { createdAt, utcOffsetMinutes }: Pick<Find, 'createdAt' | 'utcOffsetMinutes'>,
  { count, unit }: ReportPeriod,
): number {
  const foundAtMs = Date.parse(createdAt);
  if (unit === 'hour') return foundAtMs + count * MS_PER_HOUR;
  const lastDayIndex = getLocalDayIndex(foundAtMs, utcOffsetMinutes) + count;
  return getLocalDayStartMs(lastDayIndex + 1, utcOffsetMinutes) - 1;
}
