import { getPositionAtTime, type Position, type TrackPoint } from '@furrow/core';

import type { TimeRange } from './huntFigures';

/** `progress` runs from 0 at the hunt's start to 1 at its end. */
export function getTimeAtProgress({ startMs, endMs }: TimeRange, progress: number): number {
  return startMs + (endMs - startMs) * progress;
}

/** A time outside the range counts as its nearest end. */
export function getProgressAtTime({ startMs, endMs }: TimeRange, atMs: number): number {
  if (atMs >= endMs) return 1;
  if (atMs <= startMs) return 0;
  return (atMs - startMs) / (endMs - startMs);
}

/** The part of the trail that was walked during the range, with interpolated ends. */
export function sliceTrail(
  segments: readonly (readonly TrackPoint[])[],
  { startMs, endMs }: TimeRange,
): Position[][] {
  return segments
    .filter(
      (segment) =>
        segment.some(({ recordedAtMs }) => recordedAtMs > startMs) &&
        segment.some(({ recordedAtMs }) => recordedAtMs < endMs),
    )
    .map((segment) =>
      [
        getPositionAtTime([segment], startMs),
        ...segment.filter(({ recordedAtMs }) => recordedAtMs > startMs && recordedAtMs < endMs),
        getPositionAtTime([segment], endMs),
      ].filter((position) => position !== null),
    );
}
