import polyline from '@mapbox/polyline';

import type { Position } from '../records/fields';

/** Six decimals resolve 0.11 m. The format's usual five would merge neighboring lanes. */
const DECIMAL_COUNT = 6;

export function encodePolyline(positions: readonly Position[]): string {
  return polyline.encode(
    positions.map(({ lat, lon }) => [lat, lon]),
    DECIMAL_COUNT,
  );
}

/** The segments of a hunt's `simplifiedTrack`. */
export function decodeSimplifiedTrack(simplifiedTrack: readonly string[]): Position[][] {
  return simplifiedTrack.map((encodedSegment) =>
    polyline.decode(encodedSegment, DECIMAL_COUNT).map(([lat, lon]) => ({ lat, lon })),
  );
}
