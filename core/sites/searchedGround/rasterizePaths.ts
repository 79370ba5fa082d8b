import type { YieldToUi } from '../../time';
import { getOrCreateTile, getTileKey, type GridPoint, type TileMap } from './cellTiles';

// The cells whose centers lie between `start` and `end` are `round(start)` to `round(end) - 1`.
// `>> 5` is the tile of a cell, and `& 31` is its index in that tile. `<<` applies the same mask.

const CHUNK_POINT_COUNT = 600;
/** The least value of `deltaY`, which is a divisor. */
const MIN_DELTA_Y = 1e-4;

const { abs, max, min, round, sqrt } = Math;

/** Whether `tiles` has every cell in the bounding box of the edge's sweep. `top.y <= bottom.y`. */
function hasSweepBox(tiles: TileMap, top: GridPoint, bottom: GridPoint, radius: number): boolean {
  const endX = round(max(top.x, bottom.x) + radius);
  const firstY = round(top.y - radius);
  const endY = round(bottom.y + radius);
  for (let x = round(min(top.x, bottom.x) - radius); x < endX; x = (x | 31) + 1) {
    const spanBits = endX > (x | 31) ? -1 << x : (-1 << x) ^ (-1 << endX);
    for (let y = firstY; y < endY; y = (y | 31) + 1) {
      const tile = tiles.get(getTileKey(x >> 5, y >> 5));
      if (!tile) return false;
      const endIndex = endY > (y | 31) ? 32 : endY & 31;
      if (tile.fullRowCount >= endIndex) continue;
      const { rowBits } = tile;
      while (rowBits[tile.fullRowCount] === -1) tile.fullRowCount += 1;
      for (let index = max(y & 31, tile.fullRowCount); index < endIndex; index += 1) {
        if (spanBits & ~(rowBits[index] ?? 0)) return false;
      }
    }
  }
  return true;
}

/**
 * The sweep has one span in each row. Its west and east outlines each follow the circle at `top`,
 * a straight side, and the circle at `bottom`. The loop makes no call for a span, because without a
 * JIT that would double its cost. `top.y <= bottom.y`.
 */
function addSweep(tiles: TileMap, top: GridPoint, bottom: GridPoint, radius: number): void {
  // Measured from half a cell west of `originX`, each x is positive and `| 0` rounds it.
  const originX = round(min(top.x, bottom.x) - radius) - 1;
  const topX = top.x - originX + 0.5;
  const bottomX = bottom.x - originX + 0.5;
  const deltaY = max(bottom.y - top.y, MIN_DELTA_Y);
  const slope = (bottomX - topX) / deltaY;
  const squaredRadius = radius * radius;
  const halfWidth = radius * sqrt(1 + slope * slope);
  // South of a circle's center, where each straight side touches it.
  const westTangentY = (squaredRadius * slope) / halfWidth;
  const eastTangentY = -westTangentY;
  // Both sides are straight in the inner rows.
  const firstInnerRow = round(top.y + abs(westTangentY));
  const endInnerRow = round(top.y + deltaY - abs(westTangentY));

  let rowBits: Int32Array | null = null;
  let lastTileX = 0;
  const topRow = top.y - 0.5;
  const firstRow = round(top.y - radius);
  const endRow = round(bottom.y + radius);
  let westSideX = topX + (firstRow - topRow) * slope - halfWidth;
  let eastSideX = westSideX + 2 * halfWidth;
  for (let row = firstRow; row < endRow; row += 1, westSideX += slope, eastSideX += slope) {
    let westX = westSideX;
    let eastX = eastSideX;
    if (row < firstInnerRow) {
      const y = row - topRow;
      const halfChord = sqrt(abs(squaredRadius - y * y));
      if (y < westTangentY) westX = topX - halfChord;
      if (y < eastTangentY) eastX = topX + halfChord;
    }
    if (row >= endInnerRow) {
      const y = row - topRow - deltaY;
      const halfChord = sqrt(abs(squaredRadius - y * y));
      if (y > westTangentY) westX = bottomX - halfChord;
      if (y > eastTangentY) eastX = bottomX + halfChord;
    }

    const rowIndex = row & 31;
    const endX = originX + (eastX | 0);
    if (rowIndex === 0) rowBits = null;
    for (let x = originX + (westX | 0); x < endX; x = lastTileX + 1) {
      if (rowBits === null || lastTileX !== (x | 31)) {
        lastTileX = x | 31;
        rowBits = getOrCreateTile(tiles, x >> 5, row >> 5).rowBits;
      }
      const spanBits = endX > lastTileX ? -1 << x : (-1 << x) ^ (-1 << endX);
      rowBits[rowIndex] = (rowBits[rowIndex] ?? 0) | spanBits;
    }
  }
}

/** Adds the cells whose center is within `radius` cells of `paths` to `tiles`. */
export async function rasterizePaths(
  tiles: TileMap,
  paths: readonly GridPoint[][],
  radius: number,
  yieldToUi: YieldToUi,
): Promise<void> {
  let pointCount = 0;
  for (const path of paths) {
    let from: GridPoint | undefined;
    for (const to of path) {
      from ??= to;
      const top: GridPoint = from.y < to.y ? from : to;
      const bottom = top === to ? from : to;
      // On a site with many visits, most edges are on ground that `tiles` already has.
      if (!hasSweepBox(tiles, top, bottom, radius)) addSweep(tiles, top, bottom, radius);
      from = to;
      pointCount += 1;
      if (pointCount % CHUNK_POINT_COUNT === 0) await yieldToUi();
    }
  }
}
