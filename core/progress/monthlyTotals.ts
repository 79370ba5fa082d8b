import { getDurationSeconds } from '../hunts';
import type { Hunt } from '../records';
import { isFinishedHunt } from './countedHunts';
import { formatLocalMonth, getStartTime, type LocalTime } from './localCalendar';

const MONTH_COUNT = 12;

export interface MonthlyTotal {
  /** `YYYY-MM` */
  month: string;
  huntCount: number;
  durationSeconds: number;
}

/** The twelve months up to `now`, oldest first. A hunt belongs to the month in which it started. */
export function computeMonthlyTotals(hunts: readonly Hunt[], now: LocalTime): MonthlyTotal[] {
  const totals = Array.from({ length: MONTH_COUNT }, (_, index) => ({
    month: formatLocalMonth(now, index + 1 - MONTH_COUNT),
    huntCount: 0,
    durationSeconds: 0,
  }));
  for (const hunt of hunts.filter(isFinishedHunt)) {
    const huntMonth = formatLocalMonth(getStartTime(hunt));
    const total = totals.find(({ month }) => month === huntMonth);
    if (!total) continue;
    total.huntCount += 1;
    total.durationSeconds += getDurationSeconds(hunt);
  }
  return totals;
}
