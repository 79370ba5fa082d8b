import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { lengthToDegrees } from '@turf/helpers';
import { kinks } from '@turf/kinks';

import { createLocalProjection } from '../geo/localProjection';
import { wrapLongitude } from '../geo/longitude';
import { BOUNDARY_LIMITS, type Boundary, type BoundaryPolygon } from '../records/boundary';
import type { Position } from '../records/fields';

/** Closes the ring and drops repeated vertices. Returns null when fewer than three remain. */
export function buildBoundary(vertices: readonly Position[]): BoundaryPolygon | null {
  const ring = vertices
    .filter(({ lat, lon }, index) => {
      const next = vertices[(index + 1) % vertices.length];
      return lat !== next?.lat || lon !== next.lon;
    })
    .map(({ lat, lon }): [number, number] => [lon, lat]);
  if (ring.length < BOUNDARY_LIMITS.minVertexCount) return null;
  return { type: 'Polygon', coordinates: [[...ring, ...ring.slice(0, 1)]] };
}

/** Null when `polygons` is empty. */
export function combinePolygons(polygons: readonly BoundaryPolygon[]): Boundary | null {
  if (polygons.length <= 1) return polygons[0] ?? null;
  return { type: 'MultiPolygon', coordinates: polygons.map(({ coordinates }) => coordinates) };
}

export function getBoundaryPolygons(boundary: Boundary): BoundaryPolygon[] {
  if (boundary.type === 'Polygon') return [boundary];
  return boundary.coordinates.map((coordinates) => ({ type: 'Polygon', coordinates }));
}

/** The vertices of every polygon, without the positions that close the rings. */
export function getBoundaryVertices(boundary: Boundary): Position[] {
  return getBoundaryPolygons(boundary).flatMap(({ coordinates: [ring] }) =>
    ring.slice(0, -1).map(([lon, lat]) => ({ lat, lon })),
  );
}

/** Turf does not wrap at the antimeridian, so it gets longitudes continuous with the first vertex. */
function unwrapLongitude(lon: number, { coordinates: [ring] }: BoundaryPolygon): number {
  const firstLon = ring[0]?.[0] ?? lon;
  return lon - 360 * Math.round((lon - firstLon) / 360);
}

function unwrapPolygon(polygon: BoundaryPolygon): BoundaryPolygon {
  const [ring] = polygon.coordinates;
  return {
    type: 'Polygon',
    coordinates: [ring.map(([lon, lat]) => [unwrapLongitude(lon, polygon), lat])],
  };
}

function getPolygonAreaM2(polygon: BoundaryPolygon): number {
  const [origin] = getBoundaryVertices(polygon);
  if (!origin) return 0;
  // Turf's spherical `area` is 0.56% too small at 60° latitude, so `ring` is projected to meters
  // and placed at 0°, 0°.
  const projection = createLocalProjection(origin);
  const ring = polygon.coordinates[0].map(([lon, lat]) => {
    const { eastM, northM } = projection.toLocalPoint({ lat, lon });
    return [lengthToDegrees(eastM, 'meters'), lengthToDegrees(northM, 'meters')];
  });
  return area({ type: 'Polygon', coordinates: [ring] });
}

/** Meaningless when edges cross or polygons overlap. Holds for an extent of up to 100 km. */
export function getBoundaryAreaM2(boundary: Boundary): number {
  return getBoundaryPolygons(boundary).reduce(
    (areaM2, polygon) => areaM2 + getPolygonAreaM2(polygon),
    0,
  );
}

/** Returns the positions where two edges of one polygon cross or touch. */
export function findSelfCrossings(boundary: Boundary): Position[] {
  return getBoundaryPolygons(boundary)
    .flatMap((polygon) => kinks(unwrapPolygon(polygon)).features)
    .map(({ geometry }) => {
      const [lon = 0, lat = 0] = geometry.coordinates;
      return { lat, lon: wrapLongitude(lon) };
    });
}

/** A position on an edge is inside. */
export function isInsideBoundary({ lat, lon }: Position, boundary: Boundary): boolean {
  return getBoundaryPolygons(boundary).some((polygon) =>
    booleanPointInPolygon([unwrapLongitude(lon, polygon), lat], unwrapPolygon(polygon)),
  );
}
