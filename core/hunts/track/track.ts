import { MS_PER_HOUR, MS_PER_SECOND } from '../../time';
import { buildRecordingPeriods, getElapsedMs, isWithinPeriods } from './recordingPeriods';
import { isFixEntry, sortEntries, type TrackEntry } from './trackFile';

/** A watch that has no fix for longer has run out of battery, or its app has been killed. */
const MAX_WATCH_GAP_MS = MS_PER_HOUR;

/** The recording of a finished hunt. */
export interface Track {
  /** In any order, and possibly repeated. */
  entries: readonly TrackEntry[];
  startedAtMs: number;
  endedAtMs: number;
}

/** Drops the entries outside the track's times. Returns `track` itself when there are none. */
export function clipTrack(track: Track): Track {
  const { startedAtMs, endedAtMs } = track;
  const entries = track.entries.filter(
    ({ recordedAtMs }) => recordedAtMs >= startedAtMs && recordedAtMs <= endedAtMs,
  );
  if (entries.length === track.entries.length) return track;

  const earlierEvents = track.entries.filter(
    (entry) => !isFixEntry(entry) && entry.recordedAtMs < startedAtMs,
  );
  const startsPaused = sortEntries(earlierEvents).at(-1)?.type === 'pause';
  if (startsPaused) entries.unshift({ type: 'pause', recordedAtMs: startedAtMs });
  return { entries, startedAtMs, endedAtMs };
}

/** Includes each gap of over `MAX_WATCH_GAP_MS` between a `watchFix` and the next entry or the end. */
export function getPausedSeconds({ entries, startedAtMs, endedAtMs }: Track): number {
  const sortedEntries = sortEntries(entries);
  const periods = buildRecordingPeriods(sortedEntries, startedAtMs);
  let pausedMs = endedAtMs - startedAtMs - getElapsedMs(periods, endedAtMs);
  sortedEntries.forEach(({ type, recordedAtMs }, index) => {
    if (type !== 'watchFix') return;
    const gapMs = (sortedEntries[index + 1]?.recordedAtMs ?? endedAtMs) - recordedAtMs;
    if (gapMs > MAX_WATCH_GAP_MS && isWithinPeriods(periods, recordedAtMs + gapMs / 2)) {
      pausedMs += gapMs;
    }
  });
  return Math.max(0, Math.round(pausedMs / MS_PER_SECOND));
}

/** Those of `entries` whose type and time no entry of `knownEntries` has, each once. */
export function selectNewEntries(
  knownEntries: readonly TrackEntry[],
  entries: readonly TrackEntry[],
): TrackEntry[] {
  const getKey = ({ type, recordedAtMs }: TrackEntry): string =>
    `${type} ${Math.round(recordedAtMs)}`;
  const startMs = entries.reduce((minMs, entry) => Math.min(minMs, entry.recordedAtMs), Infinity);
  const knownKeys = knownEntries
    .filter(({ recordedAtMs }) => recordedAtMs >= Math.floor(startMs))
    .map(getKey);
  const entriesByKey = new Map(entries.map((entry) => [getKey(entry), entry]));
  for (const key of knownKeys) entriesByKey.delete(key);
  return [...entriesByKey.values()];
}
