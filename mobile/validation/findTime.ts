import { MS_PER_HOUR, MS_PER_MINUTE } from '@furrow/core';

const TIME_PATTERN = /^(\d\d?)(?:[:.,h ]?([0-5]\d))? ?(?:([ap])\.?m\.?)?$/;

/** Parses "14:05", "1405", "14.05" or "2:05 pm" to milliseconds since midnight. Null if invalid. */
export function parseTimeOfDay(text: string): number | null {
  const [, hourText, minuteText = 0, meridiem] = TIME_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  const typedHour = Number(hourText);
  if (!hourText || typedHour > (meridiem ? 12 : 23)) return null;

  const afternoonHours = meridiem === 'p' ? 12 : 0;
  const hour = meridiem ? (typedHour % 12) + afternoonHours : typedHour;
  return hour * MS_PER_HOUR + Number(minuteText) * MS_PER_MINUTE;
}
