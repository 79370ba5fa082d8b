import { getPathLengthM } from '@furrow/core';

import type { DrawingMeasurement } from '../drawing/measureDrawing';

/** Replaces the spherical length of `measurement` with the ellipsoidal one. */
export function measureGround(measurement: DrawingMeasurement): DrawingMeasurement {
  return { ...measurement, lengthM: getPathLengthM(measurement.path) };
}
