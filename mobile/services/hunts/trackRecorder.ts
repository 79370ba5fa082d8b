import {
  applyRecordingEvent,
  createTrackAnalyzer,
  formatTrackEntries,
  isAccurateFix,
  isSampleDue,
  isWithinPeriods,
  parseTrackFile,
  shiftPeriods,
  TRACK_FILE_HEADER,
  type AccurateFix,
  type EventEntry,
  type HeatmapChunk,
  type Hunt,
  type LocationFix,
  type RecordingPeriod,
  type TrackEntry,
} from '@furrow/core';

import type { RecordingStore } from '../../store/recordingStore';
import type { AccountContext } from '../accountContext';
import { createTrackClock } from './trackClock';
import { createTrackWriter } from './trackWriter';

/**
 * Writes one hunt's track file and keeps the store's figures, trail and periods equal to it. The
 * times of `fixes`, and the store's `periods` and `lastFixAtMs`, are on the phone's clock.
 */
interface TrackRecorder {
  createFile(): Promise<void>;
  /** Appends the fixes that are accurate, due, and from a time when the hunt was recording. */
  recordFixes(fixes: readonly LocationFix[]): Promise<void>;
  /** Pauses at `getLastRecordedMs`. Does nothing while paused. */
  recordPause(): Promise<void>;
  /** Does nothing while recording. */
  recordResume(): Promise<void>;
  /** The latest time in the track at which the hunt is known to have been recording. */
  getLastRecordedMs(): number;
  /** The time since `getLastRecordedMs`. */
  getUnrecordedMs(): number;
  /** Rejects unless the file then holds everything recorded so far. */
  flushFile(): Promise<void>;
  closeFile(): Promise<void>;
  getHeatmapChunks(): readonly HeatmapChunk[];
}

export function createTrackRecorder(
  context: AccountContext,
  store: RecordingStore,
  hunt: Hunt,
  storedEntries: readonly TrackEntry[],
): TrackRecorder {
  const writer = createTrackWriter(context, store, hunt.id);
  const analyzer = createTrackAnalyzer();
  const startedAtMs = Date.parse(hunt.startedAt);
  const lastEntryMs = storedEntries.reduce(
    (maxMs, entry) => Math.max(maxMs, entry.recordedAtMs),
    startedAtMs,
  );
  const trackClock = createTrackClock(context.adapters.clock, lastEntryMs);
  let periods: readonly RecordingPeriod[] = [{ startMs: startedAtMs, endMs: null }];
  let lastFixAtMs: number | null = null;
  let lastSample: AccurateFix | null = null;
  /** The latest fix that `isSampleDue` rejected. `appendSegmentEnd` writes it. */
  let skippedFix: AccurateFix | null = null;

  function publishEntries(entries: readonly TrackEntry[]): void {
    const offsetMs = trackClock.getOffsetMs();
    for (const entry of entries) {
      if (entry.type === 'fix') lastFixAtMs = Math.max(lastFixAtMs ?? 0, entry.recordedAtMs);
      else periods = applyRecordingEvent(periods, entry);
    }
    analyzer.addEntries(entries);
    store.setState({
      periods: shiftPeriods(periods, -offsetMs),
      lastFixAtMs: lastFixAtMs === null ? null : lastFixAtMs - offsetMs,
      figures: analyzer.getFigures(),
      trailChunks: analyzer.getTrailChunks(),
    });
  }

  function convertToTrackTime(fix: LocationFix): LocationFix {
    return { ...fix, recordedAtMs: fix.recordedAtMs + trackClock.getOffsetMs() };
  }

  async function appendEntries(entries: readonly TrackEntry[]): Promise<void> {
    if (entries.length === 0) return;
    const text = formatTrackEntries(entries);
    await writer.appendText(text);
    // Parsing the text gives the live figures the same rounded values as the summary.
    publishEntries(parseTrackFile(text));
  }

  function takeSample(fix: AccurateFix): TrackEntry {
    lastSample = fix;
    skippedFix = null;
    return { ...fix, type: 'fix' };
  }

  async function appendSegmentEnd(): Promise<void> {
    if (skippedFix) await appendEntries([takeSample(skippedFix)]);
  }

  async function appendEvent(event: EventEntry): Promise<void> {
    if (applyRecordingEvent(periods, event) === periods) return;
    await appendSegmentEnd();
    lastSample = null;
    await appendEntries([event]);
  }

  function getLastRecordedMs(): number {
    if (store.getState().status === 'recording') return trackClock.getNowMs();
    return Math.max(lastFixAtMs ?? 0, ...periods.map(({ startMs, endMs }) => endMs ?? startMs));
  }

  publishEntries(storedEntries);

  return {
    createFile: () => writer.appendText(TRACK_FILE_HEADER),

    recordFixes(fixes) {
      const entries: TrackEntry[] = [];
      for (const fix of fixes.map(convertToTrackTime)) {
        if (!isAccurateFix(fix) || !isWithinPeriods(periods, fix.recordedAtMs)) continue;
        if (isSampleDue(lastSample, fix)) entries.push(takeSample(fix));
        else skippedFix = fix;
      }
      return appendEntries(entries);
    },

    recordPause: () => appendEvent({ type: 'pause', recordedAtMs: getLastRecordedMs() }),
    recordResume: () => appendEvent({ type: 'resume', recordedAtMs: trackClock.getNowMs() }),
    getLastRecordedMs,
    getUnrecordedMs: () => trackClock.getNowMs() - getLastRecordedMs(),

    async flushFile() {
      await appendSegmentEnd();
      await writer.flushQueue();
    },

    closeFile: writer.closeWriter,
    getHeatmapChunks: analyzer.getHeatmapChunks,
  };
}
