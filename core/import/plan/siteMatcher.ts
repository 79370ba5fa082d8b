import { SITE_DEFAULTS, type Position, type Site } from '../../records';
import { createSiteLocator, findSiteAt, getSiteIndex, type SiteIndex } from '../../sites';
import { getNameKey } from '../../storage';
import { listRecordsAfterImport, type ImportPlan, type PlanContext } from './importPlan';

/** Searches the sites of the account and those that the plan adds. */
export interface SiteMatcher {
  siteIndex: SiteIndex;
  findHuntSite(name: string, position: Position): Site | null;
  findBoundedSite(position: Position): Site | null;
  /** Adds a site to the plan when none has `name`. */
  resolveNamedSiteId(name: string): string;
}

export function createSiteMatcher(plan: ImportPlan, context: PlanContext): SiteMatcher {
  const { importId, records } = context;
  const sites = listRecordsAfterImport('site', plan, context);
  const siteIndex = getSiteIndex(sites);
  const newIdsByNameKey = new Map<string, string>();

  return {
    siteIndex,
    findHuntSite: (name, position) =>
      findSiteAt(sites, records.hunt, position) ?? siteIndex.findSiteByName(name),
    findBoundedSite: createSiteLocator(siteIndex.sites).findPositionSite,

    resolveNamedSiteId(name) {
      const knownId = newIdsByNameKey.get(getNameKey(name)) ?? siteIndex.findSiteByName(name)?.id;
      if (knownId) return knownId;
      const id = context.createUuid();
      plan.records.site.push({ entity: 'site', id, payload: { ...SITE_DEFAULTS, name, importId } });
      newIdsByNameKey.set(getNameKey(name), id);
      return id;
    },
  };
}
