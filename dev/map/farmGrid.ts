import { createLocalProjection, type Position } from '@furrow/core';

/** Metres along the farm's own axes, roughly east and north of `FARM_ORIGIN`. */
export type FarmPoint = readonly [xM: number, yM: number];

/** South-west, north-west, north-east, south-east. */
type CellCorners = readonly [FarmPoint, FarmPoint, FarmPoint, FarmPoint];

export interface GridCell {
  column: number;
  row: number;
}

/** Near grid reference SP 418 305. */
export const FARM_ORIGIN: Position = { lat: 51.9714, lon: -1.3929 };

const FARM_BEARING_RAD = (8 * Math.PI) / 180;
const CELL_WIDTH_M = 88;
const CELL_HEIGHT_M = 118;
const FARM_PROJECTION = createLocalProjection(FARM_ORIGIN);

export function toPosition([xM, yM]: FarmPoint): Position {
  const eastM = xM * Math.cos(FARM_BEARING_RAD) + yM * Math.sin(FARM_BEARING_RAD);
  const northM = yM * Math.cos(FARM_BEARING_RAD) - xM * Math.sin(FARM_BEARING_RAD);
  return FARM_PROJECTION.toPosition({ eastM, northM });
}

/** The south-west corner of a cell. Sine terms distort the grid so that no two fields match. */
export function getGridVertex(column: number, row: number): FarmPoint {
  return [
    column * CELL_WIDTH_M -
      17 * Math.sin(column * 1.9) +
      13 * Math.sin(row * (row - 1) * 0.8 + column * row * 2.7),
    row * CELL_HEIGHT_M -
      20 * Math.sin(row * 2.1) +
      14 * Math.sin(column * (column - 1) * 0.6 + column * row * 2.9),
  ];
}

/** Degrees clockwise from true north. */
export function getBearingDeg(start: FarmPoint, end: FarmPoint): number {
  const bearingRad = Math.atan2(end[0] - start[0], end[1] - start[1]) + FARM_BEARING_RAD;
  return ((bearingRad * 180) / Math.PI + 360) % 360;
}

export function interpolatePoint(start: FarmPoint, end: FarmPoint, fraction: number): FarmPoint {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** Both fractions run from 0 at the south-west corner to 1 at the north-east corner. */
export function getCellPoint(
  { column, row }: GridCell,
  eastFraction: number,
  northFraction: number,
): FarmPoint {
  return interpolatePoint(
    interpolatePoint(getGridVertex(column, row), getGridVertex(column + 1, row), eastFraction),
    interpolatePoint(
      getGridVertex(column, row + 1),
      getGridVertex(column + 1, row + 1),
      eastFraction,
    ),
    northFraction,
  );
}

export function getCellCorners(cell: GridCell, insetFraction: number): CellCorners {
  const low = insetFraction;
  const high = 1 - insetFraction;
  return [
    getCellPoint(cell, low, low),
    getCellPoint(cell, low, high),
    getCellPoint(cell, high, high),
    getCellPoint(cell, high, low),
  ];
}
