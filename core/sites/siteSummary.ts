import { isOpenFlag } from '../flags';
import { computeFindRate, countFindsByHunt, listCountedHunts, type FindRate } from '../progress';
import { groupBy } from '../progress/groupBy';
import type { Find, Flag, Hunt, Site } from '../records';
import { sortByTime } from '../time';
import type { SiteIndex } from './siteIndex';

export interface SiteRecords {
  hunts: readonly Hunt[];
  finds: readonly Find[];
  flags: readonly Flag[];
}

export interface SiteSummary extends FindRate {
  site: Site;
  /** Its finished hunts that are not empty, newest first. */
  visits: Hunt[];
  /** Includes trash. */
  finds: Find[];
  openFlags: Flag[];
}

/** The latest visited first, then those without a hunt by name. */
export function listRecentSites({ sites, resolveSite }: SiteIndex, hunts: readonly Hunt[]): Site[] {
  const visitedSites = sortByTime(hunts, ({ startedAt }) => startedAt, 'newestFirst').flatMap(
    ({ siteId }) => resolveSite(siteId) ?? [],
  );
  const otherSites = sites
    .filter((site) => !visitedSites.includes(site))
    .sort((first, second) => first.name.localeCompare(second.name));
  return [...new Set(visitedSites), ...otherSites];
}

/** In the order of `listRecentSites`. */
export function summarizeSites(
  index: SiteIndex,
  { hunts, finds, flags }: SiteRecords,
): SiteSummary[] {
  const getSite = ({ siteId }: { siteId: string | null }): Site | null => index.resolveSite(siteId);
  const countedHunts = listCountedHunts(hunts, [...finds, ...flags]);
  const huntsBySite = groupBy(countedHunts, getSite);
  const findsBySite = groupBy(finds, getSite);
  const flagsBySite = groupBy(flags.filter(isOpenFlag), getSite);
  const findCounts = countFindsByHunt(finds);

  return listRecentSites(index, countedHunts).map((site) => {
    const visits = sortByTime(huntsBySite.get(site) ?? [], (hunt) => hunt.startedAt, 'newestFirst');
    return {
      site,
      visits,
      finds: findsBySite.get(site) ?? [],
      openFlags: flagsBySite.get(site) ?? [],
      ...computeFindRate(visits, findCounts),
    };
  });
}
