import type { Position } from '../records';

/** Longitude, latitude. */
export type Coordinates = [number, number];

export function toCoordinates({ lat, lon }: Position): Coordinates {
  return [lon, lat];
}
