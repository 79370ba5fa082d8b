import {
  computeBoundingBox,
  expandBoundingBox,
  type BoundingBox,
  type Hunt,
  type Position,
} from '@furrow/core';

/** Gives a single marker an extent that a camera can fit. */
const MARGIN_M = 4;

function getCorners([west, south, east, north]: BoundingBox): Position[] {
  return [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
}

/** The box around a hunt's saved trail and `positions`. Null when there is neither. */
export function computeHuntBounds(hunt: Hunt, positions: readonly Position[]): BoundingBox | null {
  const trailCorners = hunt.bbox ? getCorners(hunt.bbox) : [];
  const bbox = computeBoundingBox([...trailCorners, ...positions]);
  return bbox && expandBoundingBox(bbox, MARGIN_M);
}
