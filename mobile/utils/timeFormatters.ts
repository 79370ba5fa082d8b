import { padToTwoDigits, SECONDS_PER_HOUR } from '@furrow/core';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { units } from '../i18n/en/units';
import { i18n } from '../i18n/i18n';

dayjs.extend(utc);

type DateFormat = keyof typeof units.dateFormats;
type ClockFormat = keyof typeof units.clockFormats;

let clockFormat: ClockFormat = 'hour24';

/** Applies to every later `formatLocalTime` call, as the language of `i18n` does. */
export function setClockFormat(format: ClockFormat): void {
  clockFormat = format;
}

/** Formats `time` as clocks showed it at `utcOffsetMinutes`, whatever the phone's zone is now. */
export function formatLocalTime(
  time: string | number,
  utcOffsetMinutes: number,
  format: DateFormat,
): string {
  return dayjs
    .utc(time)
    .add(utcOffsetMinutes, 'minute')
    .format(i18n.t(`units.dateFormats.${format}`, { clock: units.clockFormats[clockFormat] }));
}

function splitSeconds(totalSeconds: number): { hours: number; minutes: number; seconds: number } {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  return {
    hours: Math.floor(wholeSeconds / SECONDS_PER_HOUR),
    minutes: Math.floor(wholeSeconds / 60) % 60,
    seconds: wholeSeconds % 60,
  };
}

/** "3h 24m", "37 min" or "50 s". Minutes alone are not "37m", which reads as meters. */
export function formatDuration(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  if (hours > 0)
    return i18n.t('units.hoursAndMinutes', { hours, minutes: padToTwoDigits(minutes) });
  if (minutes > 0) return i18n.t('units.minutes', { minutes });
  return i18n.t('units.seconds', { seconds });
}
