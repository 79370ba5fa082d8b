import { createLocalProjection, decodeSimplifiedTrack } from '../../geo';
import { SWEEP_RADIUS_M } from '../../hunts';
import { getBoundaryPolygons } from '../../permissions';
import type { Boundary, Hunt, Position } from '../../records';
import { mapChunks, type YieldToUi } from '../../time';
import {
  addTiles,
  countBits,
  getSpanBits,
  TILE_SIZE,
  type GridPoint,
  type TileMap,
} from './cellTiles';
import { rasterizePaths } from './rasterizePaths';

const CELL_SIZE_M = 0.5;
/** Cell centers in line with a lane or a hedge would round its width the same way along all of it. */
const GRID_ROTATION_RAD = 0.55;
const AREA_TOLERANCE = 0.01;
const MAX_CALIBRATION_COUNT = 3;
const RADIUS_LIMITS_M = { min: 0.8 * SWEEP_RADIUS_M, max: 1.5 * SWEEP_RADIUS_M };
const CHUNK_TILE_COUNT = 100;

type Span = [firstX: number, lastX: number];
type GridProjection = (position: Position) => GridPoint;

/** The union of the ground that the hunts of one site swept. */
export interface SearchedArea {
  addHunt(hunt: Pick<Hunt, 'simplifiedTrack' | 'areaM2'>, yieldToUi: YieldToUi): Promise<void>;
  /** Counts only the ground inside `boundary`, if there is one. */
  measureAreaM2(boundary: Boundary | null, yieldToUi: YieldToUi): Promise<number>;
}

function createGridProjection(origin: Position): GridProjection {
  const { toLocalPoint } = createLocalProjection(origin);
  const cosine = Math.cos(GRID_ROTATION_RAD) / CELL_SIZE_M;
  const sine = Math.sin(GRID_ROTATION_RAD) / CELL_SIZE_M;
  return (position) => {
    const { eastM, northM } = toLocalPoint(position);
    return { x: eastM * cosine - northM * sine, y: eastM * sine + northM * cosine };
  };
}

/** The cells of row `y` whose center is inside `ring`, which is closed. */
function listRingSpans(ring: readonly GridPoint[], y: number): Span[] {
  const centerY = y + 0.5;
  const crossings: number[] = [];
  ring.forEach((to, index) => {
    const from = ring[index - 1] ?? to;
    if (from.y > centerY === to.y > centerY) return;
    crossings.push(Math.round(from.x + ((to.x - from.x) * (centerY - from.y)) / (to.y - from.y)));
  });
  return crossings
    .sort((first, second) => first - second)
    .flatMap((x, index): Span[] => (index % 2 === 1 ? [[crossings[index - 1] ?? x, x - 1]] : []));
}

/** `getMask` selects the cells to count in row `y` of tile `column`. */
async function measureTilesM2(
  tiles: TileMap,
  yieldToUi: YieldToUi,
  getMask: (column: number, y: number) => number = () => ~0,
): Promise<number> {
  let cellCount = 0;
  await mapChunks([...tiles.values()], CHUNK_TILE_COUNT, yieldToUi, (chunk) => {
    for (const { column, row, rowBits } of chunk) {
      rowBits.forEach((bits, rowIndex) => {
        if (bits !== 0) cellCount += countBits(bits & getMask(column, row * TILE_SIZE + rowIndex));
      });
    }
  });
  return cellCount * CELL_SIZE_M ** 2;
}

/**
 * Simplification shortens a track, and a long hunt's most. So the radius is adjusted until `paths`
 * cover `areaM2`, which was measured on the full track.
 */
async function rasterizeCalibrated(
  paths: readonly GridPoint[][],
  areaM2: number,
  yieldToUi: YieldToUi,
): Promise<TileMap> {
  let radiusM = SWEEP_RADIUS_M;
  for (let calibrationCount = 0; ; calibrationCount += 1) {
    await yieldToUi();
    const tiles: TileMap = new Map();
    await rasterizePaths(tiles, paths, radiusM / CELL_SIZE_M, yieldToUi);
    const ratio = areaM2 / (await measureTilesM2(tiles, yieldToUi));
    const isCalibrated = Math.abs(ratio - 1) <= AREA_TOLERANCE;
    if (isCalibrated || calibrationCount === MAX_CALIBRATION_COUNT) return tiles;
    radiusM = Math.min(Math.max(radiusM * ratio, RADIUS_LIMITS_M.min), RADIUS_LIMITS_M.max);
  }
}

export function createSearchedArea(): SearchedArea {
  const tiles: TileMap = new Map();
  let projection: GridProjection | undefined;
  /** The first position becomes the grid's origin. */
  const project: GridProjection = (position) =>
    (projection ??= createGridProjection(position))(position);

  return {
    async addHunt({ simplifiedTrack, areaM2 }, yieldToUi) {
      const paths = decodeSimplifiedTrack(simplifiedTrack).map((segment) => segment.map(project));
      addTiles(tiles, await rasterizeCalibrated(paths, areaM2, yieldToUi));
    },

    measureAreaM2(boundary, yieldToUi) {
      if (!boundary) return measureTilesM2(tiles, yieldToUi);
      const rings = getBoundaryPolygons(boundary).map(({ coordinates: [ring] }) =>
        ring.map(([lon, lat]) => project({ lat, lon })),
      );
      const spansByY = new Map<number, Span[]>();
      return measureTilesM2(tiles, yieldToUi, (column, y) => {
        const spans = spansByY.get(y) ?? rings.flatMap((ring) => listRingSpans(ring, y));
        spansByY.set(y, spans);
        return spans.reduce((mask, span) => mask | getSpanBits(column, ...span), 0);
      });
    },
  };
}
