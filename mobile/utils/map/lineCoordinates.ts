import { wrapLongitude, type Coordinates, type Position } from '@furrow/core';

/** A step is about 1 cm. Further digits would double the text that iOS parses on its main thread. */
const STEPS_PER_DEGREE = 1e7;

function roundDegrees(degrees: number): number {
  return Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}

/**
 * A longitude continues past ±180 where `positions` cross the antimeridian. A map draws the step
 * from 179.9 to -179.9 around the globe.
 */
export function toLineCoordinates(positions: readonly Position[]): Coordinates[] {
  const firstLon = positions[0]?.lon ?? 0;
  return positions.map(({ lat, lon }) => [
    roundDegrees(firstLon + wrapLongitude(lon - firstLon)),
    roundDegrees(lat),
  ]);
}
