import type { ErasedRange } from '../records';
import { clipTrack, type Track } from './track/track';
import { isFixEntry, sortEntries, type TrackEntry } from './track/trackFile';

/** The track's times, without those from a pause to a resume that have no entry. */
function listRecordedRanges({ entries, startedAtMs, endedAtMs }: Track): ErasedRange[] {
  const ranges: ErasedRange[] = [];
  let startMs = startedAtMs;
  let previousEntry: TrackEntry | undefined;
  for (const entry of sortEntries(entries)) {
    if (previousEntry?.type === 'pause' && entry.type === 'resume') {
      ranges.push({ startMs, endMs: previousEntry.recordedAtMs });
      startMs = entry.recordedAtMs;
    }
    previousEntry = entry;
  }
  return [...ranges, { startMs, endMs: endedAtMs }];
}

/**
 * The times that `previous` has recorded outside those of `next`. They omit its pauses, in which
 * another phone can have resumed the hunt.
 */
export function listRemovedRanges(previous: Track, next: Track): ErasedRange[] {
  return listRecordedRanges(previous)
    .flatMap(({ startMs, endMs }) => [
      { startMs, endMs: Math.min(endMs, next.startedAtMs - 1) },
      { startMs: Math.max(startMs, next.endedAtMs + 1), endMs },
    ])
    .filter(({ startMs, endMs }) => startMs <= endMs);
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
  const entries = [...keptEntries];
  // Each event is placed so that a fix with its time is outside the pause.
  if (!isPausedAt(track, range.startMs - 1)) {
    entries.push({ type: 'pause', recordedAtMs: range.startMs - 1 });
  }
  if (!isPausedAt(track, range.endMs)) {
    entries.unshift({ type: 'resume', recordedAtMs: range.endMs + 1 });
  }
  const isUnchanged =
    entries.length === keptEntries.length && entries.length === track.entries.length;
  return isUnchanged ? track : { ...track, entries };
}

/** Starts the track at `startMs`, or after the pause that `startMs` is in. */
function moveStart(track: Track, startMs: number): Track {
  const nextEntry = sortEntries(track.entries).find(
    ({ type, recordedAtMs }) => recordedAtMs >= startMs && (type === 'resume' || type === 'fix'),
  );
  const startedAtMs = nextEntry && isPausedAt(track, startMs) ? nextEntry.recordedAtMs : startMs;
  return clipTrack({ ...track, startedAtMs, endedAtMs: Math.max(track.endedAtMs, startedAtMs) });
}

/** Ends the track at `endMs`, or at the pause that `endMs` is in. */
function moveEnd(track: Track, endMs: number): Track {
  const lastEntry = sortEntries(track.entries).findLast(
    ({ type, recordedAtMs }) => recordedAtMs <= endMs && type !== 'watchFix',
  );
  const endedAtMs = lastEntry?.type === 'pause' ? lastEntry.recordedAtMs : endMs;
  return clipTrack({ ...track, endedAtMs });
}

function eraseRange(track: Track, range: ErasedRange): Track {
  if (range.endMs < track.startedAtMs || range.startMs > track.endedAtMs) return track;
  if (range.startMs <= track.startedAtMs) return moveStart(track, range.endMs + 1);
  if (range.endMs >= track.endedAtMs) return moveEnd(track, range.startMs - 1);
  return replaceRangeWithPause(track, range);
}

/**
 * A range at either end shortens the track, and one in between becomes a pause. Returns `track`
 * itself when nothing changes.
 */
export function eraseRanges(track: Track, ranges: readonly ErasedRange[]): Track {
  return ranges.reduce(eraseRange, track);
}
