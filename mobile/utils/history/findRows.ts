import { getLocalDayIndex, isTrash, sortByTime, type Find, type FindCategory } from '@furrow/core';

import type { FindLayout } from '../../services/history/historySettingsService';

/** Null matches every find. */
export type FindFilter = FindCategory | 'toReport' | null;

/** A `heading` and a `trash` row take their hunt or day from `find`. */
export type FindListRow = { key: string; find: Find } & (
  | { type: 'heading' | 'find' }
  | { type: 'tiles'; secondFind?: Find }
  | { type: 'trash'; pieces: Find[] }
);

interface FindGroup {
  newestFind: Find;
  listedFinds: Find[];
  collapsedTrash: Find[];
}

interface RowOptions {
  /** `column` is the grid with one tile in each row. */
  layout: FindLayout | 'column';
  /** Gives each group one row for all of its trash. */
  shouldCollapseTrash: boolean;
}

/** Finds from one hole share a time, so the higher number is the newer. */
export function sortFindsNewestFirst(finds: readonly Find[]): Find[] {
  const findsByNumber = [...finds].sort(
    (first, second) => (second.findNumber ?? 0) - (first.findNumber ?? 0),
  );
  return sortByTime(findsByNumber, ({ createdAt }) => createdAt, 'newestFirst');
}

function getGroupKey({ huntId, siteId, createdAt, utcOffsetMinutes }: Find): string {
  return huntId ?? `${getLocalDayIndex(Date.parse(createdAt), utcOffsetMinutes)}:${siteId}`;
}

function buildListedRows(finds: Find[], layout: RowOptions['layout']): FindListRow[] {
  if (layout === 'list') return finds.map((find) => ({ type: 'find', key: find.id, find }));
  if (layout === 'column') return finds.map((find) => ({ type: 'tiles', key: find.id, find }));
  return finds.flatMap((find, index): FindListRow[] =>
    index % 2 === 0 ? [{ type: 'tiles', key: find.id, find, secondFind: finds[index + 1] }] : [],
  );
}

/** Groups `sortedFinds` by hunt, and those without a hunt by day and site. */
export function buildFindRows(
  sortedFinds: readonly Find[],
  { layout, shouldCollapseTrash }: RowOptions,
): FindListRow[] {
  const groupsByKey = new Map<string, FindGroup>();
  for (const find of sortedFinds) {
    const key = getGroupKey(find);
    const group = groupsByKey.get(key) ?? { newestFind: find, listedFinds: [], collapsedTrash: [] };
    groupsByKey.set(key, group);
    if (shouldCollapseTrash && isTrash(find)) group.collapsedTrash.push(find);
    else group.listedFinds.push(find);
  }

  return [...groupsByKey].flatMap(([key, { newestFind: find, listedFinds, collapsedTrash }]) => {
    const rows: FindListRow[] = [
      { type: 'heading', key, find },
      ...buildListedRows(listedFinds, layout),
    ];
    if (collapsedTrash.length > 0)
      rows.push({ type: 'trash', key: `${key}:trash`, find, pieces: collapsedTrash });
    return rows;
  });
}
