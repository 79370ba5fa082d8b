import type { EventEntry } from './trackFile';

/** The time from a hunt's start or a resume to the next pause. `endMs` is null until that pause. */
export interface RecordingPeriod {
  startMs: number;
  endMs: number | null;
}

/** A pause while paused, or a resume while recording, returns `periods` itself. */
export function applyRecordingEvent(
  periods: readonly RecordingPeriod[],
  { type, recordedAtMs }: EventEntry,
): readonly RecordingPeriod[] {
  const openPeriod = periods.find(({ endMs }) => endMs === null);
  if (type === 'resume') {
    return openPeriod ? periods : [...periods, { startMs: recordedAtMs, endMs: null }];
  }
  if (!openPeriod) return periods;

  const { startMs } = openPeriod;
  return [...periods.slice(0, -1), { startMs, endMs: Math.max(startMs, recordedAtMs) }];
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
  return Math.floor(elapsedMs / 1000);
}
