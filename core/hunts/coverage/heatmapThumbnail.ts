import type { HeatmapCell } from './heatmapGrid';

const MAX_EMPTY_LINE_COUNT = 4;
/** Exceeds a region's column count, so the columns of two regions never overlap. */
const REGION_COLUMN_STRIDE = 1_000_000;

/** Unit squares for an SVG view box of `columnCount` by `rowCount`. Row 0 is the northernmost. */
export interface HeatmapThumbnail {
  columnCount: number;
  rowCount: number;
  cells: Pick<HeatmapCell, 'column' | 'row' | 'passCount'>[];
}

/** Shortens runs of empty rows and columns, so that fields far apart all stay visible. */
export function buildHeatmapThumbnail(cells: readonly HeatmapCell[]): HeatmapThumbnail {
  const getColumn = (cell: HeatmapCell): number =>
    cell.regionIndex * REGION_COLUMN_STRIDE + cell.column;
  const columnAxis = compactAxis(cells.map(getColumn));
  const rowAxis = compactAxis(cells.map(({ row }) => row));

  return {
    columnCount: columnAxis.lineCount,
    rowCount: rowAxis.lineCount,
    cells: cells.map((cell) => ({
      column: columnAxis.getCompactIndex(getColumn(cell)),
      row: rowAxis.lineCount - 1 - rowAxis.getCompactIndex(cell.row),
      passCount: cell.passCount,
    })),
  };
}

interface CompactAxis {
  lineCount: number;
  getCompactIndex(index: number): number;
}

function compactAxis(indexes: readonly number[]): CompactAxis {
  const compactIndexes = new Map<number, number>();
  let lineCount = 0;
  let previousIndex: number | null = null;
  for (const index of [...new Set(indexes)].sort((first, second) => first - second)) {
    const emptyLineCount = previousIndex === null ? 0 : index - previousIndex - 1;
    lineCount += Math.min(emptyLineCount, MAX_EMPTY_LINE_COUNT) + 1;
    compactIndexes.set(index, lineCount - 1);
    previousIndex = index;
  }
  return { lineCount, getCompactIndex: (index) => compactIndexes.get(index) ?? 0 };
}
