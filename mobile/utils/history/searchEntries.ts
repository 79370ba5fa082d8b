import {
  formatFindNumber,
  getLocalDayIndex,
  MS_PER_DAY,
  type Find,
  type Flag,
  type Hunt,
  type Site,
} from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import { getHuntTitle } from '../hunts/huntTitle';
import { formatLocalTime } from '../timeFormatters';
import { buildSearchText } from './searchText';

/** A record in the form that search compares. */
export interface SearchEntry {
  /** Matched by word starts. */
  text: string;
  /** Matched whole, so that "20" does not match the year of every record. */
  numbers: (string | null)[];
  dayOfMonth: string | null;
}

type SearchedRecord = Find | Flag | Hunt | Site;

interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** Records are immutable, so a cached entry never needs invalidation. */
const entriesByRecord = new WeakMap<SearchedRecord, SearchEntry>();
/** Translating and formatting cost more than the rest of an entry, and many records share them. */
const entriesByDayIndex = new Map<number, SearchEntry>();
const textsByKind = new Map<string, string>();

function getOrCreate<Key, Value>(
  cache: Cache<Key, Value>,
  key: Key,
  createValue: () => Value,
): Value {
  const cachedValue = cache.get(key);
  if (cachedValue !== undefined) return cachedValue;
  const value = createValue();
  cache.set(key, value);
  return value;
}

function getDateEntry(timestamp: string, utcOffsetMinutes: number): SearchEntry {
  const dayIndex = getLocalDayIndex(Date.parse(timestamp), utcOffsetMinutes);
  return getOrCreate(entriesByDayIndex, dayIndex, () => {
    const date = new Date(dayIndex * MS_PER_DAY);
    return {
      text: buildSearchText([formatLocalTime(timestamp, utcOffsetMinutes, 'weekdayAndMonth')]),
      numbers: [String(date.getUTCFullYear())],
      dayOfMonth: String(date.getUTCDate()),
    };
  });
}

function getKindText({ category, material }: Find): string {
  return getOrCreate(textsByKind, `${category}:${material}`, () =>
    buildSearchText([
      i18n.t(`history.search.categoryWords.${category}`),
      material && i18n.t(`history.search.materialWords.${material}`),
    ]),
  );
}

function buildFindEntry(find: Find): SearchEntry {
  const { title, estAge, notes, detectorReading, reportReference } = find;
  const date = getDateEntry(find.createdAt, find.utcOffsetMinutes);
  const ownText = buildSearchText([title, estAge, notes, detectorReading, reportReference]);
  return {
    text: ownText + getKindText(find) + date.text,
    numbers: [...date.numbers, formatFindNumber(find), find.findNumber?.toString() ?? null],
    dayOfMonth: date.dayOfMonth,
  };
}

function buildEntry(record: SearchedRecord): SearchEntry {
  if ('category' in record) return buildFindEntry(record);
  if ('startedAt' in record) {
    const date = getDateEntry(record.startedAt, record.utcOffsetMinutes);
    const ownText = buildSearchText([
      getHuntTitle(record),
      record.notes,
      record.detectorDescription,
    ]);
    return { ...date, text: ownText + date.text };
  }
  const text = buildSearchText(['name' in record ? record.name : record.note]);
  return { text, numbers: [], dayOfMonth: null };
}

export function getSearchEntry(record: SearchedRecord): SearchEntry {
  return getOrCreate(entriesByRecord, record, () => buildEntry(record));
}
