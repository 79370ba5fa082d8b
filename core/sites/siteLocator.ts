import {
  computeBoundingBox,
  decodeSimplifiedTrack,
  doBoundingBoxesIntersect,
  expandBoundingBox,
} from '../geo';
import { getBoundaryVertices } from '../permissions';
import type { BoundingBox, Hunt, Position, Site } from '../records';
import { findSiteAt } from './findSiteAt';

/** More than the distance from a boundary that `findSiteAt` accepts. */
const NEARBY_MARGIN_M = 50;

/** By boundaries alone, because decoding nearby tracks for each of many finds takes minutes. */
interface SiteLocator {
  findPositionSite(position: Position): Site | null;
  /** By the middle of `simplifiedTrack`. */
  findHuntSite(hunt: Hunt): Site | null;
}

export function createSiteLocator(sites: readonly Site[]): SiteLocator {
  const areas = sites.flatMap((site) => {
    const bbox = site.boundary && computeBoundingBox(getBoundaryVertices(site.boundary));
    return bbox ? { site, bbox: expandBoundingBox(bbox, NEARBY_MARGIN_M) } : [];
  });

  function listNearbySites(bbox: BoundingBox): Site[] {
    return areas
      .filter((area) => doBoundingBoxesIntersect(area.bbox, bbox))
      .map(({ site }) => site);
  }

  function findPositionSite({ lat, lon }: Position): Site | null {
    return findSiteAt(listNearbySites([lon, lat, lon, lat]), [], { lat, lon });
  }

  return {
    findPositionSite,
    findHuntSite({ bbox, simplifiedTrack }) {
      if (!bbox || listNearbySites(bbox).length === 0) return null;
      const positions = decodeSimplifiedTrack(simplifiedTrack).flat();
      const middlePosition = positions[positions.length >> 1];
      return middlePosition ? findPositionSite(middlePosition) : null;
    },
  };
}
