import { degreesToRadians, lengthToDegrees } from '@turf/helpers';

import type { BoundingBox, Position } from '../records/fields';
import { wrapLongitude } from './longitude';

/** As in GeoJSON, west is greater than east when the box crosses the antimeridian. */
export function computeBoundingBox(positions: readonly Position[]): BoundingBox | null {
  const [first] = positions;
  if (!first) return null;

  const getOffsetDeg = (lon: number): number => wrapLongitude(lon - first.lon);
  let [west, south, east, north] = [first.lon, first.lat, first.lon, first.lat];
  for (const { lat, lon } of positions) {
    if (getOffsetDeg(lon) < getOffsetDeg(west)) west = lon;
    if (getOffsetDeg(lon) > getOffsetDeg(east)) east = lon;
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

export function expandBoundingBox(bbox: BoundingBox, marginM: number): BoundingBox {
  const [west, south, east, north] = bbox;
  const latMarginDeg = lengthToDegrees(marginM, 'meters');
  const expandedSouth = Math.max(south - latMarginDeg, -90);
  const expandedNorth = Math.min(north + latMarginDeg, 90);
  const highestLat = Math.max(-expandedSouth, expandedNorth);
  const lonMarginDeg = latMarginDeg / Math.cos(degreesToRadians(highestLat));

  if (getEastwardSpanDeg(west, east) + 2 * lonMarginDeg >= 360) {
    return [-180, expandedSouth, 180, expandedNorth];
  }
  const expandedWest = wrapLongitude(west - lonMarginDeg);
  return [expandedWest, expandedSouth, wrapLongitude(east + lonMarginDeg), expandedNorth];
}

export function getBoundingBoxAround({ lat, lon }: Position, radiusM: number): BoundingBox {
  return expandBoundingBox([lon, lat, lon, lat], radiusM);
}

export function doBoundingBoxesIntersect(first: BoundingBox, second: BoundingBox): boolean {
  // Without a JIT, destructuring an array allocates an iterator.
  if (first[1] > second[3] || second[1] > first[3]) return false;
  return containsLongitude(first, second[0]) || containsLongitude(second, first[0]);
}

function containsLongitude(bbox: BoundingBox, lon: number): boolean {
  return getEastwardSpanDeg(bbox[0], lon) <= getEastwardSpanDeg(bbox[0], bbox[2]);
}

function getEastwardSpanDeg(fromLon: number, toLon: number): number {
  return toLon >= fromLon ? toLon - fromLon : toLon - fromLon + 360;
}
