import {
  computeBoundingBox,
  doBoundingBoxesIntersect,
  expandBoundingBox,
  getBoundingBoxAround,
  hasPosition,
  type BoundingBox,
  type SiteSummary,
} from '@furrow/core';

import { getBoundaryBounds } from '../permissions/boundaryMap';

const ITEM_RADIUS_M = 20;
/** A visit or pin further than this from the first box would shrink the field to a dot. */
const MAX_GAP_M = 500;

/** Frames the boundary, or else the visits, or else the finds and flags. Null without any. */
export function computeSiteBounds({
  site,
  visits,
  finds,
  openFlags,
}: SiteSummary): BoundingBox | null {
  if (site.boundary) return getBoundaryBounds(site.boundary);
  const visitBoxes = visits.flatMap(({ bbox }) => (bbox ? [bbox] : []));
  const boxes =
    visitBoxes.length > 0
      ? visitBoxes
      : [...finds, ...openFlags]
          .filter(hasPosition)
          .map((item) => getBoundingBoxAround(item, ITEM_RADIUS_M));
  const [firstBox] = boxes;
  if (!firstBox) return null;

  const nearbyBox = expandBoundingBox(firstBox, MAX_GAP_M);
  return computeBoundingBox(
    boxes
      .filter((box) => doBoundingBoxesIntersect(box, nearbyBox))
      .flatMap(([west, south, east, north]) => [
        { lat: south, lon: west },
        { lat: north, lon: east },
      ]),
  );
}
