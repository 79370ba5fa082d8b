import type { ProjectedEdge } from './regions';

/** How far the coil reaches to each side of the track. */
const SWEEP_RADIUS_M = 1;
/** A longer edge is scanned in pieces, because its bounding box grows with its length squared. */
const MAX_PIECE_LENGTH_M = 4;

/** `fraction` (0 to 1) locates the point of the edge that is nearest to the cell's center. */
type CellVisitor = (column: number, row: number, fraction: number) => void;

/** Visits, at least once, each cell whose center is within `SWEEP_RADIUS_M` of the edge. */
export function visitSweptCells(
  { from, to, lengthM }: ProjectedEdge,
  cellSizeM: number,
  visitCell: CellVisitor,
): void {
  const edgeEastM = to.eastM - from.eastM;
  const edgeNorthM = to.northM - from.northM;
  const squaredLength = Math.max(edgeEastM ** 2 + edgeNorthM ** 2, Number.EPSILON);
  const pieceCount = Math.max(1, Math.ceil(lengthM / MAX_PIECE_LENGTH_M));
  const pieceEastM = edgeEastM / pieceCount;
  const pieceNorthM = edgeNorthM / pieceCount;

  for (let pieceIndex = 0; pieceIndex < pieceCount; pieceIndex += 1) {
    const columns = getCellRange(from.eastM + pieceIndex * pieceEastM, pieceEastM, cellSizeM);
    const rows = getCellRange(from.northM + pieceIndex * pieceNorthM, pieceNorthM, cellSizeM);

    for (let row = rows.first; row <= rows.last; row += 1) {
      const cellNorthM = (row + 0.5) * cellSizeM - from.northM;
      for (let column = columns.first; column <= columns.last; column += 1) {
        const cellEastM = (column + 0.5) * cellSizeM - from.eastM;
        const dotProduct = cellEastM * edgeEastM + cellNorthM * edgeNorthM;
        const fraction = Math.min(1, Math.max(0, dotProduct / squaredLength));
        const offsetEastM = cellEastM - fraction * edgeEastM;
        const offsetNorthM = cellNorthM - fraction * edgeNorthM;
        const squaredDistance = offsetEastM * offsetEastM + offsetNorthM * offsetNorthM;
        if (squaredDistance <= SWEEP_RADIUS_M * SWEEP_RADIUS_M) visitCell(column, row, fraction);
      }
    }
  }
}

/** Along one axis, the cells whose center is within reach of `startM` to `startM + deltaM`. */
function getCellRange(
  startM: number,
  deltaM: number,
  cellSizeM: number,
): { first: number; last: number } {
  const minM = Math.min(startM, startM + deltaM) - SWEEP_RADIUS_M;
  const maxM = Math.max(startM, startM + deltaM) + SWEEP_RADIUS_M;
  return { first: Math.floor(minM / cellSizeM + 0.5), last: Math.floor(maxM / cellSizeM - 0.5) };
}
