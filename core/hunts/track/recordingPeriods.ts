import { MS_PER_SECOND } from '../../time';
import { sortEntries, type TrackEntry } from './trackFile';

/** The time from a hunt's start or a resume to the next pause. `endMs` is null until that pause. */
export interface RecordingPeriod {
  startMs: number;
  endMs: number | null;
}

/**
 * `entries` can be in any order and can repeat. A `resume` without a `pause` follows an
 * interruption, so the period before it ends at the preceding entry.
 */
export function buildRecordingPeriods(
  entries: readonly TrackEntry[],
  startedAtMs: number,
): RecordingPeriod[] {
  let period: RecordingPeriod = { startMs: startedAtMs, endMs: null };
  const periods = [period];
  let previousMs = startedAtMs;
  for (const { type, recordedAtMs } of sortEntries(entries)) {
    const atMs = Math.max(startedAtMs, recordedAtMs);
    if (type === 'pause') period.endMs ??= atMs;
    if (type === 'resume' && (period.endMs !== null || atMs > previousMs)) {
      period.endMs ??= previousMs;
      period = { startMs: atMs, endMs: null };
      periods.push(period);
    }
    previousMs = atMs;
  }
  return periods;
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

/** The time since the hunt started, without its pauses. */
export function getElapsedMs(periods: readonly RecordingPeriod[], nowMs: number): number {
  return periods.reduce(
    (totalMs, { startMs, endMs }) => totalMs + Math.max(0, (endMs ?? nowMs) - startMs),
    0,
  );
}

/** `getElapsedMs` in whole seconds. */
export function getElapsedSeconds(periods: readonly RecordingPeriod[], nowMs: number): number {
  return Math.floor(getElapsedMs(periods, nowMs) / MS_PER_SECOND);
}
