import type { ProjectedEdge } from './regions';

/** How far the coil reaches to each side of the track. */
export const SWEEP_RADIUS_M = 1;
/** Replaces a `deltaNorthM` of 0, which is a divisor. */
const MIN_DELTA_M = 1e-9;

const { abs, floor, sqrt } = Math;

/**
 * Visits each cell whose center is within `SWEEP_RADIUS_M` of `edge`. The sweep is a circle moved
 * along `edge`, so its cells form one span in each row. Each circle touches the outline at a right
 * angle to `edge`, so a span ends on the circle that touches the outline in that row or, beyond the
 * ends of `edge`, on the first or last circle.
 */
export function visitSweptSpans(
  edge: Pick<ProjectedEdge, 'from' | 'to'>,
  cellSizeM: number,
  visitSpan: (row: number, firstColumn: number, lastColumn: number) => void,
): void {
  const { from, to } = edge;
  // Lengths are in cells, and the center of cell 0 is at 0.
  const radius = SWEEP_RADIUS_M / cellSizeM;
  const startX = from.eastM / cellSizeM - 0.5;
  const startY = from.northM / cellSizeM - 0.5;
  const deltaX = (to.eastM - from.eastM) / cellSizeM;
  const deltaY = (to.northM - from.northM || MIN_DELTA_M) / cellSizeM;
  const slope = deltaX / deltaY;
  const minY = Math.min(0, deltaY);
  const maxY = Math.max(0, deltaY);
  const squaredRadius = radius * radius;
  /** From a circle's center north to where it touches the west outline. */
  const touchY = (radius * slope) / sqrt(1 + slope * slope);

  // Both sides are written out, because a call costs as much as a side without a JIT.
  const lastRow = floor(startY + maxY + radius);
  for (let row = floor(startY + minY - radius) + 1; row <= lastRow; row += 1) {
    const y = row - startY;
    let westCenterY = y - touchY;
    if (westCenterY < minY) westCenterY = minY;
    else if (westCenterY > maxY) westCenterY = maxY;
    let eastCenterY = y + touchY;
    if (eastCenterY < minY) eastCenterY = minY;
    else if (eastCenterY > maxY) eastCenterY = maxY;

    const westY = y - westCenterY;
    const eastY = y - eastCenterY;
    const westX = startX + westCenterY * slope - sqrt(abs(squaredRadius - westY * westY));
    const eastX = startX + eastCenterY * slope + sqrt(abs(squaredRadius - eastY * eastY));
    const firstColumn = floor(westX) + 1;
    const lastColumn = floor(eastX);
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
