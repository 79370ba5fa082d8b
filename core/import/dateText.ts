import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from '../time';
import type { SourceTime } from './sourceItems';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ParsedDate extends SourceTime {
  /** True when the text has no day, so that `localMs` is the first of its month or year. */
  isPartial: boolean;
}

const MAX_TEXT_LENGTH = 80;
/** A device without a clock writes 1901, 1970, 1980 or the last day of 1989. */
const MIN_DEVICE_TIME_MS = Date.UTC(1995, 0);
/** Earlier years date the object, not the day that it was found. */
const MIN_YEAR = 1960;
/** Excel, LibreOffice and Google Sheets store a date as the days since this one. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY_PATTERN = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\b(of|the|at)\b/g;
const TIME_PATTERN =
  /(?:^|[t ])(\d{1,2}):(\d\d)(?::(\d\d(?:[.,]\d+)?))? ?(?:([ap])\.?m\.?)? ?(z|utc|gmt)? ?(?:([+-])(\d\d?):?(\d\d)?)?$/;

export function toEpochMs(localMs: number, utcOffsetMinutes: number): number {
  return localMs - utcOffsetMinutes * MS_PER_MINUTE;
}

/** For a time that a device wrote. */
export function isPlausibleTime(timeMs: number, nowMs: number): boolean {
  return timeMs >= MIN_DEVICE_TIME_MS && timeMs <= nowMs + MS_PER_DAY;
}

function buildDateMs(yearText = '', month: number, day: number): number | null {
  if (!/^(\d\d){1,2}$/.test(yearText)) return null;
  const century = Number(yearText) < MIN_YEAR % 100 ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? century : 0);
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && year >= MIN_YEAR ? date.getTime() : null;
}

/** From 1 to 12, or 0 for any other `word`. */
function parseMonthName(word: string): number {
  return word.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1;
}

function parseFullDateMs(parts: string[], order: DateOrder | null): number | null {
  const [first = '', second = '', third = ''] = parts;
  const namedMonth = parseMonthName(second);
  if (/^\d{4}$/.test(first)) return buildDateMs(first, namedMonth || Number(second), Number(third));
  if (namedMonth) return buildDateMs(third, namedMonth, Number(first));
  if (parseMonthName(first)) return buildDateMs(third, parseMonthName(first), Number(second));

  const dayFirstMs = buildDateMs(third, Number(second), Number(first));
  const monthFirstMs = buildDateMs(third, Number(first), Number(second));
  if (order) return order === 'dayFirst' ? dayFirstMs : monthFirstMs;
  const isAmbiguous = dayFirstMs !== null && monthFirstMs !== null && dayFirstMs !== monthFirstMs;
  return isAmbiguous ? null : (dayFirstMs ?? monthFirstMs);
}

function parsePartialDateMs(parts: string[]): number | null {
  const yearIndex = parts.findIndex((part) => /^\d{4}$/.test(part));
  const month = parts[1 - yearIndex] ?? '1';
  return buildDateMs(parts[yearIndex], parseMonthName(month) || Number(month), 1);
}

function addTimeOfDay(date: ParsedDate, timeMatch: RegExpExecArray): ParsedDate | null {
  const [, hourText, minutes, seconds = '0', meridiem, utcName, sign, ...offset] = timeMatch;
  const hours = meridiem ? (Number(hourText) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hourText);
  const offsetMinutes = Number(offset[0] ?? 0) * 60 + Number(offset[1] ?? 0);
  if (hours > 23 || Number(minutes) > 59 || offsetMinutes > 14 * 60) return null;

  const secondCount = (hours * 60 + Number(minutes)) * 60 + Number(seconds.replace(',', '.'));
  const utcOffsetMinutes = sign === '-' ? 0 - offsetMinutes : offsetMinutes;
  return {
    ...date,
    localMs: date.localMs + Math.round(secondCount * MS_PER_SECOND),
    hasTimeOfDay: true,
    utcOffsetMinutes: utcName || sign ? utcOffsetMinutes : null,
  };
}

/** Parses a date with an optional time. Without an `order`, 03/04/2019 gives null. */
export function parseDateText(text: string, order: DateOrder | null): ParsedDate | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const lowerText = text.toLowerCase().replace(/\s+/g, ' ').trim();
  if (/^[2-7]\d{4}([.,]\d+)?$/.test(lowerText)) {
    const dayCount = Number(lowerText.replace(',', '.'));
    const localMs = SERIAL_EPOCH_MS + Math.round(dayCount * MS_PER_DAY);
    return { localMs, hasTimeOfDay: dayCount % 1 > 0, utcOffsetMinutes: null, isPartial: false };
  }

  const timeMatch = TIME_PATTERN.exec(lowerText);
  const parts = lowerText
    .slice(0, timeMatch?.index)
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(WEEKDAY_PATTERN, ' ')
    .match(/\d+|[a-z]+/g);
  if (!parts || parts.length > 3) return null;
  const isPartial = parts.length < 3;
  const localMs = isPartial ? parsePartialDateMs(parts) : parseFullDateMs(parts, order);
  if (localMs === null) return null;
  const date = { localMs, hasTimeOfDay: false, utcOffsetMinutes: null, isPartial };
  return timeMatch ? addTimeOfDay(date, timeMatch) : date;
}
