import type { Position } from '../records/fields';
import { getCurrentHunt } from './currentHunt';
import { getOpenFlags } from './flagGuidance';
import { getAccountEntries, type Outbox } from './outbox';
import { isWatchItem, type WatchItem, type WatchItemType } from './watchMessage';

/** Includes undone items, whose numbers may already be written on a bag. */
function getQueuedItems(outbox: Outbox, type: WatchItemType): WatchItem[] {
  return getAccountEntries(outbox)
    .map(({ message }) => message)
    .filter(isWatchItem)
    .filter((item) => item.type === type);
}

/** Null until the phone has published `nextFindNumber`. The phone then numbers the find. */
export function getNextWatchFindNumber(outbox: Outbox): number | null {
  const phoneNumber = outbox.huntState?.nextFindNumber;
  if (!phoneNumber) return null;

  const finds = getQueuedItems(outbox, 'find');
  const unnumberedCount = finds.filter(({ findNumber }) => !findNumber).length;
  const highestNumber = Math.max(0, ...finds.map(({ findNumber }) => findNumber ?? 0));
  return Math.max(phoneNumber + unnumberedCount, highestNumber + 1);
}

/** Above the number of every flag of the unfinished hunt, and of every open flag near `position`. */
export function getNextWatchFlagNumber(outbox: Outbox, position: Position | null): number {
  const currentHunt = getCurrentHunt(outbox);
  const hunt = currentHunt?.status === 'finished' ? null : currentHunt;
  const flags = [
    ...getQueuedItems(outbox, 'flag').filter(({ huntId }) => huntId === (hunt?.id ?? null)),
    ...getOpenFlags(outbox, position),
  ];
  const highestNumber = Math.max(0, ...flags.map(({ flagNumber }) => flagNumber ?? 0));
  return Math.max(hunt?.nextFlagNumber ?? 1, highestNumber + 1);
}
