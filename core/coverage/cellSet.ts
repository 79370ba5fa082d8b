const TILE_SIDE_CELL_COUNT = 32;
/** More tiles than a region has along one axis, which makes each tile's key unique. */
const TILE_KEY_STRIDE = 2 ** 15;

/** A set of grid cells, stored in square tiles that exist only where the set has a cell. */
export class CellSet {
  size = 0;
  private readonly tilesByKey = new Map<number, Uint8Array>();

  has(regionIndex: number, column: number, row: number): boolean {
    const tile = this.tilesByKey.get(getTileKey(regionIndex, column, row));
    return tile?.[getIndexInTile(column, row)] === 1;
  }

  add(regionIndex: number, column: number, row: number): void {
    const key = getTileKey(regionIndex, column, row);
    let tile = this.tilesByKey.get(key);
    if (!tile) {
      tile = new Uint8Array(TILE_SIDE_CELL_COUNT * TILE_SIDE_CELL_COUNT);
      this.tilesByKey.set(key, tile);
    }
    const index = getIndexInTile(column, row);
    if (tile[index] === 1) return;
    tile[index] = 1;
    this.size += 1;
  }
}

function getTileIndex(cellIndex: number): number {
  return Math.floor(cellIndex / TILE_SIDE_CELL_COUNT);
}

function getTileKey(regionIndex: number, column: number, row: number): number {
  return (
    (regionIndex * TILE_KEY_STRIDE + getTileIndex(row)) * TILE_KEY_STRIDE + getTileIndex(column)
  );
}

function getIndexInTile(column: number, row: number): number {
  const columnInTile = column - getTileIndex(column) * TILE_SIDE_CELL_COUNT;
  const rowInTile = row - getTileIndex(row) * TILE_SIDE_CELL_COUNT;
  return rowInTile * TILE_SIDE_CELL_COUNT + columnInTile;
}
