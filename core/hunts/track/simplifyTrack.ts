import { lineString } from '@turf/helpers';
import { simplify } from '@turf/simplify';

import { createLocalProjection } from '../../geo/localProjection';
import { encodePolyline } from '../../geo/polyline';
import type { Position } from '../../records/fields';
import { RECORD_LIMITS } from '../../records/limits';
import { mapChunks, type YieldToUi } from '../../time';

/** A third of the usual lane spacing of 1.5 m, so adjacent lanes stay distinct. */
const INITIAL_TOLERANCE_M = 0.5;
const TOLERANCE_GROWTH_FACTOR = 1.5;
/** The two ends of a segment encode to at most 24 characters, so this many segments always fit. */
const MAX_SEGMENT_COUNT = 500;
const CHUNK_POINT_COUNT = 300;

type Segment = readonly Position[];

/** A hunt's `simplifiedTrack`: as much detail as `RECORD_LIMITS.simplifiedTrackLength` allows. */
export function simplifyTrack(segments: readonly Segment[]): string[] {
  const keptSegments = selectLargestSegments(segments.filter((segment) => segment.length >= 2));
  for (let toleranceM = INITIAL_TOLERANCE_M; ; toleranceM *= TOLERANCE_GROWTH_FACTOR) {
    const polylines = keptSegments.map((segment) =>
      encodePolyline(simplifySegment(segment, toleranceM)),
    );
    if (polylines.join('').length <= RECORD_LIMITS.simplifiedTrackLength) return polylines;
  }
}

/** As `simplifyTrack`, which then receives segments that were simplified one chunk at a time. */
export async function simplifyTrackInChunks(
  segments: readonly Segment[],
  yieldToUi: YieldToUi,
): Promise<string[]> {
  const reducedSegments: Segment[] = [];
  for (const segment of segments) {
    const chunks = await mapChunks(segment, CHUNK_POINT_COUNT, yieldToUi, (chunk) =>
      simplifySegment(chunk, INITIAL_TOLERANCE_M),
    );
    reducedSegments.push(chunks.flat());
  }
  return simplifyTrack(reducedSegments);
}

function selectLargestSegments(segments: readonly Segment[]): Segment[] {
  const largestSegments = new Set(
    [...segments].sort((first, second) => second.length - first.length).slice(0, MAX_SEGMENT_COUNT),
  );
  return segments.filter((segment) => largestSegments.has(segment));
}

/** Simplifies in meters, because a tolerance in degrees would depend on latitude and direction. */
function simplifySegment(segment: Segment, toleranceM: number): Position[] {
  const [origin] = segment;
  if (!origin || segment.length <= 2) return [...segment];

  const projection = createLocalProjection(origin);
  const line = lineString(
    segment.map(projection.toLocalPoint).map(({ eastM, northM }) => [eastM, northM]),
  );
  const { geometry } = simplify(line, { tolerance: toleranceM, highQuality: true, mutate: true });
  return geometry.coordinates.map(([eastM = 0, northM = 0]) =>
    projection.toPosition({ eastM, northM }),
  );
}
