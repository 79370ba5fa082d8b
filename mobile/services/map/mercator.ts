import type { Position } from '@furrow/core';

import type { ZoomExpression } from '../../adapters/map/mapSource';
import { MAX_ZOOM } from '../../adapters/map/mapView';

const EQUATOR_LENGTH_M = 40_075_016.686;
/** The width of the world at zoom 0, in Mapbox and in MapLibre. */
const WORLD_SIZE_POINTS = 512;

export interface ScreenPoint {
  x: number;
  y: number;
}

/** Web Mercator, in screen points east and south of latitude 0, longitude 0. */
export function projectToScreen({ lat, lon }: Position, zoom: number): ScreenPoint {
  const worldSize = WORLD_SIZE_POINTS * 2 ** zoom;
  return {
    x: (worldSize * lon) / 360,
    y: (-worldSize * Math.asinh(Math.tan((lat * Math.PI) / 180))) / (2 * Math.PI),
  };
}

export function getScreenDistance(start: ScreenPoint, end: ScreenPoint): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** A width or radius that spans `sizeM` on the ground at latitude `lat`, at every zoom. */
export function buildGroundSize(sizeM: number, lat: number): ZoomExpression {
  const sizeAtZoomZero =
    (sizeM * WORLD_SIZE_POINTS) / (EQUATOR_LENGTH_M * Math.cos((lat * Math.PI) / 180));
  return [
    'interpolate',
    ['exponential', 2],
    ['zoom'],
    0,
    sizeAtZoomZero,
    MAX_ZOOM,
    sizeAtZoomZero * 2 ** MAX_ZOOM,
  ];
}
