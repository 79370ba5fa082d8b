import type { ProjectedEdge } from './regions';

/** How far the coil reaches to each side of the track. */
const SWEEP_RADIUS_M = 1;
/** A longer edge is scanned in pieces, because its bounding box grows with its length squared. */
const MAX_PIECE_LENGTH_M = 4;

/**
 * Visits, at least once, each cell whose center is within `SWEEP_RADIUS_M` of `edge`. The sweep is
 * convex, so its cells form one span in each row.
 */
export function visitSweptSpans(
  edge: ProjectedEdge,
  cellSizeM: number,
  visitSpan: (row: number, firstColumn: number, lastColumn: number) => void,
): void {
  const { from, to, lengthM } = edge;
  const pieceCount = Math.max(1, Math.ceil(lengthM / MAX_PIECE_LENGTH_M));
  const pieceEastM = (to.eastM - from.eastM) / pieceCount;
  const pieceNorthM = (to.northM - from.northM) / pieceCount;

  for (let pieceIndex = 0; pieceIndex < pieceCount; pieceIndex += 1) {
    const columns = getCellRange(from.eastM + pieceIndex * pieceEastM, pieceEastM, cellSizeM);
    const rows = getCellRange(from.northM + pieceIndex * pieceNorthM, pieceNorthM, cellSizeM);

    for (let row = rows.first; row <= rows.last; row += 1) {
      const northM = (row + 0.5) * cellSizeM;
      let { first, last } = columns;
      while (first <= last && !isSwept(edge, (first + 0.5) * cellSizeM, northM)) first += 1;
      while (first < last && !isSwept(edge, (last + 0.5) * cellSizeM, northM)) last -= 1;
      if (first <= last) visitSpan(row, first, last);
    }
  }
}

/** Where along `edge`, from 0 to 1, it is nearest to the given point. */
export function getNearestFraction(edge: ProjectedEdge, eastM: number, northM: number): number {
  const { from, to } = edge;
  const edgeEastM = to.eastM - from.eastM;
  const edgeNorthM = to.northM - from.northM;
  const dotProduct = (eastM - from.eastM) * edgeEastM + (northM - from.northM) * edgeNorthM;
  if (dotProduct <= 0) return 0;
  const squaredLength = edgeEastM * edgeEastM + edgeNorthM * edgeNorthM;
  return dotProduct < squaredLength ? dotProduct / squaredLength : 1;
}

function isSwept(edge: ProjectedEdge, eastM: number, northM: number): boolean {
  const { from, to } = edge;
  const fraction = getNearestFraction(edge, eastM, northM);
  const offsetEastM = eastM - from.eastM - fraction * (to.eastM - from.eastM);
  const offsetNorthM = northM - from.northM - fraction * (to.northM - from.northM);
  return offsetEastM * offsetEastM + offsetNorthM * offsetNorthM <= SWEEP_RADIUS_M * SWEEP_RADIUS_M;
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
