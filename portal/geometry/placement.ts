import {
  expandBoundingBox,
  type BoundingBox,
  type OverlayBounds,
  type PortalSite,
} from '@furrow/core';

const SITE_MARGIN_M = 120;
/** North-west Europe. It is too wide to save, so the user must find their site. */
const DEFAULT_AREA: BoundingBox = [-8, 48, 10, 58];

/** The largest upright rectangle inside `bbox` whose width on the ground is `aspectRatio` × its height. */
export function fitImageInBox(
  [west, south, east, north]: BoundingBox,
  aspectRatio: number,
): OverlayBounds {
  const [lon, lat] = [(west + east) / 2, (south + north) / 2];
  const degreeRatio = aspectRatio / Math.cos((lat * Math.PI) / 180);
  const halfHeightDeg = Math.min(north - south, (east - west) / degreeRatio) / 2;
  const halfWidthDeg = halfHeightDeg * degreeRatio;
  return [
    [lon - halfWidthDeg, lat + halfHeightDeg],
    [lon + halfWidthDeg, lat + halfHeightDeg],
    [lon + halfWidthDeg, lat - halfHeightDeg],
    [lon - halfWidthDeg, lat - halfHeightDeg],
  ];
}

/** A new image starts over the first site, which is that of the latest hunt, or else at `mapCenter`. */
export function getInitialBounds(
  [site]: readonly PortalSite[],
  mapCenter: [lon: number, lat: number] | undefined,
  aspectRatio: number,
): OverlayBounds {
  const area: BoundingBox | undefined = site?.bbox ?? (mapCenter && [...mapCenter, ...mapCenter]);
  return fitImageInBox(area ? expandBoundingBox(area, SITE_MARGIN_M) : DEFAULT_AREA, aspectRatio);
}
