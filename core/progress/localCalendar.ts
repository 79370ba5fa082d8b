import { MS_PER_MINUTE, MS_PER_WEEK } from '../time';

const FIRST_MONDAY_MS = Date.UTC(1970, 0, 5);

/** An instant, with the UTC offset of the location where it occurred. */
export interface LocalTime {
  epochMs: number;
  utcOffsetMinutes: number;
}

/** Wall-clock time has no daylight-saving steps, so all of its weeks have the same length. */
function getWallClockMs({ epochMs, utcOffsetMinutes }: LocalTime): number {
  return epochMs + utcOffsetMinutes * MS_PER_MINUTE;
}

export function getStartTime(hunt: { startedAt: string; utcOffsetMinutes: number }): LocalTime {
  return { epochMs: Date.parse(hunt.startedAt), utcOffsetMinutes: hunt.utcOffsetMinutes };
}

/** Weeks run from Monday to Sunday. The index does not restart with the year. */
export function getLocalWeekIndex(time: LocalTime): number {
  return Math.floor((getWallClockMs(time) - FIRST_MONDAY_MS) / MS_PER_WEEK);
}

/** `YYYY-MM` of the month that is `monthOffset` months after that of `time`. */
export function formatLocalMonth(time: LocalTime, monthOffset = 0): string {
  const date = new Date(getWallClockMs(time));
  const monthStartMs = Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset);
  return new Date(monthStartMs).toISOString().slice(0, 'YYYY-MM'.length);
}

export function formatLocalDate(time: LocalTime): string {
  return new Date(getWallClockMs(time)).toISOString().slice(0, 'YYYY-MM-DD'.length);
}
