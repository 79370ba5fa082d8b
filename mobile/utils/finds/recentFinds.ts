import { sortByTime, type Find } from '@furrow/core';

const MAX_RECENT_COUNT = 8;

/** The fields that two finds of one kind share. */
export type RecentFind = Pick<Find, 'category' | 'title' | 'material' | 'estAge'>;

/** The latest find of each title, ignoring case. Newest first. */
export function listRecentFinds(finds: readonly Find[]): RecentFind[] {
  const titledFinds = finds.filter(({ title }) => title !== '');
  const findsByTitle = new Map<string, RecentFind>();
  for (const find of sortByTime(titledFinds, ({ createdAt }) => createdAt).reverse()) {
    const key = find.title.toLowerCase();
    if (!findsByTitle.has(key)) findsByTitle.set(key, find);
    if (findsByTitle.size === MAX_RECENT_COUNT) break;
  }
  return [...findsByTitle.values()];
}
