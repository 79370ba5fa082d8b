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
