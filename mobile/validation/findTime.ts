import { padToTwoDigits, MS_PER_HOUR, MS_PER_MINUTE } from '@furrow/core';

export const MERIDIEMS = ['am', 'pm'] as const;

export type Meridiem = (typeof MERIDIEMS)[number];

const TIME_PATTERN = /^(\d\d?)(?:[:.,h ]?([0-5]\d))? ?(?:([ap])\.?m\.?)?$/;

/**
 * Parses "14:05", "1405", "14.05" or "2:05 pm" to milliseconds since midnight. Null if invalid.
 * `defaultMeridiem` applies to an hour from 1 to 12 that `text` gives without a suffix.
 */
export function parseTimeOfDay(
  text: string,
  defaultMeridiem: Meridiem | null = null,
): number | null {
  const [, hourText, minuteText = 0, suffix] = TIME_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  const typedHour = Number(hourText);
  if (!hourText || typedHour > (suffix ? 12 : 23)) return null;

  const isAmbiguous = typedHour >= 1 && typedHour <= 12;
  const meridiem = suffix ? `${suffix}m` : isAmbiguous && defaultMeridiem;
  const afternoonHours = meridiem === 'pm' ? 12 : 0;
  const hour = meridiem ? (typedHour % 12) + afternoonHours : typedHour;
  return hour * MS_PER_HOUR + Number(minuteText) * MS_PER_MINUTE;
}

/** The arguments of `parseTimeOfDay` for the UTC time of day of `time`. */
export function formatTimeInput(
  time: Date,
  is24HourClock: boolean,
): { timeText: string; meridiem: Meridiem | null } {
  const hour = time.getUTCHours();
  const minuteText = padToTwoDigits(time.getUTCMinutes());
  if (is24HourClock) return { timeText: `${padToTwoDigits(hour)}:${minuteText}`, meridiem: null };
  return { timeText: `${hour % 12 || 12}:${minuteText}`, meridiem: hour < 12 ? 'am' : 'pm' };
}
