import {
  getBoundaryPolygons,
  getBoundaryVertices,
  getInteriorPosition,
  isInsideBoundary,
  isPermissionValid,
} from '../permissions';
import type { Boundary, Permission, Site } from '../records';
import { sortByTime } from '../time';
import { getBoundaryDistanceM, MAX_BOUNDARY_DISTANCE_M } from './findSiteAt';

/** Two drawings of one hedge differ, so a vertex of `inner` may be just outside `outer`. */
function coversBoundary(outer: Boundary, inner: Boundary): boolean {
  return getBoundaryPolygons(inner).every(
    (polygon) =>
      isInsideBoundary(getInteriorPosition(polygon), outer) &&
      getBoundaryVertices(polygon).every(
        (vertex) => getBoundaryDistanceM(vertex, outer) <= MAX_BOUNDARY_DISTANCE_M,
      ),
  );
}

/** The linked permission if it is valid, or else the newest valid one that covers `boundary`. */
export function findValidSitePermission(
  { boundary, permissionId }: Pick<Site, 'boundary' | 'permissionId'>,
  permissions: readonly Permission[],
  nowMs: number,
): Permission | undefined {
  const validPermissions = sortByTime(
    permissions.filter((permission) => isPermissionValid(permission, nowMs)),
    ({ createdAt }) => createdAt,
    'newestFirst',
  );
  return (
    validPermissions.find(({ id }) => id === permissionId) ??
    validPermissions.find(
      (permission) =>
        boundary && permission.boundary && coversBoundary(permission.boundary, boundary),
    )
  );
}
