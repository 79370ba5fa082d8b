import {
  formatTrackEntries,
  isFixEntry,
  isWithinPeriods,
  parseTrackFile,
  selectNewEntries,
  shiftPeriods,
  sortEntries,
  TRACK_FILE_HEADER,
  type Departure,
  type EventEntry,
  type FixEntry,
  type Hunt,
  type LocationFix,
  type TrackEntry,
} from '@furrow/core';

import type { RecordingStore } from '../../store/recordingStore';
import type { AccountContext } from '../accountContext';
import type { HuntEnd } from './finishedTracks';
import { createFixSampler } from './fixSampler';
import { LiveTrack } from './liveTrack';
import { createTrackClock } from './trackClock';
import { createTrackWriter } from './trackWriter';

/**
 * Writes one hunt's track file and keeps the store's figures, trail and periods equal to it.
 * Arguments, departures and the store have times on the phone's clock.
 */
export interface TrackRecorder {
  track: Readonly<LiveTrack>;
  createFile(): Promise<void>;
  /** Appends the fixes that are accurate, due, and from a time when the hunt was recording. */
  recordFixes(fixes: readonly LocationFix[]): Promise<void>;
  /** Appends those of `entries` that the track lacks. */
  recordWatchEntries(entries: readonly TrackEntry[]): Promise<void>;
  /** Pauses at the last time at which the hunt was recording. */
  recordPause(): Promise<void>;
  recordResume(): Promise<void>;
  moveStart(startedAtMs: number): void;
  /** Whether the latest event of the track and `watchEntries` is a pause. */
  isPaused(watchEntries?: readonly TrackEntry[]): boolean;
  /** The time since the hunt was last recording. */
  getUnrecordedMs(): number;
  getFixAgeMs(source: FixEntry['type']): number;
  setIsWatchAway(isWatchAway: boolean): void;
  getDepartures(): Departure[];
  /** Rejects unless the file then holds everything recorded so far. */
  flushFile(): Promise<void>;
  /** Appends the latest fix, and rejects as `flushFile` does. */
  prepareEnd(atMs: number | undefined): Promise<HuntEnd>;
  closeFile(): Promise<void>;
}

export async function openTrackRecorder(
  context: AccountContext,
  store: RecordingStore,
  hunt: Hunt,
  storedEntries: readonly TrackEntry[],
): Promise<TrackRecorder> {
  const { clock, device } = context.adapters;
  const writer = createTrackWriter(context, store, hunt.trackKey);
  const sampler = createFixSampler();
  const track = new LiveTrack(Date.parse(hunt.startedAt), device.yieldToUi);
  const lastEntryMs = storedEntries
    .filter(({ type }) => type !== 'watchFix')
    .reduce((maxMs, entry) => Math.max(maxMs, entry.recordedAtMs), Date.parse(hunt.startedAt));
  const trackClock = createTrackClock(clock, lastEntryMs);

  function publishTrack(): void {
    const offsetMs = trackClock.getOffsetMs();
    store.setState({
      periods: shiftPeriods(track.periods, -offsetMs),
      lastFixAtMs: track.lastFix && track.lastFix.recordedAtMs - offsetMs,
      figures: track.analyzer.getFigures(),
      trailChunks: track.analyzer.getTrailChunks(),
    });
  }

  function convertToTrackTime<T extends { recordedAtMs: number }>(entry: T): T {
    return { ...entry, recordedAtMs: entry.recordedAtMs + trackClock.getOffsetMs() };
  }

  function selectNewWatchEntries(entries: readonly TrackEntry[]): TrackEntry[] {
    return selectNewEntries(track.entries, entries.map(convertToTrackTime));
  }

  async function appendEntries(entries: readonly TrackEntry[]): Promise<void> {
    if (entries.length === 0) return;
    const text = formatTrackEntries(entries);
    await writer.appendText(text);
    // Parsing the text gives the live figures the same rounded values as the summary.
    await track.addEntries(parseTrackFile(text));
    publishTrack();
  }

  function appendEvent(type: EventEntry['type'], recordedAtMs: number): Promise<void> {
    return appendEntries([...sampler.endSegment(), { type, recordedAtMs }]);
  }

  function getLastRecordedMs(): number {
    if (store.getState().status === 'recording') return trackClock.getNowMs();
    const eventTimesMs = track.periods.map(({ startMs, endMs }) => endMs ?? startMs);
    return Math.max(track.lastFix?.recordedAtMs ?? 0, ...eventTimesMs);
  }

  await track.addEntries(storedEntries);
  publishTrack();

  return {
    track,
    createFile: () => writer.appendText(TRACK_FILE_HEADER),

    recordFixes(fixes) {
      const recordedFixes = fixes
        .map(convertToTrackTime)
        .filter(({ recordedAtMs }) => isWithinPeriods(track.periods, recordedAtMs));
      const samples = sampler.sampleFixes(recordedFixes);
      const isLastBatch = store.getState().status === 'paused';
      return appendEntries(isLastBatch ? [...samples, ...sampler.endSegment()] : samples);
    },

    recordWatchEntries: (entries) => appendEntries(selectNewWatchEntries(entries)),
    recordPause: () => appendEvent('pause', getLastRecordedMs()),
    recordResume: () => appendEvent('resume', trackClock.getNowMs()),

    moveStart(startedAtMs) {
      track.setStart(startedAtMs);
      publishTrack();
    },

    isPaused(watchEntries = []) {
      const entries = [...track.entries, ...selectNewWatchEntries(watchEntries)];
      return sortEntries(entries.filter((entry) => !isFixEntry(entry))).at(-1)?.type === 'pause';
    },

    getUnrecordedMs: () => trackClock.getNowMs() - getLastRecordedMs(),
    getFixAgeMs: (source) => trackClock.getNowMs() - (track.lastFixTimesMs[source] ?? -Infinity),

    setIsWatchAway(isWatchAway) {
      if (isWatchAway === store.getState().isWatchAway) return;
      track.setIsPhoneLeftBehind(isWatchAway);
      store.setState({ isWatchAway });
    },

    getDepartures: () =>
      track
        .getDepartures()
        .map(({ reason, atMs }) => ({ reason, atMs: atMs - trackClock.getOffsetMs() })),

    async prepareEnd(atMs) {
      await appendEntries(sampler.endSegment());
      await writer.flushQueue();
      return {
        atMs: atMs === undefined ? undefined : atMs + trackClock.getOffsetMs(),
        recordedUntilMs: getLastRecordedMs(),
      };
    },

    flushFile: writer.flushQueue,
    closeFile: writer.closeWriter,
  };
}
