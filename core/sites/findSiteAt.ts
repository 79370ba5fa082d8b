import {
  createLocalProjection,
  decodeSimplifiedTrack,
  doBoundingBoxesIntersect,
  getBoundingBoxAround,
  type LocalPoint,
} from '../geo';
import { getBoundaryAreaM2, getBoundaryPolygons, isInsideBoundary } from '../permissions';
import type { Boundary, Hunt, Position, Site } from '../records';
import { sortByTime } from '../time';
import { getSiteIndex } from './siteIndex';

/** A hunt usually starts at the gate, which GPS can put outside the boundary. */
export const MAX_BOUNDARY_DISTANCE_M = 15;
const MAX_TRACK_DISTANCE_M = 50;
/** Bounds the tracks that are decoded for one site. */
const MAX_HUNT_COUNT = 3;

function getEdgeDistanceM(from: LocalPoint, to: LocalPoint): number {
  const deltaEastM = to.eastM - from.eastM;
  const deltaNorthM = to.northM - from.northM;
  const dotProduct = -from.eastM * deltaEastM - from.northM * deltaNorthM;
  const fraction =
    dotProduct > 0 ? Math.min(1, dotProduct / (deltaEastM ** 2 + deltaNorthM ** 2)) : 0;
  return Math.hypot(from.eastM + fraction * deltaEastM, from.northM + fraction * deltaNorthM);
}

/** Infinity when `paths` is empty. */
function getPathDistanceM(position: Position, paths: readonly Position[][]): number {
  const { toLocalPoint } = createLocalProjection(position);
  let distanceM = Infinity;
  for (const points of paths.map((path) => path.map(toLocalPoint))) {
    points.forEach((point, index) => {
      distanceM = Math.min(distanceM, getEdgeDistanceM(points[index - 1] ?? point, point));
    });
  }
  return distanceM;
}

export function getBoundaryDistanceM(position: Position, boundary: Boundary): number {
  if (isInsideBoundary(position, boundary)) return 0;
  const rings = getBoundaryPolygons(boundary).map(({ coordinates: [ring] }) =>
    ring.map(([lon, lat]) => ({ lat, lon })),
  );
  return getPathDistanceM(position, rings);
}

/**
 * The site nearest to `position`, by its boundary or, without one, by its latest tracks nearby. Of
 * several boundaries that contain `position`, the smallest wins.
 */
export function findSiteAt(
  sites: readonly Site[],
  hunts: readonly Hunt[],
  position: Position,
): Site | null {
  const index = getSiteIndex(sites);
  const nearbyBox = getBoundingBoxAround(position, MAX_TRACK_DISTANCE_M);
  const nearbyHunts = sortByTime(
    hunts.filter(({ bbox }) => bbox && doBoundingBoxesIntersect(bbox, nearbyBox)),
    ({ startedAt }) => startedAt,
    'newestFirst',
  );

  const candidates = index.sites.flatMap((site) => {
    if (site.boundary) {
      const distanceM = getBoundaryDistanceM(position, site.boundary);
      if (distanceM > MAX_BOUNDARY_DISTANCE_M) return [];
      return { site, distanceM, areaM2: getBoundaryAreaM2(site.boundary) };
    }
    const tracks = nearbyHunts
      .filter(({ siteId }) => index.resolveSite(siteId) === site)
      .slice(0, MAX_HUNT_COUNT)
      .flatMap(({ simplifiedTrack }) => decodeSimplifiedTrack(simplifiedTrack));
    const distanceM = getPathDistanceM(position, tracks);
    return distanceM > MAX_TRACK_DISTANCE_M ? [] : { site, distanceM, areaM2: Number.MAX_VALUE };
  });
  candidates.sort(
    (first, second) => first.distanceM - second.distanceM || first.areaM2 - second.areaM2,
  );
  return candidates[0]?.site ?? null;
}
