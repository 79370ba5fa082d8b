import { getDistanceM } from '../geo/distance';
import { hasPosition, type Flag, type Position } from '../records';

export type PlacedFlag = Flag & Position;

/** A flag is open until it is dug. */
export function isOpenFlag({ closedAt }: Pick<Flag, 'closedAt'>): boolean {
  return closedAt === null;
}

/** The open flags within `radiusM` of `position`, nearest first. */
export function findOpenFlagsNear(
  flags: readonly Flag[],
  position: Position,
  radiusM: number,
): PlacedFlag[] {
  return flags
    .filter(isOpenFlag)
    .filter(hasPosition)
    .map((flag) => ({ flag, distanceM: getDistanceM(position, flag) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ flag }) => flag);
}
