import { computeBoundingBox, doBoundingBoxesIntersect } from '../../geo';
import { getBoundaryAreaM2, getBoundaryVertices, isInsideBoundary } from '../../permissions';
import type { Payload, Position } from '../../records';

export type IndexedSite = Payload<'site'> & { id: string };

export interface SiteIndex {
  findSiteByName(name: string): IndexedSite | undefined;
  findSiteAt(position: Position): IndexedSite | undefined;
  /** For a site without a boundary. */
  addNamedSite(site: IndexedSite): void;
}

function getNameKey(name: string): string {
  return name.replace(/\s/g, '').toLowerCase();
}

export function createSiteIndex(sites: readonly IndexedSite[]): SiteIndex {
  const sitesById = new Map(sites.map((site) => [site.id, site]));
  const sitesByName = new Map(
    sites.map((site) => [getNameKey(site.name), sitesById.get(site.mergedIntoId ?? site.id)]),
  );
  const areas = sites
    .flatMap((site) => {
      const { boundary, mergedIntoId } = site;
      const bbox = boundary && !mergedIntoId && computeBoundingBox(getBoundaryVertices(boundary));
      return bbox ? { site, boundary, bbox, areaM2: getBoundaryAreaM2(boundary) } : [];
    })
    .sort((first, second) => first.areaM2 - second.areaM2);

  return {
    findSiteByName: (name) => sitesByName.get(getNameKey(name)),
    findSiteAt: ({ lat, lon }) =>
      areas.find(
        ({ bbox, boundary }) =>
          doBoundingBoxesIntersect(bbox, [lon, lat, lon, lat]) &&
          isInsideBoundary({ lat, lon }, boundary),
      )?.site,
    addNamedSite: (site) => void sitesByName.set(getNameKey(site.name), site),
  };
}
