import { wrapLongitude, type BoundingBox, type Position } from '@furrow/core';

import type { ZoomExpression } from '../../adapters/map/mapSource';
import { MAX_ZOOM, type CameraTarget } from '../../adapters/map/mapView';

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

/** The distance on screen between two positions, measured the short way around the globe. */
export function getDistancePoints(start: Position, end: Position, zoom: number): number {
  const nearEnd = { lat: end.lat, lon: start.lon + wrapLongitude(end.lon - start.lon) };
  return getScreenDistance(projectToScreen(start, zoom), projectToScreen(nearEnd, zoom));
}

/** The bounds of a frame of `width` by `height` points at the center of the map. */
export function getFrameBounds(
  { center, zoom }: Required<CameraTarget>,
  { width, height }: { width: number; height: number },
): BoundingBox {
  const worldSize = WORLD_SIZE_POINTS * 2 ** zoom;
  const { y: centerY } = projectToScreen(center, zoom);
  const getLat = (y: number): number =>
    (Math.atan(Math.sinh((-2 * Math.PI * y) / worldSize)) * 180) / Math.PI;
  const [south, north] = [getLat(centerY + height / 2), getLat(centerY - height / 2)];
  if (width >= worldSize) return [-180, south, 180, north];

  const halfSpanDeg = (180 * width) / worldSize;
  const west = wrapLongitude(center.lon - halfSpanDeg);
  return [west, south, wrapLongitude(center.lon + halfSpanDeg), north];
}

/** `west` is greater than `east` for bounds that cross the antimeridian. */
export function getBoundsCenter([west, south, east, north]: BoundingBox): Position {
  const spanDeg = west > east ? east - west + 360 : east - west;
  return { lat: (south + north) / 2, lon: wrapLongitude(west + spanDeg / 2) };
}

export function getPointsPerMeter(lat: number, zoom: number): number {
  return (WORLD_SIZE_POINTS * 2 ** zoom) / (EQUATOR_LENGTH_M * Math.cos((lat * Math.PI) / 180));
}

/** The screen points per degree of longitude (`x`) and of latitude (`y`) around latitude `lat`. */
export function getPointsPerDegree(lat: number, zoom: number): ScreenPoint {
  const x = (WORLD_SIZE_POINTS * 2 ** zoom) / 360;
  return { x, y: x / Math.cos((lat * Math.PI) / 180) };
}

/** A width or radius that spans `sizeM` on the ground at latitude `lat`, at every zoom. */
export function buildGroundSize(sizeM: number, lat: number): ZoomExpression {
  const sizeAtZoomZero = sizeM * getPointsPerMeter(lat, 0);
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
