/** In cells. Each row of a tile is one 32-bit integer, whose lowest bit is the first column. */
export const TILE_SIZE = 32;
/** Over twice the greatest tile column, so that `getTileKey` is unique for negative columns too. */
const TILE_KEY_STRIDE = 2 ** 23;

/** In cells, with fractions. */
export interface GridPoint {
  x: number;
  y: number;
}

export interface Tile {
  column: number;
  row: number;
  rowBits: Int32Array;
  /** At least this many of the first rows have every cell. */
  fullRowCount: number;
}

/** A set of cells by `getTileKey`. A tile exists only where the set has a cell. */
export type TileMap = Map<number, Tile>;

export function getTileKey(column: number, row: number): number {
  return row * TILE_KEY_STRIDE + column;
}

export function getOrCreateTile(tiles: TileMap, column: number, row: number): Tile {
  const key = getTileKey(column, row);
  let tile = tiles.get(key);
  if (!tile) {
    tile = { column, row, rowBits: new Int32Array(TILE_SIZE), fullRowCount: 0 };
    tiles.set(key, tile);
  }
  return tile;
}

/** Sums the bits in pairs, then in fours, then in bytes. */
export function countBits(bits: number): number {
  const pairSums = bits - ((bits >>> 1) & 0x55555555);
  const nibbleSums = (pairSums & 0x33333333) + ((pairSums >>> 2) & 0x33333333);
  return Math.imul((nibbleSums + (nibbleSums >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** Returns whether `target` gained a cell. */
export function addRowBits(target: Int32Array, source: Int32Array): boolean {
  let addedBits = 0;
  for (let y = 0; y < TILE_SIZE; y += 1) {
    const bits = target[y] ?? 0;
    const unionBits = bits | (source[y] ?? 0);
    addedBits |= unionBits ^ bits;
    target[y] = unionBits;
  }
  return addedBits !== 0;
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
  return startIndex < endIndex ? (-1 << startIndex) ^ (-2 << (endIndex - 1)) : 0;
}
