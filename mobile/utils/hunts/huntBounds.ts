import {
  computeBoundingBox,
  doBoundingBoxesIntersect,
  expandBoundingBox,
  getBoundingBoxAround,
  type BoundingBox,
  type Position,
} from '@furrow/core';

/** Gives a single marker an extent that a camera can fit. */
const MARGIN_M = 4;
const MAX_NEARBY_DISTANCE_M = 50;

function getCorners([west, south, east, north]: BoundingBox): Position[] {
  return [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
}

export function isNearBounds(bounds: BoundingBox, position: Position): boolean {
  return doBoundingBoxesIntersect(bounds, getBoundingBoxAround(position, MAX_NEARBY_DISTANCE_M));
}

/** The box around a trail and the `pins` near it, or around all `pins` when there is no trail. */
export function computeHuntBounds(
  trailBounds: BoundingBox | null,
  pins: readonly Position[],
): BoundingBox | null {
  const positions = trailBounds
    ? [...getCorners(trailBounds), ...pins.filter((pin) => isNearBounds(trailBounds, pin))]
    : pins;
  const bbox = computeBoundingBox(positions);
  return bbox && expandBoundingBox(bbox, MARGIN_M);
}
