import { BASE_TIME_NAME, getUnitTimeMs, setUnitTimes, type RawRecord } from '@furrow/core';

import type { StoredRecord } from '../storage/storedRecord';
import type { ClockReading } from './serverClock';

/** Returns the `editClocks` of `previous` after an edit of `units`. */
export function addEditClocks(
  previous: StoredRecord | undefined,
  units: readonly string[],
  { nowMs, offsetMs, verifiedAtMs }: ClockReading,
): StoredRecord['editClocks'] {
  const editClocks = { ...previous?.editClocks };
  for (const unit of units) {
    // The time of an unsent predecessor can be wrong too, so it is no lower bound.
    const unsentEdit = editClocks[unit] ?? editClocks[BASE_TIME_NAME];
    const successorTimeMs = previous ? getUnitTimeMs(previous.record, unit) + 1 : 0;
    const minTimeMs = Math.max(unsentEdit?.minTimeMs ?? successorTimeMs, verifiedAtMs);
    editClocks[unit] = { phoneTimeMs: nowMs - offsetMs, offsetMs, minTimeMs };
  }
  return editClocks;
}

export function hasOutdatedEditTimes(
  { editClocks = {} }: StoredRecord,
  clock: ClockReading,
): boolean {
  return Object.values(editClocks).some(({ offsetMs }) => offsetMs !== clock.offsetMs);
}

/**
 * Stamps again the unsent edits that were stamped with another offset. The phone's clock changed
 * either before or after such an edit, so the result is the first time from `minTimeMs` to `nowMs`
 * among: the time with the current offset, the original time, and `nowMs`. An edit whose time
 * `remote` has did reach the server, and keeps that time.
 */
export function correctEditTimes(
  stored: StoredRecord,
  clock: ClockReading,
  remote?: RawRecord,
): StoredRecord {
  if (!hasOutdatedEditTimes(stored, clock)) return stored;
  const timesByUnit = new Map<string, number>();
  for (const [unit, { phoneTimeMs, minTimeMs }] of Object.entries(stored.editClocks ?? {})) {
    const originalTimeMs = getUnitTimeMs(stored.record, unit);
    const possibleTimeMs = [
      Math.round(phoneTimeMs + clock.offsetMs),
      originalTimeMs,
      clock.nowMs,
    ].find((timeMs) => timeMs >= minTimeMs && timeMs <= clock.nowMs);
    const isOnServer = remote && getUnitTimeMs(remote, unit) === originalTimeMs;
    timesByUnit.set(unit, isOnServer ? originalTimeMs : (possibleTimeMs ?? minTimeMs));
  }

  const insertionTimeMs = timesByUnit.get(BASE_TIME_NAME) ?? -Infinity;
  for (const [unit, timeMs] of timesByUnit) {
    if (unit !== BASE_TIME_NAME) timesByUnit.set(unit, Math.max(timeMs, insertionTimeMs + 1));
  }
  return { ...stored, record: setUnitTimes(stored.record, timesByUnit), editClocks: undefined };
}
