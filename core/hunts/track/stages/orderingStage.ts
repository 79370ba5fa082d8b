import { isFixEntry, sortEntries, type TrackEntry } from '../trackFile';
import type { Stage } from './stage';

/** How far an entry can be behind the newest one and still be put in order. */
export const MAX_ENTRY_DELAY_MS = 120_000;

/** Sorts entries by time. It drops repeated fixes, and fixes older than its committed output. */
export function createOrderingStage(): Stage<TrackEntry, TrackEntry> {
  let buffer: TrackEntry[] = [];
  let committedUntilMs = -Infinity;

  function mergeWithBuffer(entries: readonly TrackEntry[]): TrackEntry[] {
    const lastTimesMs = { fix: committedUntilMs, watchFix: committedUntilMs };
    return sortEntries([...buffer, ...entries]).filter((entry) => {
      if (!isFixEntry(entry)) return true;
      if (entry.recordedAtMs <= lastTimesMs[entry.type]) return false;
      lastTimesMs[entry.type] = entry.recordedAtMs;
      return true;
    });
  }

  return {
    preview: mergeWithBuffer,
    commit(inputs) {
      const entries = mergeWithBuffer(inputs);
      committedUntilMs = (entries.at(-1)?.recordedAtMs ?? -Infinity) - MAX_ENTRY_DELAY_MS;
      buffer = entries.filter(({ recordedAtMs }) => recordedAtMs > committedUntilMs);
      return entries.slice(0, entries.length - buffer.length);
    },
  };
}
