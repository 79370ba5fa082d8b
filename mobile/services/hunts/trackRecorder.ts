import {
  applyRecordingEvent,
  createTrackAnalyzer,
  formatTrackEntries,
  isAccurateFix,
  isSampleDue,
  isWithinPeriods,
  parseTrackFile,
  TRACK_FILE_HEADER,
  type AccurateFix,
  type EventEntry,
  type HeatmapChunk,
  type Hunt,
  type LocationFix,
  type TrackEntry,
} from '@furrow/core';

import type { RecordingStore } from '../../store/recordingStore';
import type { AccountContext } from '../accountContext';
import { createTrackWriter } from './trackWriter';

/** Writes one hunt's track file and keeps the store's figures, trail and periods equal to it. */
interface TrackRecorder {
  createFile(): Promise<void>;
  /** Appends the fixes that are accurate, due, and from a time when the hunt was recording. */
  recordFixes(fixes: readonly LocationFix[]): Promise<void>;
  /** Does nothing for a pause while paused or a resume while recording. */
  recordEvent(event: EventEntry): Promise<void>;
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
  let lastSample: AccurateFix | null = null;
  /** The latest fix that was not due. It becomes the segment's end if recording stops now. */
  let skippedFix: AccurateFix | null = null;

  function publishEntries(entries: readonly TrackEntry[]): void {
    let { periods, lastFixAtMs } = store.getState();
    for (const entry of entries) {
      if (entry.type === 'fix') lastFixAtMs = Math.max(lastFixAtMs ?? 0, entry.recordedAtMs);
      else periods = applyRecordingEvent(periods, entry);
    }
    analyzer.addEntries(entries);
    const figures = analyzer.getFigures();
    store.setState({ periods, lastFixAtMs, figures, trailChunks: analyzer.getTrailChunks() });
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

  store.setState({ periods: [{ startMs: Date.parse(hunt.startedAt), endMs: null }] });
  publishEntries(storedEntries);

  return {
    createFile: () => writer.appendText(TRACK_FILE_HEADER),

    recordFixes(fixes) {
      const { periods } = store.getState();
      const entries: TrackEntry[] = [];
      for (const fix of fixes) {
        if (!isAccurateFix(fix) || !isWithinPeriods(periods, fix.recordedAtMs)) continue;
        if (isSampleDue(lastSample, fix)) entries.push(takeSample(fix));
        else skippedFix = fix;
      }
      return appendEntries(entries);
    },

    async recordEvent(event) {
      const { periods } = store.getState();
      if (applyRecordingEvent(periods, event) === periods) return;
      await appendSegmentEnd();
      lastSample = null;
      await appendEntries([event]);
    },

    async flushFile() {
      await appendSegmentEnd();
      await writer.flushQueue();
    },

    closeFile: writer.closeWriter,
    getHeatmapChunks: analyzer.getHeatmapChunks,
  };
}
