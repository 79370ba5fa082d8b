import type { ErasedRange } from '../records';
import { clipTrack, type Track } from './track/track';
import { isFixEntry, sortEntries, type TrackEntry } from './track/trackFile';

/** The times that `previous` covers and `next` does not. */
export function listRemovedRanges(previous: Track, next: Track): ErasedRange[] {
  return [
    { startMs: previous.startedAtMs, endMs: next.startedAtMs - 1 },
    { startMs: next.endedAtMs + 1, endMs: previous.endedAtMs },
  ].filter(({ startMs, endMs }) => startMs <= endMs);
}

/** The same times as sorted ranges that neither overlap nor touch. */
export function coalesceRanges(ranges: readonly ErasedRange[]): ErasedRange[] {
  const coalescedRanges: ErasedRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.startMs - second.startMs)) {
    const lastRange = coalescedRanges.at(-1);
    if (!lastRange || range.startMs > lastRange.endMs + 1) coalescedRanges.push({ ...range });
    else lastRange.endMs = Math.max(lastRange.endMs, range.endMs);
  }
  return coalescedRanges;
}

export function selectEntriesOutside(
  entries: readonly TrackEntry[],
  ranges: readonly ErasedRange[],
): TrackEntry[] {
  return entries.filter(({ recordedAtMs }) =>
    ranges.every(({ startMs, endMs }) => recordedAtMs < startMs || recordedAtMs > endMs),
  );
}

function isPausedAt({ entries }: Track, atMs: number): boolean {
  const events = entries.filter((entry) => !isFixEntry(entry) && entry.recordedAtMs <= atMs);
  return sortEntries(events).at(-1)?.type === 'pause';
}

function replaceRangeWithPause(track: Track, range: ErasedRange): Track {
  const keptEntries = selectEntriesOutside(track.entries, [range]);
  const events: TrackEntry[] = [];
  if (!isPausedAt(track, range.startMs - 1)) {
    events.push({ type: 'pause', recordedAtMs: range.startMs - 1 });
  }
  if (!isPausedAt(track, range.endMs)) {
    events.push({ type: 'resume', recordedAtMs: range.endMs + 1 });
  }
  const isUnchanged = events.length === 0 && keptEntries.length === track.entries.length;
  return isUnchanged ? track : { ...track, entries: [...events, ...keptEntries] };
}

function eraseRange(track: Track, range: ErasedRange): Track {
  const { entries, startedAtMs, endedAtMs } = track;
  if (range.endMs < startedAtMs || range.startMs > endedAtMs) return track;
  if (range.startMs <= startedAtMs) {
    const startMs = range.endMs + 1;
    return clipTrack({ entries, startedAtMs: startMs, endedAtMs: Math.max(endedAtMs, startMs) });
  }
  if (range.endMs >= endedAtMs) return clipTrack({ ...track, endedAtMs: range.startMs - 1 });
  return replaceRangeWithPause(track, range);
}

/**
 * A range at either end shortens the track, and one in between becomes a pause. Returns `track`
 * itself when nothing changes.
 */
export function eraseRanges(track: Track, ranges: readonly ErasedRange[]): Track {
  return ranges.reduce(eraseRange, track);
}
