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
  for (const unit of new Set(units)) {
    // The time of an unsent predecessor can be wrong too, so it is no lower bound yet.
    const unsentEdit = editClocks[unit] ?? editClocks[BASE_TIME_NAME];
    const previousTimeMs = previous ? getUnitTimeMs(previous.record, unit) : -1;
    editClocks[unit] = {
      phoneTimeMs: nowMs - offsetMs,
      offsetMs,
      minTimeMs: Math.max(unsentEdit?.minTimeMs ?? previousTimeMs + 1, verifiedAtMs),
      predecessorTimesMs: unsentEdit && [...(unsentEdit.predecessorTimesMs ?? []), previousTimeMs],
    };
  }
  return editClocks;
}

/**
 * An edit whose time `remote` has did reach the server, although no response confirmed it. It keeps
 * that time, and the edit that replaced it gets that time as its lower bound.
 */
export function confirmSentEdits(stored: StoredRecord, remote: RawRecord): StoredRecord {
  if (!stored.editClocks) return stored;
  const editClocks: StoredRecord['editClocks'] = {};
  for (const [unit, editClock] of Object.entries(stored.editClocks)) {
    const remoteTimeMs = getUnitTimeMs(remote, unit);
    if (remoteTimeMs === getUnitTimeMs(stored.record, unit)) continue;
    editClocks[unit] = editClock.predecessorTimesMs?.includes(remoteTimeMs)
      ? { ...editClock, minTimeMs: Math.max(editClock.minTimeMs, remoteTimeMs + 1) }
      : editClock;
  }
  return { ...stored, editClocks };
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
 * among: the time with the current offset, the original time, and `nowMs`.
 */
export function correctEditTimes(stored: StoredRecord, clock: ClockReading): StoredRecord {
  if (!hasOutdatedEditTimes(stored, clock)) return stored;
  const timesByUnit = new Map<string, number>();
  for (const [unit, { phoneTimeMs, minTimeMs }] of Object.entries(stored.editClocks ?? {})) {
    const originalTimeMs = getUnitTimeMs(stored.record, unit);
    const possibleTimeMs = [
      Math.round(phoneTimeMs + clock.offsetMs),
      originalTimeMs,
      clock.nowMs,
    ].find((timeMs) => timeMs >= minTimeMs && timeMs <= clock.nowMs);
    timesByUnit.set(unit, possibleTimeMs ?? minTimeMs);
  }

  const insertionTimeMs = timesByUnit.get(BASE_TIME_NAME) ?? -Infinity;
  for (const [unit, timeMs] of timesByUnit) {
    if (unit !== BASE_TIME_NAME) timesByUnit.set(unit, Math.max(timeMs, insertionTimeMs + 1));
  }
  return { ...stored, record: setUnitTimes(stored.record, timesByUnit), editClocks: undefined };
}
