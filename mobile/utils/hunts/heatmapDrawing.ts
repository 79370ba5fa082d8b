import type { HeatmapThumbnail } from '@furrow/core';

const MAX_COLUMN_COUNT = 48;
const MAX_ROW_COUNT = 19;
/** The last level also covers every higher `passCount`. */
const PASS_LEVELS = [1, 2, 3, 4];

/** Enlarges each square of `paths` and, with a round join, rounds its corners. */
export const HEATMAP_STROKE_WIDTH = 0.36;

export interface HeatmapDrawing {
  columnCount: number;
  rowCount: number;
  /** A heatmap that is taller than wide is rotated clockwise, so north points right. */
  isRotated: boolean;
  /** One SVG path for each of 1, 2, 3, and 4 or more passes. */
  paths: string[];
  /** The center of a thumbnail's cell, in the units of `paths`. */
  projectCell(cell: { column: number; row: number }): { x: number; y: number };
}

interface Block {
  column: number;
  row: number;
  cellCount: number;
  passCount: number;
}

function rotateClockwise({ columnCount, rowCount, cells }: HeatmapThumbnail): HeatmapThumbnail {
  return {
    columnCount: rowCount,
    rowCount: columnCount,
    cells: cells.map(({ column, row, passCount }) => ({
      column: rowCount - 1 - row,
      row: column,
      passCount,
    })),
  };
}

function mergeIntoBlocks(cells: HeatmapThumbnail['cells'], blockSize: number): Block[] {
  const blocksByIndex = new Map<number, Block>();
  for (const cell of cells) {
    const column = Math.floor(cell.column / blockSize);
    const row = Math.floor(cell.row / blockSize);
    const index = row * MAX_COLUMN_COUNT + column;
    const block = blocksByIndex.get(index) ?? { column, row, cellCount: 0, passCount: 0 };
    block.cellCount += 1;
    block.passCount += cell.passCount;
    blocksByIndex.set(index, block);
  }
  return [...blocksByIndex.values()];
}

function getPassLevel({ passCount, cellCount }: Block): number {
  return Math.min(Math.round(passCount / cellCount), PASS_LEVELS.length);
}

/**
 * Merges cells into blocks that show the mean of their swept cells, so that the size of the drawing
 * does not grow with the hunt.
 */
export function buildHeatmapDrawing(thumbnail: HeatmapThumbnail): HeatmapDrawing {
  const isRotated = thumbnail.rowCount > thumbnail.columnCount;
  const { columnCount, rowCount, cells } = isRotated ? rotateClockwise(thumbnail) : thumbnail;
  const blockSize = Math.ceil(
    Math.max(columnCount / MAX_COLUMN_COUNT, rowCount / MAX_ROW_COUNT, 1),
  );
  const blocks = mergeIntoBlocks(cells, blockSize);

  return {
    columnCount: Math.ceil(columnCount / blockSize),
    rowCount: Math.ceil(rowCount / blockSize),
    isRotated,
    paths: PASS_LEVELS.map((level) =>
      blocks
        .filter((block) => getPassLevel(block) === level)
        .map(({ column, row }) => `M${column + 0.25} ${row + 0.25}h.5v.5h-.5z`)
        .join(''),
    ),
    projectCell: ({ column, row }) => ({
      x: (isRotated ? columnCount - row - 0.5 : column + 0.5) / blockSize,
      y: ((isRotated ? column : row) + 0.5) / blockSize,
    }),
  };
}
