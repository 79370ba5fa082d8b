import type { Position } from '../../records';
import { parseDateText, toEpochMs } from '../dateText';

const UTC_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?Z$/;
const HTML_ENTITIES = new Map(
  Object.entries({ nbsp: ' ', amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", '#39': "'" }),
);

export function getAttribute(attributes: Record<string, string>, name: string): string {
  return (
    attributes[name] ??
    Object.entries(attributes).find(([key]) => key.toLowerCase() === name)?.[1] ??
    ''
  );
}

/** NaN for a blank `text`, which `Number` would read as 0. */
export function parseNumber(text: string): number {
  return text.trim() === '' ? NaN : Number(text.replace(',', '.'));
}

/** Receivers write 0, 0 when they have no fix. */
export function parsePosition(latText = '', lonText = ''): Position | null {
  const lat = parseNumber(latText);
  const lon = parseNumber(lonText);
  const isValid = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return isValid ? { lat, lon } : null;
}

/** GPX defines a time without an offset as UTC. */
export function parsePointTimeMs(text: string): number | null {
  // Nearly every point has this form, which `Date.parse` reads many times faster.
  if (UTC_TIME_PATTERN.test(text)) return Date.parse(text) || null;
  const time = parseDateText(text, null);
  return time?.hasTimeOfDay ? toEpochMs(time.localMs, time.utcOffsetMinutes ?? 0) : null;
}

/** Google Earth and many apps write a description as HTML. */
export function convertHtmlToText(html: string): string {
  return html
    .replace(/<(br|\/p|\/div|\/tr|\/li|\/h\d)\b[^<>]*>/gi, '\n')
    .replace(/<\/t[dh]>/gi, ' ')
    .replace(/<\/?[a-z][^<>]*>/gi, '')
    .replace(/&(#?\w{2,4});/g, (entity, name: string) => HTML_ENTITIES.get(name) ?? entity)
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n');
}

/** Garmin devices repeat a comment as the description. */
export function joinNotes(notes: readonly string[]): string {
  return [...new Set(notes)].filter(Boolean).join('\n');
}
