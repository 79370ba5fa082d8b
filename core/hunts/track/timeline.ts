import type { TrackActivity, TrackEdge } from './trackPoint';

interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface TimelineInterval extends TimeRange {
  activity: TrackActivity;
  /** True for the `unrecorded` interval of a pause. */
  isPause?: boolean;
}

/** `timeline` followed by `edges`. Consecutive edges of one kind form one interval. */
export function extendTimeline(
  timeline: readonly TimelineInterval[],
  edges: readonly TrackEdge[],
): TimelineInterval[] {
  const intervals = [...timeline];
  for (const { from, to, activity } of edges) {
    const isPause = to.breakBefore === 'pause';
    const lastInterval = intervals.at(-1);
    const isContinued = lastInterval?.activity === activity && lastInterval.isPause === isPause;
    if (isContinued) intervals.pop();
    const startMs = isContinued ? lastInterval.startMs : from.recordedAtMs;
    intervals.push({ activity, isPause, startMs, endMs: to.recordedAtMs });
  }
  return intervals;
}

/**
 * Divides `range`, without its pauses, into `tickCount` equal parts and returns the activity in the
 * middle of each.
 */
export function sampleTimeline(
  timeline: readonly TimelineInterval[],
  range: TimeRange,
  tickCount: number,
): TrackActivity[] {
  const pauses = timeline.filter(({ isPause }) => isPause);
  const pausedMs = pauses.reduce((totalMs, { startMs, endMs }) => totalMs + endMs - startMs, 0);
  const tickDurationMs = (range.endMs - range.startMs - pausedMs) / tickCount;
  return Array.from({ length: tickCount }, (_, index) => {
    let middleMs = range.startMs + (index + 0.5) * tickDurationMs;
    for (const { startMs, endMs } of pauses) {
      if (startMs <= middleMs) middleMs += endMs - startMs;
    }
    const interval = timeline.find(({ startMs, endMs }) => startMs <= middleMs && middleMs < endMs);
    return interval?.activity ?? 'unrecorded';
  });
}
