import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { lengthToDegrees } from '@turf/helpers';
import { kinks } from '@turf/kinks';

import { createLocalProjection } from '../geo/localProjection';
import { wrapLongitude } from '../geo/longitude';
import type { Position } from '../records/fields';
import { PERMISSION_LIMITS, type Boundary } from '../records/permission';

/** Closes the ring and drops repeated vertices. Returns null when fewer than three remain. */
export function buildBoundary(vertices: readonly Position[]): Boundary | null {
  const ring = vertices
    .filter(({ lat, lon }, index) => {
      const next = vertices[(index + 1) % vertices.length];
      return lat !== next?.lat || lon !== next.lon;
    })
    .map(({ lat, lon }): [number, number] => [lon, lat]);
  if (ring.length < PERMISSION_LIMITS.minVertexCount) return null;
  return { type: 'Polygon', coordinates: [[...ring, ...ring.slice(0, 1)]] };
}

/** Omits the position that closes the ring. */
export function getBoundaryVertices({ coordinates: [ring] }: Boundary): Position[] {
  return ring.slice(0, -1).map(([lon, lat]) => ({ lat, lon }));
}

/** Turf does not wrap at the antimeridian, so it gets longitudes continuous with the first vertex. */
function unwrapLongitude(lon: number, { coordinates: [ring] }: Boundary): number {
  const firstLon = ring[0]?.[0] ?? lon;
  return lon - 360 * Math.round((lon - firstLon) / 360);
}

function unwrapBoundary(boundary: Boundary): Boundary {
  const [ring] = boundary.coordinates;
  return {
    type: 'Polygon',
    coordinates: [ring.map(([lon, lat]) => [unwrapLongitude(lon, boundary), lat])],
  };
}

/** Meaningless for a boundary that crosses itself. Holds for an extent of up to 100 km. */
export function getBoundaryAreaM2(boundary: Boundary): number {
  const [origin] = getBoundaryVertices(boundary);
  if (!origin) return 0;
  // Turf's sphere is 0.56% too small at 60° latitude, so it gets true offsets from its own origin.
  const projection = createLocalProjection(origin);
  const ring = boundary.coordinates[0].map(([lon, lat]) => {
    const { eastM, northM } = projection.toLocalPoint({ lat, lon });
    return [lengthToDegrees(eastM, 'meters'), lengthToDegrees(northM, 'meters')];
  });
  return area({ type: 'Polygon', coordinates: [ring] });
}

/** Returns the positions where two edges cross or touch. */
export function findSelfCrossings(boundary: Boundary): Position[] {
  return kinks(unwrapBoundary(boundary)).features.map(({ geometry }) => {
    const [lon = 0, lat = 0] = geometry.coordinates;
    return { lat, lon: wrapLongitude(lon) };
  });
}

/** A position on an edge is inside. */
export function isInsideBoundary({ lat, lon }: Position, boundary: Boundary): boolean {
  return booleanPointInPolygon([unwrapLongitude(lon, boundary), lat], unwrapBoundary(boundary));
}
