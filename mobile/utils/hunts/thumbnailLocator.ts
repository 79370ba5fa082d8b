import {
  createLocalProjection,
  HEATMAP_CELL_SIZE_M,
  type HeatmapCell,
  type HeatmapThumbnail,
  type Position,
} from '@furrow/core';

/** A findspot can be this many rows or columns from the swept ones, nearest first. */
const LINE_OFFSETS = [0, -1, 1, -2, 2, -3, 3, -4, 4, -5, 5];

type GridIndex = Pick<HeatmapCell, 'column' | 'row'>;

interface RegionIndex {
  referenceCell: HeatmapCell;
  thumbnailColumns: Map<number, number>;
  thumbnailRows: Map<number, number>;
}

function findNearestLine(thumbnailLines: Map<number, number>, index: number): number | undefined {
  return LINE_OFFSETS.map((offset) => thumbnailLines.get(index + offset)).find(
    (line) => line !== undefined,
  );
}

function locateInRegion(region: RegionIndex, position: Position): GridIndex | null {
  const { referenceCell, thumbnailColumns, thumbnailRows } = region;
  const [southWestCorner = position] = referenceCell.corners;
  const { eastM, northM } = createLocalProjection(southWestCorner).toLocalPoint(position);
  const column = findNearestLine(
    thumbnailColumns,
    referenceCell.column + Math.floor(eastM / HEATMAP_CELL_SIZE_M),
  );
  const row = findNearestLine(
    thumbnailRows,
    referenceCell.row + Math.floor(northM / HEATMAP_CELL_SIZE_M),
  );
  return column === undefined || row === undefined ? null : { column, row };
}

/**
 * `thumbnail` must be built from `cells`. The returned function gives the square of `thumbnail` at a
 * position, or null for a position off the searched ground.
 */
export function createThumbnailLocator(
  cells: readonly HeatmapCell[],
  thumbnail: HeatmapThumbnail,
): (position: Position) => GridIndex | null {
  const regions = new Map<number, RegionIndex>();
  cells.forEach((cell, index) => {
    const { column, row } = thumbnail.cells[index] ?? cell;
    const region: RegionIndex = regions.get(cell.regionIndex) ?? {
      referenceCell: cell,
      thumbnailColumns: new Map(),
      thumbnailRows: new Map(),
    };
    region.thumbnailColumns.set(cell.column, column);
    region.thumbnailRows.set(cell.row, row);
    regions.set(cell.regionIndex, region);
  });

  return (position) =>
    Array.from(regions.values(), (region) => locateInRegion(region, position)).find(Boolean) ??
    null;
}
