import { MS_PER_SECOND } from '../../time';
import type { EventEntry } from './trackFile';

/** The time from a hunt's start or a resume to the next pause. `endMs` is null until that pause. */
export interface RecordingPeriod {
  startMs: number;
  endMs: number | null;
}

/**
 * Returns `periods` itself for a pause while paused, a resume while recording, and a resume from
 * before the last pause, which a retried append can repeat.
 */
export function applyRecordingEvent(
  periods: readonly RecordingPeriod[],
  { type, recordedAtMs }: EventEntry,
): readonly RecordingPeriod[] {
  const openPeriod = periods.find(({ endMs }) => endMs === null);
  if (type === 'resume') {
    const isAfterLastPause = periods.every(({ endMs }) => endMs !== null && endMs <= recordedAtMs);
    return isAfterLastPause ? [...periods, { startMs: recordedAtMs, endMs: null }] : periods;
  }
  if (!openPeriod) return periods;

  const { startMs } = openPeriod;
  return [...periods.slice(0, -1), { startMs, endMs: Math.max(startMs, recordedAtMs) }];
}

export function shiftPeriods(
  periods: readonly RecordingPeriod[],
  offsetMs: number,
): readonly RecordingPeriod[] {
  if (offsetMs === 0) return periods;
  return periods.map(({ startMs, endMs }) => ({
    startMs: startMs + offsetMs,
    endMs: endMs === null ? null : endMs + offsetMs,
  }));
}

export function isWithinPeriods(periods: readonly RecordingPeriod[], atMs: number): boolean {
  return periods.some(({ startMs, endMs }) => atMs >= startMs && atMs <= (endMs ?? Infinity));
}

/** Whole seconds since the hunt started, without its pauses. */
export function getElapsedSeconds(periods: readonly RecordingPeriod[], nowMs: number): number {
  const elapsedMs = periods.reduce(
    (totalMs, { startMs, endMs }) => totalMs + Math.max(0, (endMs ?? nowMs) - startMs),
    0,
  );
  return Math.floor(elapsedMs / MS_PER_SECOND);
}
