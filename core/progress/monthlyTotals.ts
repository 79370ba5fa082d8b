import type { Hunt } from '../records';
import { formatLocalMonth, getStartTime, type LocalTime } from './localCalendar';
import { getRecordedSeconds, isFinishedHunt } from './progressTotals';

const MONTH_COUNT = 12;

export interface MonthlyTotal {
  /** `YYYY-MM` */
  month: string;
  huntCount: number;
  recordedSeconds: number;
}

/** The twelve months up to `now`, oldest first. A hunt belongs to the month in which it started. */
export function computeMonthlyTotals(hunts: readonly Hunt[], now: LocalTime): MonthlyTotal[] {
  const totals = Array.from({ length: MONTH_COUNT }, (_, index) => ({
    month: formatLocalMonth(now, index + 1 - MONTH_COUNT),
    huntCount: 0,
    recordedSeconds: 0,
  }));
  for (const hunt of hunts.filter(isFinishedHunt)) {
    const huntMonth = formatLocalMonth(getStartTime(hunt));
    const total = totals.find(({ month }) => month === huntMonth);
    if (!total) continue;
    total.huntCount += 1;
    total.recordedSeconds += getRecordedSeconds(hunt);
  }
  return totals;
}
