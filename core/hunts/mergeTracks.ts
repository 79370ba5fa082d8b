import type { ErasedRange } from '../records';
import { eraseRanges } from './erasedRanges';
import { buildRecordingPeriods, isWithinPeriods } from './track/recordingPeriods';
import { selectNewEntries, type Track } from './track/track';
import { isFixEntry, type TrackEntry } from './track/trackFile';

function isEmptyTrack({ entries, startedAtMs, endedAtMs }: Track): boolean {
  return startedAtMs === endedAtMs && !entries.some(isFixEntry);
}

/** The entries of `earlier`, with the events that make its end a pause until `later` records. */
function buildLeadingEntries(earlier: Track, later: Track): readonly TrackEntry[] {
  if (earlier.endedAtMs === later.endedAtMs) return earlier.entries;
  const entries = earlier.entries.filter(
    ({ type, recordedAtMs }) => type !== 'pause' || recordedAtMs < earlier.endedAtMs,
  );
  const laterPeriods = buildRecordingPeriods(later.entries, later.startedAtMs);
  if (!isWithinPeriods(laterPeriods, earlier.endedAtMs + 1)) {
    entries.push({ type: 'pause', recordedAtMs: earlier.endedAtMs });
  }
  if (later.startedAtMs > earlier.endedAtMs) {
    entries.push({ type: 'resume', recordedAtMs: later.startedAtMs });
  }
  return entries;
}

/** Everything that either of two versions of one track has recorded outside `erasedRanges`. */
export function mergeTracks(
  firstTrack: Track,
  secondTrack: Track,
  erasedRanges: readonly ErasedRange[],
): Track {
  const first = eraseRanges(firstTrack, erasedRanges);
  const second = eraseRanges(secondTrack, erasedRanges);
  if (isEmptyTrack(first)) return second;
  if (isEmptyTrack(second)) return first;

  const [earlier, later] = first.endedAtMs <= second.endedAtMs ? [first, second] : [second, first];
  const leadingEntries = buildLeadingEntries(earlier, later);
  return {
    entries: [...leadingEntries, ...selectNewEntries(leadingEntries, later.entries)],
    startedAtMs: Math.min(first.startedAtMs, second.startedAtMs),
    endedAtMs: later.endedAtMs,
  };
}
