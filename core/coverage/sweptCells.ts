import type { ProjectedEdge } from './regions';

/** How far the coil reaches to each side of the track. */
const SWEEP_RADIUS_M = 1;

/**
 * Visits each cell whose center is within `SWEEP_RADIUS_M` of `edge`. The sweep is
 * convex, so its cells form one span in each row.
 */
export function visitSweptSpans(
  edge: ProjectedEdge,
  cellSizeM: number,
  visitSpan: (row: number, firstColumn: number, lastColumn: number) => void,
): void {
  const { from, to } = edge;
  const firstRow = getFirstCell(Math.min(from.northM, to.northM) - SWEEP_RADIUS_M, cellSizeM);
  const lastRow = getLastCell(Math.max(from.northM, to.northM) + SWEEP_RADIUS_M, cellSizeM);

  for (let row = firstRow; row <= lastRow; row += 1) {
    const northM = (row + 0.5) * cellSizeM;
    const firstColumn = getFirstCell(getOutlineEastM(edge, northM, -1), cellSizeM);
    const lastColumn = getLastCell(getOutlineEastM(edge, northM, 1), cellSizeM);
    if (firstColumn <= lastColumn) visitSpan(row, firstColumn, lastColumn);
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

/**
 * Where the sweep's west (`side` -1) or east (1) outline crosses `northM`. The sweep is a circle
 * moved along `edge`, and each circle touches the outline at a right angle to `edge`. So the outline
 * is on the circle that touches it at `northM` or, beyond the ends, on the first or last circle.
 */
function getOutlineEastM({ from, to }: ProjectedEdge, northM: number, side: -1 | 1): number {
  const edgeEastM = to.eastM - from.eastM;
  const edgeNorthM = to.northM - from.northM;
  const lengthM = Math.sqrt(edgeEastM * edgeEastM + edgeNorthM * edgeNorthM);
  const touchOffsetM = (side * SWEEP_RADIUS_M * edgeEastM) / lengthM;
  const progressM = (northM - from.northM) * Math.sign(edgeNorthM) + touchOffsetM;
  // Due east or west the quotient is infinite, which selects the end on `side`.
  const fraction = lengthM > 0 ? Math.min(Math.max(progressM / Math.abs(edgeNorthM), 0), 1) : 0;

  const offsetNorthM = northM - from.northM - fraction * edgeNorthM;
  const halfChordM = Math.sqrt(
    Math.max(0, SWEEP_RADIUS_M * SWEEP_RADIUS_M - offsetNorthM * offsetNorthM),
  );
  return from.eastM + fraction * edgeEastM + side * halfChordM;
}

/** Along one axis, the index of the first cell whose center is above `minM`. */
function getFirstCell(minM: number, cellSizeM: number): number {
  return Math.floor(minM / cellSizeM + 0.5);
}

/** Along one axis, the index of the last cell whose center is at most `maxM`. */
function getLastCell(maxM: number, cellSizeM: number): number {
  return Math.floor(maxM / cellSizeM - 0.5);
}
