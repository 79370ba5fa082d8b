/** A tile has 2⁵ rows, and each row is one 32-bit integer with a bit for each cell. */
const TILE_SHIFT = 5;
const TILE_SIDE_CELL_COUNT = 1 << TILE_SHIFT;
const TILE_MASK = TILE_SIDE_CELL_COUNT - 1;
/** Exceeds a region's tile count along one axis, so each key of `tilesByKey` is unique. */
const TILE_KEY_STRIDE = 32_768;

/** A set of grid cells, stored in square tiles that exist only where the set has a cell. */
export class CellSet {
  private readonly tilesByKey = new Map<number, Int32Array>();
  /** The tiles whose cells `settledCellCount` lacks. Counting is deferred to keep spans cheap. */
  private readonly changedTiles = new Set<Int32Array>();
  private settledCellCount = 0;

  /** Returns a function that adds one row's cells. It is valid until the next `countUnionWith`. */
  createSpanWriter(
    regionIndex: number,
  ): (row: number, firstColumn: number, lastColumn: number) => void {
    const regionKey = regionIndex * TILE_KEY_STRIDE * TILE_KEY_STRIDE;
    // Consecutive spans are mostly in one tile.
    let tileKey = NaN;
    let tile: Int32Array = new Int32Array(0);

    return (row, firstColumn, lastColumn) => {
      for (let column = firstColumn; column <= lastColumn; column = (column | TILE_MASK) + 1) {
        const key = (row >> TILE_SHIFT) * TILE_KEY_STRIDE + (column >> TILE_SHIFT);
        if (key !== tileKey) {
          tileKey = key;
          tile = this.openTile(regionKey + key);
        }
        const bitsToLast = lastColumn < (column | TILE_MASK) ? ~(-2 << lastColumn) : -1;
        const rowIndex = row & TILE_MASK;
        // A shift uses only the low five bits of its count, which are the column within the tile.
        tile[rowIndex] = (tile[rowIndex] ?? 0) | ((-1 << column) & bitsToLast);
      }
    };
  }

  /** The size of the union. Its cost depends on `other` and on the changes since the last call. */
  countUnionWith(other: CellSet): number {
    for (const tile of this.changedTiles) this.settledCellCount += countCells(tile);
    this.changedTiles.clear();

    let unionCount = this.settledCellCount;
    for (const [key, otherTile] of other.tilesByKey) {
      const tile = this.tilesByKey.get(key);
      otherTile.forEach((otherBits, rowIndex) => {
        unionCount += countBits(otherBits & ~(tile?.[rowIndex] ?? 0));
      });
    }
    return unionCount;
  }

  private openTile(key: number): Int32Array {
    const tile = this.tilesByKey.get(key) ?? new Int32Array(TILE_SIDE_CELL_COUNT);
    if (!this.changedTiles.has(tile)) {
      this.tilesByKey.set(key, tile);
      this.changedTiles.add(tile);
      this.settledCellCount -= countCells(tile);
    }
    return tile;
  }
}

function countCells(tile: Int32Array): number {
  return tile.reduce((cellCount, rowBits) => cellCount + countBits(rowBits), 0);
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
