import {
  addEntriesInChunks,
  buildRecordingPeriods,
  createTrackAnalyzer,
  getDistanceM,
  isFixEntry,
  type Departure,
  type FixEntry,
  type RecordingPeriod,
  type TrackAnalyzer,
  type TrackEntry,
  type YieldToUi,
} from '@furrow/core';

/** A phone that moves this far while the watch is away is being carried. */
const MIN_CARRIED_DISTANCE_M = 50;

/** The entries of the unfinished hunt and what is computed from them. Times are the track's. */
export class LiveTrack {
  readonly entries: TrackEntry[] = [];
  analyzer: TrackAnalyzer = createTrackAnalyzer();
  periods: readonly RecordingPeriod[];
  lastFix: FixEntry | null = null;
  readonly lastFixTimesMs: Record<FixEntry['type'], number | null> = { fix: null, watchFix: null };
  /** From the watch leaving until it returns or the phone moves. */
  isPhoneLeftBehind = false;
  private leftBehindFix: FixEntry | null = null;

  constructor(
    private startedAtMs: number,
    private readonly yieldToUi: YieldToUi,
  ) {
    this.periods = buildRecordingPeriods([], startedAtMs);
  }

  /** A late fix of the phone counts only in the summary. Any other late entry restarts `analyzer`. */
  async addEntries(newEntries: readonly TrackEntry[]): Promise<void> {
    for (const entry of newEntries) {
      this.entries.push(entry);
      if (isFixEntry(entry)) this.updateLastFix(entry);
    }
    const otherEntries = newEntries.filter(({ type }) => type !== 'fix');
    if (otherEntries.length > 0) this.setStart(this.startedAtMs);

    const needsRestart = otherEntries.some(this.analyzer.isTooLate);
    const analyzer = needsRestart ? createTrackAnalyzer() : this.analyzer;
    await addEntriesInChunks(analyzer, needsRestart ? this.entries : newEntries, this.yieldToUi);
    this.analyzer = analyzer;
  }

  setStart(startedAtMs: number): void {
    this.startedAtMs = startedAtMs;
    this.periods = buildRecordingPeriods(this.entries, startedAtMs);
  }

  setIsPhoneLeftBehind(isPhoneLeftBehind: boolean): void {
    this.isPhoneLeftBehind = isPhoneLeftBehind;
    this.leftBehindFix = null;
  }

  getDepartures(): Departure[] {
    return this.analyzer
      .getDepartures()
      .filter(({ reason }) => reason !== 'stationary' || !this.isPhoneLeftBehind);
  }

  private updateLastFix(fix: FixEntry): void {
    this.lastFixTimesMs[fix.type] = Math.max(this.lastFixTimesMs[fix.type] ?? 0, fix.recordedAtMs);
    if (fix.recordedAtMs > (this.lastFix?.recordedAtMs ?? 0)) this.lastFix = fix;
    if (fix.type !== 'fix' || !this.isPhoneLeftBehind) return;
    this.leftBehindFix ??= fix;
    this.isPhoneLeftBehind = getDistanceM(this.leftBehindFix, fix) < MIN_CARRIED_DISTANCE_M;
  }
}
