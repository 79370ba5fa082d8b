import { computeBoundingBox } from '../geo/boundingBox';
import { getDistanceM } from '../geo/distance';
import { BOUNDARY_LIMITS, type Boundary, type BoundaryPolygon } from '../records/boundary';
import type { PermissionTerms } from '../records/permission';
import {
  findSelfCrossings,
  getBoundaryAreaM2,
  getBoundaryPolygons,
  getBoundaryVertices,
  isInsideBoundary,
} from './boundary';
import { getInteriorPosition } from './interiorPosition';
import { hasPeriodEnded } from './permissionStatus';

/** The share sheet needs no `ownerContact`, and a null `validTo` means until further notice. */
const REQUIRED_TEXT_FIELDS = ['requesterName', 'ownerName', 'siteName', 'validFrom'] as const;

export type BoundaryProblem = 'tooManyVertices' | 'selfCrossing' | 'tooSmall' | 'tooLarge';

export type RequestProblem =
  | { field: (typeof REQUIRED_TEXT_FIELDS)[number] | 'boundary'; code: 'missing' }
  | { field: 'validTo'; code: 'beforeStart' | 'inPast' }
  | { field: 'boundary'; code: BoundaryProblem | 'overlapping' };

function getExtentM(boundary: Boundary): number {
  const bbox = computeBoundingBox(getBoundaryVertices(boundary));
  if (!bbox) return 0;
  const [west, south, east, north] = bbox;
  return getDistanceM({ lat: south, lon: west }, { lat: north, lon: east });
}

/** Neighboring fields that are drawn by hand overlap a little along their hedge, which is allowed. */
function hasOverlap(polygons: readonly BoundaryPolygon[]): boolean {
  return polygons.some((polygon) => {
    const position = getInteriorPosition(polygon);
    return polygons.some((other) => other !== polygon && isInsideBoundary(position, other));
  });
}

export function getBoundaryProblem(boundary: Boundary): BoundaryProblem | null {
  const { maxVertexCount, maxExtentM, minAreaM2 } = BOUNDARY_LIMITS;
  const polygons = getBoundaryPolygons(boundary);
  if (polygons.some((polygon) => getBoundaryVertices(polygon).length > maxVertexCount)) {
    return 'tooManyVertices';
  }
  if (findSelfCrossings(boundary).length > 0) return 'selfCrossing';
  if (getExtentM(boundary) > maxExtentM) return 'tooLarge';
  return polygons.some((polygon) => getBoundaryAreaM2(polygon) < minAreaM2) ? 'tooSmall' : null;
}

/** For a boundary that the user can correct. An import accepts fields that overlap. */
export function getDrawnBoundaryProblem(
  boundary: Boundary,
): BoundaryProblem | 'overlapping' | null {
  const problem = getBoundaryProblem(boundary);
  return problem ?? (hasOverlap(getBoundaryPolygons(boundary)) ? 'overlapping' : null);
}

/** Validates `terms` for a request. Returns at most one problem per field. */
export function getRequestProblems(terms: PermissionTerms, nowMs: number): RequestProblem[] {
  const { boundary, validFrom, validTo } = terms;
  const missingFields = REQUIRED_TEXT_FIELDS.filter((field) => !terms[field]?.trim());
  const problems = missingFields.map((field): RequestProblem => ({ field, code: 'missing' }));

  const boundaryProblem = boundary && getDrawnBoundaryProblem(boundary);
  if (!boundary) problems.push({ field: 'boundary', code: 'missing' });
  if (boundaryProblem) problems.push({ field: 'boundary', code: boundaryProblem });

  if (validFrom && validTo && validTo < validFrom) {
    problems.push({ field: 'validTo', code: 'beforeStart' });
  } else if (hasPeriodEnded(terms, nowMs)) {
    problems.push({ field: 'validTo', code: 'inPast' });
  }
  return problems;
}
