import { MS_PER_SECOND } from '../../time';
import { buildRecordingPeriods, getElapsedMs } from './recordingPeriods';
import { isFixEntry, sortEntries, type TrackEntry } from './trackFile';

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

export function getPausedSeconds({ entries, startedAtMs, endedAtMs }: Track): number {
  const elapsedMs = getElapsedMs(buildRecordingPeriods(entries, startedAtMs), endedAtMs);
  return Math.max(0, Math.round((endedAtMs - startedAtMs - elapsedMs) / MS_PER_SECOND));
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
