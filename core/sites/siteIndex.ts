import type { Site } from '../records';
import { getNameKey } from '../storage';

/** The sites of an account, with merges resolved. */
export interface SiteIndex {
  /** Excludes the sites that are merged into another. */
  sites: readonly Site[];
  /** The site to which a record with `siteId` belongs. Null when that site is deleted. */
  resolveSite(siteId: string | null): Site | null;
  /** The name of a merged site leads to the site that replaced it. */
  findSiteByName(name: string): Site | null;
}

const indexesByRecords = new WeakMap<readonly Site[], SiteIndex>();

/**
 * Concurrent edits can delete a merge's target or close a cycle. The chain then ends at its last
 * existing site, or at the cycle's lowest id, which is the same on every phone.
 */
function followMerges(firstSite: Site, sitesById: ReadonlyMap<string | null, Site>): Site {
  const chain: Site[] = [];
  let site = firstSite;
  while (!chain.includes(site)) {
    chain.push(site);
    site = sitesById.get(site.mergedIntoId) ?? site;
  }
  return chain
    .slice(chain.indexOf(site))
    .reduce((lowest, candidate) => (candidate.id < lowest.id ? candidate : lowest));
}

function buildSiteIndex(records: readonly Site[]): SiteIndex {
  const sitesById = new Map(records.map((site) => [site.id, site]));
  const resolvedSitesById = new Map<string | null, Site>(
    records.map((site) => [site.id, followMerges(site, sitesById)]),
  );
  const sites = [...new Set(resolvedSitesById.values())];
  // A later entry replaces an earlier one, so a name in `sites` outranks that of a merged site.
  const idsByNameKey = new Map(
    [...records, ...sites].map(({ id, name }) => [getNameKey(name), id]),
  );
  const resolveSite = (siteId: string | null): Site | null => resolvedSitesById.get(siteId) ?? null;

  return {
    sites,
    resolveSite,
    findSiteByName: (name) => resolveSite(idsByNameKey.get(getNameKey(name)) ?? null),
  };
}

/** `records` are all sites of one account. The result is cached by the array's identity. */
export function getSiteIndex(records: readonly Site[]): SiteIndex {
  const index = indexesByRecords.get(records) ?? buildSiteIndex(records);
  indexesByRecords.set(records, index);
  return index;
}
