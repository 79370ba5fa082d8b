const TILE_SIDE_CELL_COUNT = 32;
/** More tiles than a region has along one axis, which makes each tile's key unique. */
const TILE_KEY_STRIDE = 32_768;

/** A set of grid cells, stored in square tiles that exist only where the set has a cell. */
export class CellSet {
  private cellCount = 0;
  private readonly tilesByKey = new Map<number, Uint8Array>();

  addSpan(regionIndex: number, row: number, firstColumn: number, lastColumn: number): void {
    const tileRow = Math.floor(row / TILE_SIDE_CELL_COUNT);
    const rowStartIndex = (row - tileRow * TILE_SIDE_CELL_COUNT) * TILE_SIDE_CELL_COUNT;

    let column = firstColumn;
    while (column <= lastColumn) {
      const tileColumn = Math.floor(column / TILE_SIDE_CELL_COUNT);
      const tile = this.getOrCreateTile(regionIndex, tileRow, tileColumn);
      const tileFirstColumn = tileColumn * TILE_SIDE_CELL_COUNT;
      const endColumn = Math.min(lastColumn + 1, tileFirstColumn + TILE_SIDE_CELL_COUNT);
      for (; column < endColumn; column += 1) {
        const index = rowStartIndex + column - tileFirstColumn;
        if (tile[index] === 0) this.cellCount += 1;
        tile[index] = 1;
      }
    }
  }

  /** The size of the union. Its cost depends on `other` only. */
  countUnionWith(other: CellSet): number {
    let unionCount = this.cellCount;
    for (const [key, otherTile] of other.tilesByKey) {
      const tile = this.tilesByKey.get(key);
      for (let index = 0; index < otherTile.length; index += 1) {
        if (otherTile[index] === 1 && tile?.[index] !== 1) unionCount += 1;
      }
    }
    return unionCount;
  }

  private getOrCreateTile(regionIndex: number, tileRow: number, tileColumn: number): Uint8Array {
    const key = (regionIndex * TILE_KEY_STRIDE + tileRow) * TILE_KEY_STRIDE + tileColumn;
    let tile = this.tilesByKey.get(key);
    if (!tile) {
      tile = new Uint8Array(TILE_SIDE_CELL_COUNT * TILE_SIDE_CELL_COUNT);
      this.tilesByKey.set(key, tile);
    }
    return tile;
  }
}
