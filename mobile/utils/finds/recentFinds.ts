import { sortByTime, type Find } from '@furrow/core';

const MAX_RECENT_COUNT = 8;
/** "1944" or "1944-D", but not the decade "1940s". */
const EXACT_YEAR_PATTERN = /^\d{3}(?!0s$)\d[ -]?[a-z]{0,2}$/i;

/** The fields that two finds of one kind share. */
export type RecentFind = Pick<Find, 'category' | 'title' | 'material' | 'estAge'>;

/**
 * The latest find of each title, ignoring case. Newest first. An `estAge` that is an exact year is
 * omitted, because it was read from that one object.
 */
export function listRecentFinds(finds: readonly Find[]): RecentFind[] {
  const titledFinds = finds.filter(({ title }) => title !== '');
  const findsByTitle = new Map<string, RecentFind>();
  for (const find of sortByTime(titledFinds, ({ createdAt }) => createdAt).reverse()) {
    const key = find.title.toLowerCase();
    const estAge = EXACT_YEAR_PATTERN.test(find.estAge ?? '') ? null : find.estAge;
    if (!findsByTitle.has(key)) findsByTitle.set(key, { ...find, estAge });
    if (findsByTitle.size === MAX_RECENT_COUNT) break;
  }
  return [...findsByTitle.values()];
}
