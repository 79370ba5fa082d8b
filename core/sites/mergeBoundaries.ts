import {
  combinePolygons,
  getBoundaryAreaM2,
  getBoundaryPolygons,
  getInteriorPosition,
  isInsideBoundary,
} from '../permissions';
import { BOUNDARY_LIMITS, type Boundary, type BoundaryPolygon } from '../records';

/** Whether either covers the middle of the other, which the boundary editor refuses as overlap. */
export function isSameField(first: BoundaryPolygon, second: BoundaryPolygon): boolean {
  return (
    isInsideBoundary(getInteriorPosition(first), second) ||
    isInsideBoundary(getInteriorPosition(second), first)
  );
}

/** The polygons of both boundaries. Of two outlines of one field, only the larger is kept. */
export function mergeBoundaries(first: Boundary | null, second: Boundary | null): Boundary | null {
  if (!first || !second) return first ?? second;
  const polygons = [...getBoundaryPolygons(first), ...getBoundaryPolygons(second)]
    .sort((left, right) => getBoundaryAreaM2(right) - getBoundaryAreaM2(left))
    .filter(
      (polygon, index, sorted) =>
        !sorted.slice(0, index).some((largerPolygon) => isSameField(polygon, largerPolygon)),
    )
    .slice(0, BOUNDARY_LIMITS.maxPolygonCount);
  return combinePolygons(polygons);
}
