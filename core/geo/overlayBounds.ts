import type { BoundingBox } from '../records/fields';
import type { OverlayBounds } from '../records/overlay';

type Corner = OverlayBounds[number];

/** No map draws an image across the antimeridian, so this box never crosses it. */
export function getOverlayBoundingBox(bounds: OverlayBounds): BoundingBox {
  const lons = bounds.map(([lon]) => lon);
  const lats = bounds.map(([, lat]) => lat);
  return [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
}

function isRightTurn([x1, y1]: Corner, [x2, y2]: Corner, [x3, y3]: Corner): boolean {
  return (x2 - x1) * (y3 - y2) - (y2 - y1) * (x3 - x2) < 0;
}

/** False when `bounds` would fold, mirror or collapse the image. */
export function isConvexClockwise(bounds: OverlayBounds): boolean {
  const [topLeft, topRight, bottomRight, bottomLeft] = bounds;
  return (
    isRightTurn(topLeft, topRight, bottomRight) &&
    isRightTurn(topRight, bottomRight, bottomLeft) &&
    isRightTurn(bottomRight, bottomLeft, topLeft) &&
    isRightTurn(bottomLeft, topLeft, topRight)
  );
}
