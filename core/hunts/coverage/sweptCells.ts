import type { ProjectedEdge } from './regions';

/** How far the coil reaches to each side of the track. */
export const SWEEP_RADIUS_M = 1;
/** Lengths without a suffix are integers in this unit, so they index `HALF_WIDTHS` and add exactly. */
export const UNITS_PER_METER = 1200;
const RADIUS = SWEEP_RADIUS_M * UNITS_PER_METER;

const { ceil, floor, round, sqrt } = Math;

/** Half the width of the sweep's circle, by the distance north of its southernmost point. */
const HALF_WIDTHS = Int16Array.from({ length: 2 * RADIUS + 1 }, (_, height) =>
  round(sqrt(height * (2 * RADIUS - height))),
);

/**
 * Visits the interval of each row that is within `SWEEP_RADIUS_M` of `edge`. A row is the line at
 * `row * rowHeight` north of the origin. Each side of the sweep follows the circle around the south
 * end of `edge`, then a tangent, then the circle around its north end.
 */
export function visitSweptIntervals(
  { from, to }: ProjectedEdge,
  rowHeight: number,
  visitInterval: (row: number, westX: number, eastX: number) => void,
): void {
  const south = from.northM <= to.northM ? from : to;
  const north = south === from ? to : from;
  const southX = round(south.eastM * UNITS_PER_METER);
  const southY = round(south.northM * UNITS_PER_METER);
  const northX = round(north.eastM * UNITS_PER_METER);
  const deltaX = northX - southX;
  // `deltaY` is a divisor, so an edge that runs due east or west rises by one unit.
  const deltaY = round(north.northM * UNITS_PER_METER) - southY || 1;
  const slope = deltaX / deltaY;
  const radiusPerLength = RADIUS / sqrt(deltaX * deltaX + deltaY * deltaY);
  // Where the tangents touch a circle: `tangentX` from its center, at a height above its bottom.
  const tangentX = round(deltaY * radiusPerLength);
  const westTangentY = RADIUS + round(deltaX * radiusPerLength);
  const eastTangentY = 2 * RADIUS - westTangentY;

  const bottomY = southY - RADIUS;
  const endY = deltaY + 2 * RADIUS;
  for (let row = ceil(bottomY / rowHeight) | 0; ; row += 1) {
    // The row's height above the bottom of the south circle, and of the north one.
    const y = (row * rowHeight - bottomY) | 0;
    if (y >= endY) return;
    const northY = y - deltaY;

    let westX;
    if (y < westTangentY) westX = southX - (HALF_WIDTHS[y] ?? 0);
    else if (northY > westTangentY) westX = northX - (HALF_WIDTHS[northY] ?? 0);
    else westX = southX - tangentX + (((y - westTangentY) * slope) | 0);

    let eastX;
    if (y < eastTangentY) eastX = southX + (HALF_WIDTHS[y] ?? 0);
    else if (northY > eastTangentY) eastX = northX + (HALF_WIDTHS[northY] ?? 0);
    else eastX = southX + tangentX + (((y - eastTangentY) * slope) | 0);

    visitInterval(row, westX, eastX);
  }
}

/** Visits the cells whose center is in the sweep of `edge`. Cell 0, 0 is centered on the origin. */
export function visitSweptSpans(
  edge: ProjectedEdge,
  cellSizeM: number,
  visitSpan: (row: number, firstColumn: number, lastColumn: number) => void,
): void {
  const cellSize = cellSizeM * UNITS_PER_METER;
  visitSweptIntervals(edge, cellSize, (row, westX, eastX) => {
    const firstColumn = floor(westX / cellSize) + 1;
    const lastColumn = floor(eastX / cellSize);
    if (firstColumn <= lastColumn) visitSpan(row, firstColumn, lastColumn);
  });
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
