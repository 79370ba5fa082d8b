import {
  getBoundingBoxAround,
  getDistanceM,
  type BoundingBox,
  type OptionalPosition,
  type Position,
} from '@furrow/core';

import type { MapViewport } from '../../adapters/map/mapView';

/** Below this zoom a field is a few points wide, and the viewport can hold the whole history. */
const MIN_ZOOM = 12;
const RADIUS_RATIO = 2;
const MAX_RADIUS_RATIO = 6;

/** The viewport and a margin around it. The live map loads only the records inside it. */
export interface QueryArea {
  center: Position;
  radiusM: number;
  bbox: BoundingBox;
}

/**
 * Returns `currentArea` itself while it covers `viewport` and is within `MAX_RADIUS_RATIO`, so most
 * camera frames cause no query.
 */
export function getQueryArea(
  currentArea: QueryArea | null,
  { center, zoom, bounds: [west, south] }: MapViewport,
): QueryArea | null {
  if (zoom < MIN_ZOOM) return null;

  const viewportRadiusM = getDistanceM(center, { lat: south, lon: west });
  if (currentArea) {
    const coversViewport =
      getDistanceM(currentArea.center, center) + viewportRadiusM <= currentArea.radiusM;
    const isOversized = currentArea.radiusM > viewportRadiusM * MAX_RADIUS_RATIO;
    if (coversViewport && !isOversized) return currentArea;
  }
  const radiusM = viewportRadiusM * RADIUS_RATIO;
  return { center, radiusM, bbox: getBoundingBoxAround(center, radiusM) };
}

/** The records whose position is inside `area.bbox`. It runs over every find at launch. */
export function filterByArea<T extends Pick<OptionalPosition, 'lat' | 'lon'>>(
  records: readonly T[],
  { bbox: [west, south, east, north] }: QueryArea,
): (T & Position)[] {
  const crossesAntimeridian = west > east;
  return records.filter((record): record is T & Position => {
    const { lat, lon } = record;
    if (lat === null || lon === null || lat < south || lat > north) return false;
    return crossesAntimeridian ? lon >= west || lon <= east : lon >= west && lon <= east;
  });
}
