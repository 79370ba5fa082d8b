import { degreesToRadians } from '@turf/helpers';

import { decodeSimplifiedTrack, wrapLongitude, type Coordinates } from '../../geo';
import { SWEEP_RADIUS_M } from '../../hunts';
import type { Position } from '../../records';
import type { YieldToUi } from '../../time';
import { rasterizePaths, type GridPoint, type TileMap } from './cellTiles';

/** The width of the world. A cell is 0.6 m at the equator and 0.37 m at 52°. */
export const WORLD_CELL_COUNT = 2 ** 26;
const EQUATOR_LENGTH_M = 40_075_016.686;
/** Where Web Mercator ends. */
const MAX_LAT = 85;
/** Seven decimals resolve 1 cm, and halve the JSON that is sent to the map. */
const COORDINATE_SCALE = 1e7;

function toClampedRadians(lat: number): number {
  return degreesToRadians(Math.min(Math.max(lat, -MAX_LAT), MAX_LAT));
}

/** Web Mercator, in cells east of longitude 0 and south of the equator. */
export function projectToGrid({ lat, lon }: Position): GridPoint {
  return {
    x: (WORLD_CELL_COUNT * lon) / 360,
    y: (-WORLD_CELL_COUNT * Math.asinh(Math.tan(toClampedRadians(lat)))) / (2 * Math.PI),
  };
}

export function unprojectFromGrid(x: number, y: number): Coordinates {
  const lon = (360 * x) / WORLD_CELL_COUNT;
  const lat = (Math.atan(Math.sinh((-2 * Math.PI * y) / WORLD_CELL_COUNT)) * 180) / Math.PI;
  return [
    Math.round(lon * COORDINATE_SCALE) / COORDINATE_SCALE,
    Math.round(lat * COORDINATE_SCALE) / COORDINATE_SCALE,
  ];
}

/** The cells that a hunt swept. Across the antimeridian, columns continue beyond the world's edge. */
export async function rasterizeTrack(
  simplifiedTrack: readonly string[],
  yieldToUi: YieldToUi,
): Promise<TileMap> {
  const segments = decodeSimplifiedTrack(simplifiedTrack);
  const origin = segments[0]?.[0];
  if (!origin) return new Map();

  const paths = segments.map((segment) =>
    segment.map(({ lat, lon }) =>
      projectToGrid({ lat, lon: origin.lon + wrapLongitude(lon - origin.lon) }),
    ),
  );
  const cellSizeM = (EQUATOR_LENGTH_M * Math.cos(toClampedRadians(origin.lat))) / WORLD_CELL_COUNT;
  return rasterizePaths(paths, SWEEP_RADIUS_M / cellSizeM, yieldToUi);
}
