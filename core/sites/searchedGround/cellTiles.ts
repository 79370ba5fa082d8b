import { buildBitMask } from '../../hunts/coverage/cellSet';
import { SWEEP_RADIUS_M, visitSweptSpans } from '../../hunts/coverage/sweptCells';
import { mapChunks, type YieldToUi } from '../../time';

/** In cells. Each row of a tile is one 32-bit integer, whose lowest bit is the first column. */
export const TILE_SIZE = 32;
/** Over twice the greatest tile column, so that `getTileKey` is unique for negative columns too. */
const TILE_KEY_STRIDE = 2 ** 23;
const CHUNK_EDGE_COUNT = 200;

/** In cells, with fractions. */
export interface GridPoint {
  x: number;
  y: number;
}

export interface Tile {
  column: number;
  row: number;
  rowBits: Int32Array;
}

/** A set of cells by `getTileKey`. A tile exists only where the set has a cell. */
export type TileMap = Map<number, Tile>;

export function getTileKey(column: number, row: number): number {
  return row * TILE_KEY_STRIDE + column;
}

function getOrCreateTile(tiles: TileMap, column: number, row: number): Tile {
  const key = getTileKey(column, row);
  let tile = tiles.get(key);
  if (!tile) {
    tile = { column, row, rowBits: new Int32Array(TILE_SIZE) };
    tiles.set(key, tile);
  }
  return tile;
}

export function addRowBits(target: Int32Array, source: Int32Array): void {
  for (let y = 0; y < TILE_SIZE; y += 1) target[y] = (target[y] ?? 0) | (source[y] ?? 0);
}

export function addTiles(target: TileMap, source: TileMap): void {
  for (const { column, row, rowBits } of source.values()) {
    addRowBits(getOrCreateTile(target, column, row).rowBits, rowBits);
  }
}

/** The bits of the cells from `firstX` to `lastX` that are in tile `column`. */
export function getSpanBits(column: number, firstX: number, lastX: number): number {
  const startIndex = Math.max(firstX - column * TILE_SIZE, 0);
  const endIndex = Math.min(lastX + 1 - column * TILE_SIZE, TILE_SIZE);
  return startIndex < endIndex ? buildBitMask(startIndex, endIndex - startIndex) : 0;
}

/** The cells whose center is within `radiusCells` of `paths`. */
export async function rasterizePaths(
  paths: readonly GridPoint[][],
  radiusCells: number,
  yieldToUi: YieldToUi,
): Promise<TileMap> {
  const tiles: TileMap = new Map();
  // `visitSweptSpans` has a fixed radius, so the grid is scaled to match it.
  const cellSizeM = SWEEP_RADIUS_M / radiusCells;
  const edges = paths.flatMap((path) =>
    path
      .map(({ x, y }) => ({ eastM: x * cellSizeM, northM: y * cellSizeM }))
      .map((to, index, points) => ({ from: points[index - 1] ?? to, to })),
  );

  function addSpan(y: number, firstX: number, lastX: number): void {
    const row = Math.floor(y / TILE_SIZE);
    const rowIndex = y - row * TILE_SIZE;
    for (let column = Math.floor(firstX / TILE_SIZE); column * TILE_SIZE <= lastX; column += 1) {
      const { rowBits } = getOrCreateTile(tiles, column, row);
      rowBits[rowIndex] = (rowBits[rowIndex] ?? 0) | getSpanBits(column, firstX, lastX);
    }
  }

  await yieldToUi();
  await mapChunks(edges, CHUNK_EDGE_COUNT, yieldToUi, (chunk) => {
    for (const edge of chunk) visitSweptSpans(edge, cellSizeM, addSpan);
  });
  return tiles;
}
