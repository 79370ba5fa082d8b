import { interpolatePosition } from '../../geo/localProjection';
import type { Position } from '../../records/fields';
import type { TrackPoint } from './trackPoint';

type Segments = readonly (readonly TrackPoint[])[];

/**
 * The position along the trail at `atMs`. Between segments it stays where the last one ended, and
 * before the first it is the trail's start. Null only for an empty trail.
 */
export function getPositionAtTime(segments: Segments, atMs: number): Position | null {
  const segment =
    segments.findLast(([first]) => first !== undefined && first.recordedAtMs <= atMs) ??
    segments[0] ??
    [];
  const index = segment.findLastIndex(({ recordedAtMs }) => recordedAtMs <= atMs);
  const from = segment[index];
  const to = segment[index + 1];
  if (from && to) {
    const fraction = (atMs - from.recordedAtMs) / (to.recordedAtMs - from.recordedAtMs);
    return interpolatePosition(from, to, fraction);
  }

  const endpoint = from ?? to;
  return endpoint ? { lat: endpoint.lat, lon: endpoint.lon } : null;
}
