import { computeBoundingBox, doBoundingBoxesIntersect, expandBoundingBox } from '../../geo';
import { getBoundaryVertices } from '../../permissions';
import { formatTimestamp, SITE_DEFAULTS, type Position, type Site } from '../../records';
import { findSiteAt, getSiteIndex } from '../../sites';
import { getNameKey } from '../../storage';
import type { ImportPlan, PlanContext } from './importPlan';

/** More than the distance from a boundary that `findSiteAt` accepts. */
const NEARBY_MARGIN_M = 50;

/** Searches the sites of the account and those that the plan adds. */
export interface SiteMatcher {
  findHuntSite(name: string, position: Position): Site | null;
  /** By boundaries alone, because decoding nearby tracks for each of many finds takes minutes. */
  findBoundedSite(position: Position): Site | null;
  /** Adds a site to the plan when none has `name`. */
  resolveNamedSiteId(name: string): string;
}

export function createSiteMatcher(plan: ImportPlan, context: PlanContext): SiteMatcher {
  const { importId, records } = context;
  const updatedAt = formatTimestamp(context.nowMs);
  const sites = [
    ...records.site,
    ...plan.records.site.map(({ id, payload }) => ({ ...payload, id, updatedAt })),
  ];
  const index = getSiteIndex(sites);
  const newIdsByNameKey = new Map<string, string>();
  const areas = index.sites.flatMap((site) => {
    const bbox = site.boundary && computeBoundingBox(getBoundaryVertices(site.boundary));
    return bbox ? { site, bbox: expandBoundingBox(bbox, NEARBY_MARGIN_M) } : [];
  });

  return {
    findHuntSite: (name, position) =>
      findSiteAt(sites, records.hunt, position) ?? index.findSiteByName(name),

    findBoundedSite({ lat, lon }) {
      const nearbyAreas = areas.filter(({ bbox }) =>
        doBoundingBoxesIntersect(bbox, [lon, lat, lon, lat]),
      );
      return findSiteAt(
        nearbyAreas.map(({ site }) => site),
        [],
        { lat, lon },
      );
    },

    resolveNamedSiteId(name) {
      const knownId = newIdsByNameKey.get(getNameKey(name)) ?? index.findSiteByName(name)?.id;
      if (knownId) return knownId;
      const id = context.createUuid();
      plan.records.site.push({ entity: 'site', id, payload: { ...SITE_DEFAULTS, name, importId } });
      newIdsByNameKey.set(getNameKey(name), id);
      return id;
    },
  };
}
