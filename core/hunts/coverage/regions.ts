import { getDistanceM } from '../../geo/distance';
import {
  createLocalProjection,
  type LocalPoint,
  type LocalProjection,
} from '../../geo/localProjection';
import type { Position } from '../../records/fields';

const REGION_RADIUS_M = 50_000;
/** This far in both latitude and longitude is at most 48 km, so it is within `REGION_RADIUS_M`. */
const NEARBY_OFFSET_DEG = 0.3;
const MAX_EDGE_LENGTH_M = 50_000;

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
  lengthM: number;
}

/** Projects `edge` in the first of `regions` that holds it, appending a region when none does. */
export function projectEdge(edge: Edge, regions: Region[]): ProjectedEdge {
  const lengthM = getDistanceM(edge.from, edge.to);
  if (Number.isNaN(lengthM) || lengthM > MAX_EDGE_LENGTH_M) {
    throw new RangeError(`Edge length is ${lengthM} m, expected at most ${MAX_EDGE_LENGTH_M} m`);
  }

  let region = regions.find((candidate) => isWithinRegion(candidate, edge.from));
  if (!region) {
    const origin = edge.from;
    region = { index: regions.length, origin, projection: createLocalProjection(origin) };
    regions.push(region);
  }
  const { toLocalPoint } = region.projection;
  return { region, from: toLocalPoint(edge.from), to: toLocalPoint(edge.to), lengthM };
}

function isWithinRegion({ origin }: Region, position: Position): boolean {
  const isNearby =
    Math.abs(position.lat - origin.lat) <= NEARBY_OFFSET_DEG &&
    Math.abs(position.lon - origin.lon) <= NEARBY_OFFSET_DEG;
  return isNearby || getDistanceM(origin, position) <= REGION_RADIUS_M;
}
