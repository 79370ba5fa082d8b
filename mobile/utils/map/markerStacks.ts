import type { Position } from '@furrow/core';

import type { GlyphName } from '@furrow/theme';
import {
  getDistancePoints,
  getScreenDistance,
  projectToScreen,
  type ScreenPoint,
} from './mercator';

/** Markers closer than this would overlap. */
const STACK_DISTANCE_POINTS = 30;
/** Half of the minimum touch target. */
export const HIT_RADIUS_POINTS = 24;

export interface MapMarker {
  id: string;
  position: Position;
  glyph: GlyphName;
  /** Draws a numbered pill in place of the disc. */
  flag?: { flagNumber: number; isOpen: boolean };
  /** Lazy, because only the markers near the map's center get an annotation. */
  getAccessibilityLabel: () => string;
}

/** Overlapping markers, drawn as `topMarker` with a count. */
export interface MarkerStack {
  topMarker: MapMarker;
  markers: MapMarker[];
}

interface StackEntry {
  point: ScreenPoint;
  stack: MarkerStack;
}

/** The first of several overlapping `markers` is the top of their stack. */
export function stackMarkers(markers: readonly MapMarker[], zoom: number): MarkerStack[] {
  const stacks: MarkerStack[] = [];
  // A marker can overlap only the stacks in its own row of the screen and the two adjacent rows.
  const entriesByRow = new Map<number, StackEntry[]>();

  function findStack(row: number, point: ScreenPoint): MarkerStack | undefined {
    return entriesByRow
      .get(row)
      ?.find((entry) => getScreenDistance(entry.point, point) < STACK_DISTANCE_POINTS)?.stack;
  }

  function addStack(row: number, point: ScreenPoint, topMarker: MapMarker): void {
    const stack = { topMarker, markers: [topMarker] };
    stacks.push(stack);
    entriesByRow.set(row, [...(entriesByRow.get(row) ?? []), { point, stack }]);
  }

  for (const marker of markers) {
    const point = projectToScreen(marker.position, zoom);
    const row = Math.floor(point.y / STACK_DISTANCE_POINTS);
    const stack = findStack(row, point) ?? findStack(row - 1, point) ?? findStack(row + 1, point);
    if (stack) stack.markers.push(marker);
    else addStack(row, point, marker);
  }
  return stacks;
}

/** The stacks within `radiusPoints` of `position` on screen, nearest first. */
export function findStacksNear(
  stacks: readonly MarkerStack[],
  position: Position,
  zoom: number,
  radiusPoints: number,
): MarkerStack[] {
  return stacks
    .map((stack) => ({
      stack,
      distance: getDistancePoints(position, stack.topMarker.position, zoom),
    }))
    .filter(({ distance }) => distance < radiusPoints)
    .sort((first, second) => first.distance - second.distance)
    .map(({ stack }) => stack);
}

/** The markers of every stack within `HIT_RADIUS_POINTS` of `position`, nearest stack first. */
export function findPressedMarkers(
  stacks: readonly MarkerStack[],
  position: Position,
  zoom: number,
): MapMarker[] {
  return findStacksNear(stacks, position, zoom, HIT_RADIUS_POINTS).flatMap(
    ({ markers }) => markers,
  );
}
