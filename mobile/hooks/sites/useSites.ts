import {
  getSiteIndex,
  listRecentSites,
  summarizeSites,
  type Site,
  type SiteIndex,
  type SiteSummary,
} from '@furrow/core';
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

export function useRecentSites(): Site[] {
  const siteIndex = useSiteIndex();
  const hunts = useRecords('hunt');
  return useMemo(() => listRecentSites(siteIndex, hunts), [hunts, siteIndex]);
}

export function useSiteSummaries(): SiteSummary[] {
  const siteIndex = useSiteIndex();
  const hunts = useRecords('hunt');
  const finds = useRecords('find');
  const flags = useRecords('flag');
  return useMemo(
    () => summarizeSites(siteIndex, { hunts, finds, flags }),
    [finds, flags, hunts, siteIndex],
  );
}
