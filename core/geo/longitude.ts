/** Brings a longitude, or a difference of longitudes, into the range -180 to 180. */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}
