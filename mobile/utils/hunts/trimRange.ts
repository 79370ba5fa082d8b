import {
  computeBoundingBox,
  hasPosition,
  MS_PER_MINUTE,
  type Departure,
  type AccurateFix,
} from '@furrow/core';

import { isNearBounds } from './huntBounds';
import type { HuntEvent } from './huntEvents';
import type { TimeRange } from './huntFigures';

const SHORT_HUNT_MS = 5 * MS_PER_MINUTE;
const SHORT_STEP_MS = 5000;

export type RangeEdge = keyof TimeRange;

function getStepMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs < SHORT_HUNT_MS ? SHORT_STEP_MS : MS_PER_MINUTE;
}

function isWithinRange({ startMs, endMs }: TimeRange, atMs: number): boolean {
  return atMs >= startMs && atMs <= endMs;
}

/** Rounds `atMs` to a step. The result stays inside `fullRange` and keeps at least one step. */
export function moveEdge(
  fullRange: TimeRange,
  range: TimeRange,
  edge: RangeEdge,
  atMs: number,
): TimeRange {
  const stepMs = getStepMs(fullRange);
  const isInside = atMs > fullRange.startMs && atMs < fullRange.endMs;
  const roundedMs = isInside ? Math.round(atMs / stepMs) * stepMs : atMs;
  const edgeMs =
    edge === 'startMs'
      ? Math.max(fullRange.startMs, Math.min(roundedMs, range.endMs - stepMs))
      : Math.min(fullRange.endMs, Math.max(roundedMs, range.startMs + stepMs));
  return edgeMs === range[edge] ? range : { ...range, [edge]: edgeMs };
}

/** The first whole step after (1) or before (-1) `atMs`. */
export function getAdjacentStepMs(fullRange: TimeRange, atMs: number, direction: 1 | -1): number {
  const stepMs = getStepMs(fullRange);
  const stepIndex = direction === 1 ? Math.floor(atMs / stepMs) : Math.ceil(atMs / stepMs);
  return (stepIndex + direction) * stepMs;
}

/** Skips a departure that most of `events` follow, since that one was the way to the field. */
export function selectDeparture(
  departures: readonly Departure[],
  fullRange: TimeRange,
  events: readonly HuntEvent[],
): Departure | undefined {
  return departures.find(({ atMs }) => {
    const laterCount = events.filter(({ createdAt }) => Date.parse(createdAt) > atMs).length;
    return atMs >= fullRange.startMs + getStepMs(fullRange) && laterCount <= events.length / 2;
  });
}

export function selectKeptFixes(fixes: readonly AccurateFix[], range: TimeRange): AccurateFix[] {
  return fixes.filter(({ recordedAtMs }) => isWithinRange(range, recordedAtMs));
}

/** The events whose pin would reveal the erased trail: logged outside `range`, away from the rest. */
export function selectEventsOnErasedTrail(
  events: readonly HuntEvent[],
  fixes: readonly AccurateFix[],
  range: TimeRange,
): HuntEvent[] {
  const keptBounds = computeBoundingBox(selectKeptFixes(fixes, range));
  return events
    .filter(hasPosition)
    .filter(({ createdAt }) => !isWithinRange(range, Date.parse(createdAt)))
    .filter((event) => !keptBounds || !isNearBounds(keptBounds, event));
}
