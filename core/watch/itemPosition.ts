import type { Position } from '../records/fields';
import { isAccurateFix, type LocationFix } from '../track/locationFix';
import type { WatchItem } from './watchMessage';

const MAX_TRACK_OFFSET_MS = 30_000;

export interface WatchItemPosition extends Position {
  accuracyM: number | null;
}

/** The watch's own fix, or null when it is missing, coarse or 0,0. */
export function getWatchItemPosition(item: WatchItem): WatchItemPosition | null {
  const { lat, lon, accuracyM = null } = item;
  if (lat === null || lon === null || (lat === 0 && lon === 0)) return null;

  const position = { lat, lon, accuracyM };
  const isUsable = accuracyM === null || isAccurateFix({ ...position, recordedAtMs: item.at });
  return isUsable ? position : null;
}

/** The point nearest in time to `atMs`, if one is within 30 s. */
export function findTrackPosition(
  points: readonly LocationFix[],
  atMs: number,
): WatchItemPosition | null {
  let nearestPoint: LocationFix | null = null;
  let nearestOffsetMs = MAX_TRACK_OFFSET_MS;
  for (const point of points) {
    const offsetMs = Math.abs(point.recordedAtMs - atMs);
    if (offsetMs > nearestOffsetMs) continue;
    nearestPoint = point;
    nearestOffsetMs = offsetMs;
  }
  if (!nearestPoint) return null;

  const { lat, lon, accuracyM } = nearestPoint;
  return { lat, lon, accuracyM };
}
