import {
  combinePolygons,
  getBoundaryAreaM2,
  getBoundaryCenter,
  getBoundaryPolygons,
  isInsideBoundary,
} from '../permissions';
import { BOUNDARY_LIMITS, type Boundary, type BoundaryPolygon } from '../records';
import { areValuesEqual } from '../sync';

function isSameField(polygon: BoundaryPolygon, largerPolygon: BoundaryPolygon): boolean {
  // The center of a concave polygon can be outside it.
  return (
    areValuesEqual(polygon, largerPolygon) ||
    isInsideBoundary(getBoundaryCenter(polygon), largerPolygon)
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
