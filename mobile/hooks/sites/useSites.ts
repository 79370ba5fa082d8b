import { getSiteIndex, sortByTime, type Site, type SiteIndex } from '@furrow/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRecords } from '../useRecords';
import { useAccount } from '../useServices';

export function useSiteIndex(): SiteIndex {
  return useStore(useAccount().stores.site, ({ getAll }) => getSiteIndex(getAll()));
}

/** The site to which a record with `siteId` belongs. */
export function useSite(siteId: string | null): Site | null {
  return useSiteIndex().resolveSite(siteId);
}

/** Every site: the latest visited first, then those without a hunt by name. */
export function useRecentSites(): Site[] {
  const { sites, resolveSite } = useSiteIndex();
  const hunts = useRecords('hunt');
  return useMemo(() => {
    const visitedSites = sortByTime(hunts, ({ startedAt }) => startedAt, 'newestFirst').flatMap(
      ({ siteId }) => resolveSite(siteId) ?? [],
    );
    const sitesByName = [...sites].sort((first, second) => first.name.localeCompare(second.name));
    return [...new Set([...visitedSites, ...sitesByName])];
  }, [hunts, resolveSite, sites]);
}
