/** Each row of a tile is one 32-bit integer, with a bit for each cell. */
const TILE_SIDE_CELL_COUNT = 32;
/** Exceeds a region's tile count along one axis, so each key of `tilesByKey` is unique. */
const TILE_KEY_STRIDE = 32_768;

/** A set of grid cells, stored in square tiles that exist only where the set has a cell. */
export class CellSet {
  private cellCount = 0;
  private readonly tilesByKey = new Map<number, Int32Array>();

  addSpan(regionIndex: number, row: number, firstColumn: number, lastColumn: number): void {
    const tileRow = Math.floor(row / TILE_SIDE_CELL_COUNT);
    const rowIndex = row - tileRow * TILE_SIDE_CELL_COUNT;

    let column = firstColumn;
    while (column <= lastColumn) {
      const tileColumn = Math.floor(column / TILE_SIDE_CELL_COUNT);
      const tile = this.getOrCreateTile(regionIndex, tileRow, tileColumn);
      const tileFirstColumn = tileColumn * TILE_SIDE_CELL_COUNT;
      const endColumn = Math.min(lastColumn + 1, tileFirstColumn + TILE_SIDE_CELL_COUNT);
      const spanBits = buildBitMask(column - tileFirstColumn, endColumn - column);
      const rowBits = tile[rowIndex] ?? 0;
      this.cellCount += countBits(spanBits & ~rowBits);
      tile[rowIndex] = rowBits | spanBits;
      column = endColumn;
    }
  }

  /** The size of the union. Its cost depends on `other` only. */
  countUnionWith(other: CellSet): number {
    let unionCount = this.cellCount;
    for (const [key, otherTile] of other.tilesByKey) {
      const tile = this.tilesByKey.get(key);
      otherTile.forEach((otherBits, rowIndex) => {
        unionCount += countBits(otherBits & ~(tile?.[rowIndex] ?? 0));
      });
    }
    return unionCount;
  }

  private getOrCreateTile(regionIndex: number, tileRow: number, tileColumn: number): Int32Array {
    const key = (regionIndex * TILE_KEY_STRIDE + tileRow) * TILE_KEY_STRIDE + tileColumn;
    let tile = this.tilesByKey.get(key);
    if (!tile) {
      tile = new Int32Array(TILE_SIDE_CELL_COUNT);
      this.tilesByKey.set(key, tile);
    }
    return tile;
  }
}

/** `bitCount`, from 1 to 32, consecutive one bits that start at `firstBitIndex`. */
export function buildBitMask(firstBitIndex: number, bitCount: number): number {
  return (~0 >>> (32 - bitCount)) << firstBitIndex;
}

export function countBits(bits: number): number {
  let bitCount = 0;
  // Each step clears the lowest one bit.
  for (let remainingBits = bits; remainingBits !== 0; remainingBits &= remainingBits - 1) {
    bitCount += 1;
  }
  return bitCount;
}
