import type { Find, Position } from '@furrow/core';

export const FINDSPOT_ZOOM = 18;

/** `accuracyM` is null when the user placed the pin. */
export type Findspot = Position & Pick<Find, 'accuracyM'>;

/** Copies the findspot out of a find, a flag or a fix. */
export function extractFindspot({ lat, lon, accuracyM }: Findspot): Findspot {
  return { lat, lon, accuracyM };
}
