import { roundToDigits, wrapLongitude, type Coordinates, type Position } from '@furrow/core';

/** About 1 cm. Further digits would double the text that iOS parses on its main thread. */
const COORDINATE_DIGIT_COUNT = 7;

/**
 * A longitude continues past ±180 where `positions` cross the antimeridian. A map draws the step
 * from 179.9 to -179.9 around the globe.
 */
export function toLineCoordinates(positions: readonly Position[]): Coordinates[] {
  const firstLon = positions[0]?.lon ?? 0;
  return positions.map(({ lat, lon }) => [
    roundToDigits(firstLon + wrapLongitude(lon - firstLon), COORDINATE_DIGIT_COUNT),
    roundToDigits(lat, COORDINATE_DIGIT_COUNT),
  ]);
}
