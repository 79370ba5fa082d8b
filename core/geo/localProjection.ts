import type { Position } from '../records/fields';
import { wrapLongitude } from './longitude';

const WGS84_EQUATORIAL_RADIUS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface LocalPoint {
  eastM: number;
  northM: number;
}

export interface LocalProjection {
  toLocalPoint(position: Position): LocalPoint;
  toPosition(point: LocalPoint): Position;
}

/**
 * An orthographic projection onto the plane that touches the WGS 84 ellipsoid at `origin`. It holds
 * at the poles and across the antimeridian, and is meant for positions within 100 km of `origin`.
 */
export function createLocalProjection(origin: Position): LocalProjection {
  const originSin = Math.sin(origin.lat * RADIANS_PER_DEGREE);
  const originCos = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const curvatureTerm = 1 - WGS84_ECCENTRICITY_SQUARED * originSin ** 2;
  const eastRadiusM = WGS84_EQUATORIAL_RADIUS_M / Math.sqrt(curvatureTerm);
  const northRadiusM = (eastRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED)) / curvatureTerm;

  return {
    toLocalPoint({ lat, lon }) {
      const latSin = Math.sin(lat * RADIANS_PER_DEGREE);
      const latCos = Math.cos(lat * RADIANS_PER_DEGREE);
      const lonOffsetRad = (lon - origin.lon) * RADIANS_PER_DEGREE;
      return {
        eastM: eastRadiusM * latCos * Math.sin(lonOffsetRad),
        northM: northRadiusM * (originCos * latSin - originSin * latCos * Math.cos(lonOffsetRad)),
      };
    },

    toPosition({ eastM, northM }) {
      const east = eastM / eastRadiusM;
      const north = northM / northRadiusM;
      const up = Math.sqrt(1 - east ** 2 - north ** 2);
      const polar = up * originSin + north * originCos;
      const equatorial = up * originCos - north * originSin;
      return {
        lat: Math.atan2(polar, Math.hypot(east, equatorial)) / RADIANS_PER_DEGREE,
        lon: wrapLongitude(origin.lon + Math.atan2(east, equatorial) / RADIANS_PER_DEGREE),
      };
    },
  };
}

export function offsetPosition(origin: Position, offset: LocalPoint): Position {
  return createLocalProjection(origin).toPosition(offset);
}

/** The position at `fraction` (0 to 1) of the way between two nearby positions. */
export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  const projection = createLocalProjection(from);
  const { eastM, northM } = projection.toLocalPoint(to);
  return projection.toPosition({ eastM: eastM * fraction, northM: northM * fraction });
}
