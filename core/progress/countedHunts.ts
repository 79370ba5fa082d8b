import type { Hunt, Payload } from '../records';

/** GPS drift alone can add a few meters. */
const MIN_DISTANCE_M = 10;

export function isFinishedHunt({ status }: Pick<Hunt, 'status'>): boolean {
  return status === 'finished';
}

/** `itemCount` is the number of the hunt's finds and flags. */
export function isEmptyHunt(
  { distanceM, trashKg }: Pick<Payload<'hunt'>, 'distanceM' | 'trashKg'>,
  itemCount: number,
): boolean {
  return distanceM < MIN_DISTANCE_M && itemCount === 0 && !trashKg;
}

/** The finished hunts that are not empty. `items` are the account's finds and flags. */
export function listCountedHunts(
  hunts: readonly Hunt[],
  items: readonly { huntId: string | null }[],
): Hunt[] {
  const itemCounts = new Map<string | null, number>();
  for (const { huntId } of items) itemCounts.set(huntId, (itemCounts.get(huntId) ?? 0) + 1);
  return hunts.filter(
    (hunt) => isFinishedHunt(hunt) && !isEmptyHunt(hunt, itemCounts.get(hunt.id) ?? 0),
  );
}
