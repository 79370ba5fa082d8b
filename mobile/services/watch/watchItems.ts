import { hasPosition, sortByTime, type Find, type Flag } from '@furrow/core';

export type WatchRecord = (Find & { type: 'find' }) | (Flag & { type: 'flag' });

/** From the watch, and without a hunt or a position. Completing a find or closing a flag ends that. */
function isUnplaced(record: Find | Flag): boolean {
  const isOpen = 'needsCompletion' in record ? record.needsCompletion : record.closedAt === null;
  return isOpen && record.source === 'watch' && (record.huntId === null || !hasPosition(record));
}

/** Oldest first. */
export function selectUnplacedItems(finds: readonly Find[], flags: readonly Flag[]): WatchRecord[] {
  const items: WatchRecord[] = [
    ...finds.filter(isUnplaced).map((find) => ({ ...find, type: 'find' as const })),
    ...flags.filter(isUnplaced).map((flag) => ({ ...flag, type: 'flag' as const })),
  ];
  return sortByTime(items, ({ createdAt }) => createdAt);
}

/** The finds that still lack details, oldest first. A `huntId` limits them to one hunt. */
export function selectQuickFinds(finds: readonly Find[], huntId?: string): Find[] {
  const findsInNumberOrder = finds
    .filter((find) => find.needsCompletion)
    .filter((find) => !huntId || find.huntId === huntId)
    .sort((first, second) => (first.findNumber ?? 0) - (second.findNumber ?? 0));
  return sortByTime(findsInNumberOrder, ({ createdAt }) => createdAt);
}
