import { distance } from '@turf/distance';

import type { Position } from '../records/fields';

export function getDistanceM(from: Position, to: Position): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}
