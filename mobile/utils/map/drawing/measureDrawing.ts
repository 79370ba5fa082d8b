import {
  buildBoundary,
  findSelfCrossings,
  getBoundaryAreaM2,
  getPathLengthM,
  type Boundary,
  type Position,
} from '@furrow/core';

export type DrawingShape = 'line' | 'polygon';

export interface DrawingMeasurement {
  /** The vertices in drawing order. A closed outline repeats the first one at its end. */
  path: readonly Position[];
  /** Null for a line, and for a polygon with fewer than three vertices. */
  polygon: Boundary | null;
  /** The length of `path`, which is the perimeter of a polygon. */
  lengthM: number;
  /** Null unless `polygon` is set and `crossings` is empty. */
  areaM2: number | null;
  /** Where the outline of `polygon` crosses itself. */
  crossings: readonly Position[];
}

export function canCloseLoop(shape: DrawingShape, vertices: readonly Position[]): boolean {
  return shape === 'line' && vertices.length >= 3;
}

export function measureDrawing(
  shape: DrawingShape,
  vertices: readonly Position[],
): DrawingMeasurement {
  const polygon = shape === 'polygon' ? buildBoundary(vertices) : null;
  const path = polygon ? [...vertices, ...vertices.slice(0, 1)] : vertices;
  const crossings = polygon ? findSelfCrossings(polygon) : [];
  const areaM2 = polygon && crossings.length === 0 ? getBoundaryAreaM2(polygon) : null;
  return { path, polygon, lengthM: getPathLengthM(path), areaM2, crossings };
}
