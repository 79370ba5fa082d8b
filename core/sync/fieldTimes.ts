import { formatTimestamp, type RawRecord } from '../records';
import { getMergeUnit, groupFieldsByUnit } from './mergeUnits';

/** The entry of `fieldTimes` that holds the time of every merge unit without an entry. */
export const BASE_TIME_NAME = 'base';

/** The time of a value that no user entered, so that any edit outranks it. */
export const OLDEST_TIMESTAMP = formatTimestamp(0);

export function getPhotoKeys(
  { payload }: RawRecord,
  field: 'photoKeys' | 'removedPhotoKeys' = 'photoKeys',
): string[] {
  const photoKeys = payload?.[field];
  return Array.isArray(photoKeys) ? photoKeys : [];
}

export function getUnitTimeMs({ fieldTimes, updatedAt }: RawRecord, unit: string): number {
  return fieldTimes?.[unit] ?? fieldTimes?.[BASE_TIME_NAME] ?? Date.parse(updatedAt);
}

function listUnits({ entity, payload }: RawRecord): string[] {
  return Object.keys(payload ?? {}).map((field) => getMergeUnit(entity, field));
}

/**
 * Returns the base time, the time of each merge unit, and the time of each photo key. Merged photos
 * are sorted by descending time, so a photo's time defaults to its unit's time minus its index.
 */
export function expandFieldTimes(record: RawRecord): Map<string, number> {
  const units = [BASE_TIME_NAME, ...listUnits(record)];
  const times = new Map(units.map((unit) => [unit, getUnitTimeMs(record, unit)]));
  for (const [index, photoKey] of getPhotoKeys(record).entries()) {
    times.set(photoKey, record.fieldTimes?.[photoKey] ?? getUnitTimeMs(record, 'photos') - index);
  }
  return times;
}

/** The inverse of `expandFieldTimes`. It stores only the times that differ from their defaults. */
export function applyFieldTimes<R extends RawRecord>(
  record: R,
  times: ReadonlyMap<string, number>,
): R {
  const baseMs = times.get(BASE_TIME_NAME) ?? getUnitTimeMs(record, BASE_TIME_NAME);
  const fieldTimes: Record<string, number> = { [BASE_TIME_NAME]: baseMs };

  function addTime(name: string, defaultMs: number): void {
    const timeMs = times.get(name) ?? defaultMs;
    if (timeMs !== defaultMs) fieldTimes[name] = timeMs;
  }

  for (const unit of listUnits(record)) addTime(unit, baseMs);
  const updatedAt = formatTimestamp(Math.max(...Object.values(fieldTimes)));
  for (const [index, photoKey] of getPhotoKeys(record).entries()) {
    addTime(photoKey, (fieldTimes.photos ?? baseMs) - index);
  }

  const result: R = { ...record, updatedAt, fieldTimes };
  if (Object.keys(fieldTimes).length === 1) delete result.fieldTimes;
  return result;
}

/** Replaces the times of units, or the base time. A new time for `photos` resets each photo's. */
export function setUnitTimes<R extends RawRecord>(
  record: R,
  timesByUnit: ReadonlyMap<string, number>,
): R {
  const fieldTimes = {
    [BASE_TIME_NAME]: getUnitTimeMs(record, BASE_TIME_NAME),
    ...record.fieldTimes,
    ...Object.fromEntries(timesByUnit),
  };
  const times = expandFieldTimes({ ...record, fieldTimes });
  if (timesByUnit.has('photos')) {
    for (const photoKey of getPhotoKeys(record)) times.delete(photoKey);
  }
  return applyFieldTimes(record, times);
}

/** Gives the oldest time to each merge unit whose fields are all among `fields`. */
export function backdateFields<R extends RawRecord>(record: R, fields: readonly string[]): R {
  const units = [...groupFieldsByUnit(record.entity, Object.keys(record.payload ?? {}))]
    .filter(([, unitFields]) => unitFields.every((field) => fields.includes(field)))
    .map(([unit]) => unit);
  return setUnitTimes(record, new Map(units.map((unit) => [unit, Date.parse(OLDEST_TIMESTAMP)])));
}
