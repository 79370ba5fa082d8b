import { sortByTime, type Find, type FindCategory } from '@furrow/core';
import { useMemo } from 'react';

import { searchFinds, searchHunts } from '../../utils/history/historySearch';
import { buildHuntSections, type HuntSection } from '../../utils/history/huntSections';
import { useRecords } from '../useRecords';

export function useHuntSections(query: string): { sections: HuntSection[]; hasHunts: boolean } {
  const hunts = useRecords('hunt');
  const finds = useRecords('find');
  const matchingHunts = useMemo(() => searchHunts(hunts, finds, query), [hunts, finds, query]);
  const sections = useMemo(() => buildHuntSections(matchingHunts), [matchingHunts]);
  return { sections, hasHunts: hunts.length > 0 };
}

/** Newest first. A null `category` matches every find. */
export function useFilteredFinds(
  query: string,
  category: FindCategory | null,
): { finds: readonly Find[]; hasFinds: boolean } {
  const hunts = useRecords('hunt');
  const allFinds = useRecords('find');
  const sortedFinds = useMemo(
    () => sortByTime(allFinds, (find) => find.createdAt).reverse(),
    [allFinds],
  );
  const finds = useMemo(() => {
    const categoryFinds = sortedFinds.filter((find) => !category || find.category === category);
    return searchFinds(categoryFinds, hunts, query);
  }, [sortedFinds, category, hunts, query]);
  return { finds, hasFinds: allFinds.length > 0 };
}
