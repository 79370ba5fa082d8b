import LatLon from 'geodesy/latlon-ellipsoidal-vincenty.js';

import type { Position } from '../records/fields';
import { getDistanceM } from './distance';

function getEdgeLengthM(from: Position, to: Position): number {
  const lengthM = new LatLon(from.lat, from.lon).distanceTo(new LatLon(to.lat, to.lon));
  // Vincenty's formula does not converge for nearly antipodal positions.
  return Number.isNaN(lengthM) ? getDistanceM(from, to) : lengthM;
}

/** On the WGS 84 ellipsoid. The sphere of `getDistanceM` is faster, but up to 0.56% off. */
export function getPathLengthM(path: readonly Position[]): number {
  return path.reduce(
    (totalM, position, index) => totalM + getEdgeLengthM(path[index - 1] ?? position, position),
    0,
  );
}
