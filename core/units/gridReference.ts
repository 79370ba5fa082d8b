import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { polygon } from '@turf/helpers';
import { LatLon } from 'geodesy/osgridref.js';

import type { Position } from '../records/fields';

/**
 * An outline in the sea around Great Britain, its islands and the Isle of Man. The grid's own
 * rectangle also holds parts of Ireland and France, where its references are not used.
 */
const NATIONAL_GRID_AREA = polygon([
  [
    [-6.8, 49.8],
    [-2.5, 50.0],
    [1.0, 50.7],
    [1.6, 51.1],
    [2.2, 52.6],
    [0.0, 61.2],
    [-3.0, 61.0],
    [-8.8, 58.0],
    [-7.9, 56.5],
    [-6.5, 55.48],
    [-5.95, 55.27],
    [-5.3, 54.6],
    [-5.1, 54.0],
    [-5.9, 51.9],
    [-6.8, 49.8],
  ],
]);

/** Returns a ten-figure Ordnance Survey reference, or null outside Great Britain. */
export function formatGridReference({ lat, lon }: Position): string | null {
  if (!booleanPointInPolygon([lon, lat], NATIONAL_GRID_AREA)) return null;
  return new LatLon(lat, lon).toOsGrid().toString(10);
}

/** Five decimals resolve about 1 m. */
export function formatCoordinates({ lat, lon }: Position): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
