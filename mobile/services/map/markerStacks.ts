import type { Position } from '@furrow/core';

import type { GlyphName } from '../../constants/glyphs';
import { getScreenDistance, projectToScreen, type ScreenPoint } from './mercator';

/** Markers closer than this would overlap. */
const STACK_DISTANCE_POINTS = 30;
/** Half of the minimum touch target. */
const HIT_RADIUS_POINTS = 24;

export interface MapMarker {
  id: string;
  position: Position;
  glyph: GlyphName;
  accessibilityLabel: string;
}

/** Overlapping markers, drawn as `topMarker` with a count. */
export interface MarkerStack {
  topMarker: MapMarker;
  markers: MapMarker[];
}

/** The first of several overlapping `markers` is the top of their stack. */
export function stackMarkers(markers: readonly MapMarker[], zoom: number): MarkerStack[] {
  const entries: { point: ScreenPoint; stack: MarkerStack }[] = [];
  for (const marker of markers) {
    const point = projectToScreen(marker.position, zoom);
    const overlapped = entries.find(
      (entry) => getScreenDistance(entry.point, point) < STACK_DISTANCE_POINTS,
    );
    if (overlapped) overlapped.stack.markers.push(marker);
    else entries.push({ point, stack: { topMarker: marker, markers: [marker] } });
  }
  return entries.map(({ stack }) => stack);
}

/** The stacks within `radiusPoints` of `position` on screen, nearest first. */
export function findStacksNear(
  stacks: readonly MarkerStack[],
  position: Position,
  zoom: number,
  radiusPoints: number,
): MarkerStack[] {
  const origin = projectToScreen(position, zoom);
  return stacks
    .map((stack) => ({
      stack,
      distance: getScreenDistance(origin, projectToScreen(stack.topMarker.position, zoom)),
    }))
    .filter(({ distance }) => distance < radiusPoints)
    .sort((first, second) => first.distance - second.distance)
    .map(({ stack }) => stack);
}

/** Every marker under a finger at `position`, hidden ones included, nearest stack first. */
export function findPressedMarkers(
  stacks: readonly MarkerStack[],
  position: Position,
  zoom: number,
): MapMarker[] {
  return findStacksNear(stacks, position, zoom, HIT_RADIUS_POINTS).flatMap(
    ({ markers }) => markers,
  );
}
