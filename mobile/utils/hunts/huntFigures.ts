import { getDurationParts, SECONDS_PER_HOUR, type Hunt, type TrackAnalysis } from '@furrow/core';

/** The share of a hunt's duration from which poor or missing GPS makes its figures rough. */
const MIN_ROUGH_FRACTION = 0.25;
/** Below this `activeSeconds`, an hourly rate is dominated by GPS noise. */
const MIN_EFFICIENCY_SECONDS = 60;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Empty for an unfinished hunt. */
export function getHuntTimeRange({ startedAt, endedAt }: Hunt): TimeRange {
  const startMs = Date.parse(startedAt);
  return { startMs, endMs: Math.max(startMs, Date.parse(endedAt ?? startedAt)) };
}

/** Why the figures of `hunt` are rough, or null. Without `analysis`, only `gaps` is known. */
export function getRoughReason(
  hunt: Hunt,
  analysis: Pick<TrackAnalysis, 'poorSignalSeconds'> | null,
): 'poorSignal' | 'gaps' | null {
  const { totalSeconds, unrecordedSeconds } = getDurationParts(hunt);
  const maxSeconds = MIN_ROUGH_FRACTION * totalSeconds;
  if (analysis && analysis.poorSignalSeconds > maxSeconds) return 'poorSignal';
  return unrecordedSeconds > maxSeconds ? 'gaps' : null;
}

/** Area per active hour. Null for a hunt that is too short to have a rate. */
export function computeEfficiencyM2PerHour({
  areaM2,
  activeSeconds,
}: Pick<Hunt, 'areaM2' | 'activeSeconds'>): number | null {
  if (activeSeconds < MIN_EFFICIENCY_SECONDS) return null;
  return (areaM2 * SECONDS_PER_HOUR) / activeSeconds;
}
