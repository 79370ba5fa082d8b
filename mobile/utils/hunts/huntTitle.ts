import { MS_PER_MINUTE, type Hunt } from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import { formatLocalTime } from '../timeFormatters';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

/** `siteName` or, without one, the local time of day of `startedAt`. */
export function getHuntTitle({ siteName, startedAt, utcOffsetMinutes }: Hunt): string {
  if (siteName) return siteName;
  const startHour = new Date(
    Date.parse(startedAt) + utcOffsetMinutes * MS_PER_MINUTE,
  ).getUTCHours();
  if (startHour < AFTERNOON_START_HOUR) return i18n.t('hunts.unnamed.morning');
  if (startHour < EVENING_START_HOUR) return i18n.t('hunts.unnamed.afternoon');
  return i18n.t('hunts.unnamed.evening');
}

/** "Sat 2 Jan 2027 · 09:40 – 13:04", at the hunt's `utcOffsetMinutes`. */
export function formatHuntTimes({ startedAt, endedAt, utcOffsetMinutes }: Hunt): string {
  const start = formatLocalTime(startedAt, utcOffsetMinutes, 'dateTime');
  if (!endedAt) return start;

  const isSameDay =
    formatLocalTime(startedAt, utcOffsetMinutes, 'date') ===
    formatLocalTime(endedAt, utcOffsetMinutes, 'date');
  const end = formatLocalTime(endedAt, utcOffsetMinutes, isSameDay ? 'time' : 'dateTime');
  return i18n.t('hunts.detail.timeRange', { start, end });
}
