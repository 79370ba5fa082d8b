import { decodeSimplifiedTrack, type Coordinates } from '../../geo';
import { SWEEP_RADIUS_M } from '../../hunts';
import type { Hunt, Position } from '../../records';
import type { YieldToUi } from '../../time';
import type { GridPoint, TileMap } from './cellTiles';
import { rasterizePaths } from './rasterizePaths';

/** The width of the world. A cell is 0.6 m at the equator and 0.37 m at 52°. */
export const WORLD_CELL_COUNT = 2 ** 26;
const CELLS_PER_DEGREE = WORLD_CELL_COUNT / 360;
const RADIANS_PER_DEGREE = Math.PI / 180;
const CELLS_PER_RADIAN = CELLS_PER_DEGREE / RADIANS_PER_DEGREE;
const EQUATOR_LENGTH_M = 40_075_016.686;
/** Where Web Mercator ends. */
const MAX_LAT = 85;
/** Seven decimals resolve 1 cm, and halve the JSON that is sent to the map. */
const COORDINATE_SCALE = 1e7;

function toClampedRadians(lat: number): number {
  return Math.min(Math.max(lat, -MAX_LAT), MAX_LAT) * RADIANS_PER_DEGREE;
}

/** Web Mercator, in cells east of longitude 0 and south of the equator. */
export function projectToGrid({ lat, lon }: Position): GridPoint {
  return {
    x: lon * CELLS_PER_DEGREE,
    y: -Math.asinh(Math.tan(toClampedRadians(lat))) * CELLS_PER_RADIAN,
  };
}

export function unprojectFromGrid(x: number, y: number): Coordinates {
  const lon = x / CELLS_PER_DEGREE;
  const lat = Math.atan(Math.sinh(-y / CELLS_PER_RADIAN)) / RADIANS_PER_DEGREE;
  return [
    Math.round(lon * COORDINATE_SCALE) / COORDINATE_SCALE,
    Math.round(lat * COORDINATE_SCALE) / COORDINATE_SCALE,
  ];
}

/** Columns continue east past the antimeridian. */
function projectEastward({ lat, lon }: Position): GridPoint {
  return projectToGrid({ lat, lon: lon < 0 ? lon + 360 : lon });
}

/** Adds the cells that a hunt swept to `tiles`. */
export async function rasterizeTrack(
  tiles: TileMap,
  { bbox, simplifiedTrack }: Pick<Hunt, 'bbox' | 'simplifiedTrack'>,
  yieldToUi: YieldToUi,
): Promise<void> {
  if (!bbox) return;
  const [west, south, east] = bbox;
  const crossesAntimeridian = east < west;
  const project = crossesAntimeridian ? projectEastward : projectToGrid;
  const cellSizeM = (EQUATOR_LENGTH_M * Math.cos(toClampedRadians(south))) / WORLD_CELL_COUNT;
  const paths = decodeSimplifiedTrack(simplifiedTrack).map((segment) => segment.map(project));
  await rasterizePaths(tiles, paths, SWEEP_RADIUS_M / cellSizeM, yieldToUi);
}
