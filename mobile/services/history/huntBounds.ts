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

/** The box around a hunt's trail and its markers. Null when it has neither. */
export function computeHuntBounds(
  hunt: Hunt,
  markerPositions: readonly Position[],
): BoundingBox | null {
  const trailCorners = hunt.bbox ? getCorners(hunt.bbox) : [];
  const bbox = computeBoundingBox([...trailCorners, ...markerPositions]);
  return bbox && expandBoundingBox(bbox, MARGIN_M);
}
