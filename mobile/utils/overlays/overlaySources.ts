import {
  doBoundingBoxesIntersect,
  getOverlayBoundingBox,
  sortByTime,
  type BoundingBox,
  type Overlay,
} from '@furrow/core';

import type { ImageMapSource } from '../../adapters/map/mapSource';
import type { OverlayState } from '../../services/overlays/overlayService';

/** A map decodes the image again for each new source object. */
const sourceByOverlay = new WeakMap<Overlay, ImageMapSource>();

function getOverlaySource(overlay: Overlay, uri: string): ImageMapSource {
  const source = sourceByOverlay.get(overlay) ?? {
    type: 'image',
    id: `overlay-${overlay.id}`,
    uri,
    corners: overlay.bounds,
    opacity: overlay.opacity,
  };
  sourceByOverlay.set(overlay, source);
  return source;
}

/** Oldest first. Overlays outside `area` are left out, because each takes up to 64 MB to draw. */
export function buildOverlaySources(
  overlays: readonly Overlay[],
  { hiddenIds, imageUris }: OverlayState,
  area: BoundingBox,
): ImageMapSource[] {
  return sortByTime(overlays, ({ createdAt }) => createdAt)
    .filter(({ id }) => !hiddenIds.includes(id))
    .filter(({ bounds }) => doBoundingBoxesIntersect(getOverlayBoundingBox(bounds), area))
    .flatMap((overlay) => {
      const uri = imageUris[overlay.imageKey];
      return uri ? [getOverlaySource(overlay, uri)] : [];
    });
}
