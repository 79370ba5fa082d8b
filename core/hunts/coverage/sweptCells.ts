import type { ProjectedEdge } from './regions';

/** How far the coil reaches to each side of the track. */
export const SWEEP_RADIUS_M = 1;
/** Replaces a `deltaNorthM` of 0, which is a divisor. */
const MIN_DELTA_M = 1e-9;

/** The terms of an edge's outline that are the same in every row. */
interface Sweep {
  startEastM: number;
  startNorthM: number;
  deltaEastM: number;
  deltaNorthM: number;
  /** The north-south distance from a circle's center to where it touches the outline. */
  touchOffsetM: number;
  /** The fraction of the edge that advances one meter north. */
  fractionPerM: number;
}

/**
 * Visits each cell whose center is within `SWEEP_RADIUS_M` of `edge`. The sweep is
 * convex, so its cells form one span in each row.
 */
export function visitSweptSpans(
  edge: Pick<ProjectedEdge, 'from' | 'to'>,
  cellSizeM: number,
  visitSpan: (row: number, firstColumn: number, lastColumn: number) => void,
): void {
  const { from, to } = edge;
  const sweep = buildSweep(edge);
  const firstRow = getFirstCell(Math.min(from.northM, to.northM) - SWEEP_RADIUS_M, cellSizeM);
  const lastRow = getLastCell(Math.max(from.northM, to.northM) + SWEEP_RADIUS_M, cellSizeM);

  for (let row = firstRow; row <= lastRow; row += 1) {
    const northM = (row + 0.5) * cellSizeM;
    const firstColumn = getFirstCell(getOutlineEastM(sweep, northM, -1), cellSizeM);
    const lastColumn = getLastCell(getOutlineEastM(sweep, northM, 1), cellSizeM);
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

function buildSweep({ from, to }: Pick<ProjectedEdge, 'from' | 'to'>): Sweep {
  const deltaEastM = to.eastM - from.eastM;
  const deltaNorthM = to.northM - from.northM || MIN_DELTA_M;
  const lengthM = Math.sqrt(deltaEastM * deltaEastM + deltaNorthM * deltaNorthM);
  return {
    startEastM: from.eastM,
    startNorthM: from.northM,
    deltaEastM,
    deltaNorthM,
    touchOffsetM: (Math.sign(deltaNorthM) * SWEEP_RADIUS_M * deltaEastM) / lengthM,
    fractionPerM: 1 / deltaNorthM,
  };
}

/**
 * Where the sweep's west (`side` -1) or east (1) outline crosses `northM`. The sweep is a circle
 * moved along `edge`, and each circle touches the outline at a right angle to `edge`. So the outline
 * is on the circle that touches it at `northM` or, beyond the ends, on the first or last circle.
 */
function getOutlineEastM(sweep: Sweep, northM: number, side: -1 | 1): number {
  const rowOffsetM = northM - sweep.startNorthM;
  const touchFraction = (rowOffsetM + side * sweep.touchOffsetM) * sweep.fractionPerM;
  const fraction = Math.min(Math.max(touchFraction, 0), 1);
  const offsetNorthM = rowOffsetM - fraction * sweep.deltaNorthM;
  const halfChordM = Math.sqrt(
    Math.max(0, SWEEP_RADIUS_M * SWEEP_RADIUS_M - offsetNorthM * offsetNorthM),
  );
  return sweep.startEastM + fraction * sweep.deltaEastM + side * halfChordM;
}

/** Along one axis, the index of the first cell whose center is above `minM`. */
function getFirstCell(minM: number, cellSizeM: number): number {
  return Math.floor(minM / cellSizeM + 0.5);
}

/** Along one axis, the index of the last cell whose center is at most `maxM`. */
function getLastCell(maxM: number, cellSizeM: number): number {
  return Math.floor(maxM / cellSizeM - 0.5);
}
