import { getDistanceM } from '../../geo/distance';
import {
  createLocalProjection,
  type LocalPoint,
  type LocalProjection,
} from '../../geo/localProjection';
import type { Position } from '../../records/fields';

const REGION_RADIUS_M = 50_000;
/** An offset of 0.4° is at most 45 km, so it is within `REGION_RADIUS_M`. */
const NEARBY_SQUARED_OFFSET_DEG2 = 0.4 ** 2;

export interface Edge {
  from: Position;
  to: Position;
}

/** The area within `REGION_RADIUS_M` of `origin`, which shares one planar grid. */
export interface Region {
  index: number;
  origin: Position;
  projection: LocalProjection;
}

export interface ProjectedEdge {
  region: Region;
  from: LocalPoint;
  to: LocalPoint;
}

/**
 * Returns a function that projects an edge in the first of `regions` that holds it, and appends a
 * region when none does.
 */
export function createEdgeProjector(regions: Region[]): (edge: Edge) => ProjectedEdge {
  let lastEnd: Position | null = null;
  let lastEdge: ProjectedEdge | null = null;

  return (edge) => {
    if (!isWithinRadius(edge.from, edge.to)) {
      const lengthM = getDistanceM(edge.from, edge.to);
      throw new RangeError(`Edge length is ${lengthM} m, expected at most ${REGION_RADIUS_M} m`);
    }
    const region = findOrAddRegion(regions, edge.from);
    const { toLocalPoint } = region.projection;
    const from =
      lastEnd === edge.from && lastEdge?.region === region ? lastEdge.to : toLocalPoint(edge.from);
    const to = toLocalPoint(edge.to);
    lastEnd = edge.to;
    lastEdge = { region, from, to };
    return lastEdge;
  };
}

function findOrAddRegion(regions: Region[], origin: Position): Region {
  const knownRegion = regions.find((region) => isWithinRadius(region.origin, origin));
  if (knownRegion) return knownRegion;
  const region = { index: regions.length, origin, projection: createLocalProjection(origin) };
  regions.push(region);
  return region;
}

function isWithinRadius(origin: Position, position: Position): boolean {
  const latOffsetDeg = position.lat - origin.lat;
  const lonOffsetDeg = position.lon - origin.lon;
  const isNearby =
    latOffsetDeg * latOffsetDeg + lonOffsetDeg * lonOffsetDeg <= NEARBY_SQUARED_OFFSET_DEG2;
  return isNearby || getDistanceM(origin, position) <= REGION_RADIUS_M;
}
