import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** The time where a record was created, in a `pattern` that is the same in every language. */
export function formatFieldTime(time: string, utcOffsetMinutes: number, pattern: string): string {
  return dayjs.utc(time).add(utcOffsetMinutes, 'minute').format(pattern);
}
