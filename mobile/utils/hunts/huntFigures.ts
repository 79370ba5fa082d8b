import {
  MS_PER_SECOND,
  sampleTimeline,
  SECONDS_PER_HOUR,
  type Hunt,
  type TimelineInterval,
  type TrackActivity,
} from '@furrow/core';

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

/** From start to finish, pauses included. */
export function getDurationSeconds(hunt: Hunt): number {
  const { startMs, endMs } = getHuntTimeRange(hunt);
  return Math.round((endMs - startMs) / MS_PER_SECOND);
}

/** The time that was neither active nor idle: pauses, drives and losses of signal. */
export function getUnrecordedSeconds(hunt: Hunt): number {
  return Math.max(0, getDurationSeconds(hunt) - hunt.activeSeconds - hunt.idleSeconds);
}

/** Area per active hour. Null for a hunt that is too short to have a rate. */
export function computeEfficiencyM2PerHour({
  areaM2,
  activeSeconds,
}: Pick<Hunt, 'areaM2' | 'activeSeconds'>): number | null {
  if (activeSeconds < MIN_EFFICIENCY_SECONDS) return null;
  return (areaM2 * SECONDS_PER_HOUR) / activeSeconds;
}

/**
 * The activity of `tickCount` equal parts of `hunt`. With a null `timeline`, `activeSeconds` comes
 * first and `idleSeconds` second.
 */
export function buildActivityTicks(
  hunt: Hunt,
  timeline: readonly TimelineInterval[] | null,
  tickCount: number,
): TrackActivity[] {
  const range = getHuntTimeRange(hunt);
  const activeEndMs = range.startMs + hunt.activeSeconds * MS_PER_SECOND;
  const totals: TimelineInterval[] = [
    { activity: 'active', startMs: range.startMs, endMs: activeEndMs },
    {
      activity: 'idle',
      startMs: activeEndMs,
      endMs: activeEndMs + hunt.idleSeconds * MS_PER_SECOND,
    },
  ];
  return sampleTimeline(timeline ?? totals, range, tickCount);
}
