import { computeBoundingBox } from '../geo/boundingBox';
import { getDistanceM } from '../geo/distance';
import { BOUNDARY_LIMITS, type Boundary } from '../records/boundary';
import type { PermissionTerms } from '../records/permission';
import { findSelfCrossings, getBoundaryAreaM2, getBoundaryVertices } from './boundary';
import { hasPeriodEnded } from './permissionStatus';

/** `ownerContact` is optional, because the share sheet needs none. */
const REQUIRED_TEXT_FIELDS = [
  'requesterName',
  'ownerName',
  'siteName',
  'validFrom',
  'validTo',
] as const;

export type BoundaryProblem = 'tooManyVertices' | 'selfCrossing' | 'tooSmall' | 'tooLarge';

export interface RequestProblem {
  field: (typeof REQUIRED_TEXT_FIELDS)[number] | 'boundary';
  code: 'missing' | 'beforeStart' | 'inPast' | BoundaryProblem;
}

function getExtentM(boundary: Boundary): number {
  const bbox = computeBoundingBox(getBoundaryVertices(boundary));
  if (!bbox) return 0;
  const [west, south, east, north] = bbox;
  return getDistanceM({ lat: south, lon: west }, { lat: north, lon: east });
}

export function getBoundaryProblem(boundary: Boundary): BoundaryProblem | null {
  const { maxVertexCount, maxExtentM, minAreaM2 } = BOUNDARY_LIMITS;
  if (getBoundaryVertices(boundary).length > maxVertexCount) return 'tooManyVertices';
  if (findSelfCrossings(boundary).length > 0) return 'selfCrossing';
  if (getExtentM(boundary) > maxExtentM) return 'tooLarge';
  return getBoundaryAreaM2(boundary) < minAreaM2 ? 'tooSmall' : null;
}

/** Validates `terms` for a request. Returns at most one problem per field. */
export function getRequestProblems(terms: PermissionTerms, nowMs: number): RequestProblem[] {
  const { boundary, validFrom, validTo } = terms;
  const missingFields = REQUIRED_TEXT_FIELDS.filter((field) => !terms[field]?.trim());
  const problems = missingFields.map((field): RequestProblem => ({ field, code: 'missing' }));

  const boundaryProblem = boundary ? getBoundaryProblem(boundary) : 'missing';
  if (boundaryProblem) problems.push({ field: 'boundary', code: boundaryProblem });

  if (validFrom && validTo && validTo < validFrom) {
    problems.push({ field: 'validTo', code: 'beforeStart' });
  } else if (hasPeriodEnded(terms, nowMs)) {
    problems.push({ field: 'validTo', code: 'inPast' });
  }
  return problems;
}
