import { buildItemPosition, isAccurateFix, type AccurateFix } from '../hunts/track/locationFix';
import type { Position } from '../records/fields';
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

/** Binary search. Returns `points.length` when every point is earlier than `atMs`. */
function findFirstIndexFrom(points: readonly AccurateFix[], atMs: number): number {
  let lowIndex = 0;
  let highIndex = points.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const point = points[middleIndex];
    if (point && point.recordedAtMs < atMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** The point nearest in time to `atMs`, if one is within 30 s. `points` must be in time order. */
export function findTrackPosition(
  points: readonly AccurateFix[],
  atMs: number,
): WatchItemPosition | null {
  const getOffsetMs = (point: AccurateFix): number => Math.abs(point.recordedAtMs - atMs);
  const nextIndex = findFirstIndexFrom(points, atMs);
  const [nearestPoint] = points
    .slice(Math.max(0, nextIndex - 1), nextIndex + 1)
    .sort((first, second) => getOffsetMs(first) - getOffsetMs(second));
  if (!nearestPoint || getOffsetMs(nearestPoint) > MAX_TRACK_OFFSET_MS) return null;
  return buildItemPosition(nearestPoint, atMs);
}
