import type { TrackActivity, TrackEdge } from './trackPoint';

interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface TimelineInterval extends TimeRange {
  activity: TrackActivity;
}

/** Merges consecutive edges that have the same activity. */
export function buildTimeline(edges: readonly TrackEdge[]): TimelineInterval[] {
  const timeline: TimelineInterval[] = [];
  for (const { from, to, activity } of edges) {
    const lastInterval = timeline.at(-1);
    if (lastInterval?.activity === activity) lastInterval.endMs = to.recordedAtMs;
    else timeline.push({ activity, startMs: from.recordedAtMs, endMs: to.recordedAtMs });
  }
  return timeline;
}

/** Divides `range` into `tickCount` equal parts and returns the activity in the middle of each. */
export function sampleTimeline(
  timeline: readonly TimelineInterval[],
  range: TimeRange,
  tickCount: number,
): TrackActivity[] {
  const tickDurationMs = (range.endMs - range.startMs) / tickCount;
  return Array.from({ length: tickCount }, (_, index) => {
    const middleMs = range.startMs + (index + 0.5) * tickDurationMs;
    const interval = timeline.find(({ startMs, endMs }) => startMs <= middleMs && middleMs < endMs);
    return interval?.activity ?? 'unrecorded';
  });
}
