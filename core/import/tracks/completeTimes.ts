import { getDistanceM } from '../../geo';
import { MS_PER_HOUR, MS_PER_SECOND } from '../../time';
import { isPlausibleTime } from '../dateText';
import type { GeoPoint } from '../geo/geoDocument';
import { visitInChunks, type ReportProgress } from '../progress';
import type { TimedPoint } from '../sourceItems';

export const POINT_CHUNK_LENGTH = 1000;
/** A longer gap in a track separates two hunts. */
export const MAX_HUNT_GAP_MS = 6 * MS_PER_HOUR;

const ESTIMATED_SPEED_MPS = 0.7;
/** Times that are closer than this on average say when the file was written. */
const MIN_MEAN_INTERVAL_MS = 50;

function isOutlier(timeMs: number, previousMs?: number | null, nextMs?: number | null): boolean {
  if (!previousMs || !nextMs || Math.abs(nextMs - previousMs) > MAX_HUNT_GAP_MS) return false;
  return Math.abs(timeMs - previousMs) > MAX_HUNT_GAP_MS;
}

/** The usable times with their indexes in `points`. A repeated time counts once. */
function listAnchors(
  points: readonly GeoPoint[],
  nowMs: number,
): { index: number; timeMs: number }[] {
  const anchors: { index: number; timeMs: number }[] = [];
  points.forEach(({ timeMs }, index) => {
    const previousMs = points[index - 1]?.timeMs;
    if (timeMs === null || timeMs === previousMs || !isPlausibleTime(timeMs, nowMs)) return;
    if (!isOutlier(timeMs, previousMs, points[index + 1]?.timeMs)) anchors.push({ index, timeMs });
  });
  const spanMs = Math.abs((anchors.at(-1)?.timeMs ?? 0) - (anchors[0]?.timeMs ?? 0));
  return spanMs > 0 && spanMs >= (anchors.length - 1) * MIN_MEAN_INTERVAL_MS ? anchors : [];
}

function estimateDurationMs(from: GeoPoint, to: GeoPoint): number {
  const distanceM = to.isSegmentStart ? 0 : getDistanceM(from, to);
  return Math.max(MS_PER_SECOND, Math.round((distanceM / ESTIMATED_SPEED_MPS) * MS_PER_SECOND));
}

/**
 * Gives every point a time: interpolated between two usable times, and elsewhere estimated at
 * `ESTIMATED_SPEED_MPS`. Unless `isDated`, the times count from 0.
 */
export async function completeTimes(
  points: readonly GeoPoint[],
  nowMs: number,
  reportProgress: ReportProgress,
): Promise<{ points: TimedPoint[]; isDated: boolean }> {
  const anchors = listAnchors(points, nowMs);
  const timedPoints: TimedPoint[] = [];
  let anchorIndex = 0;

  function estimateTimeMs(point: GeoPoint, index: number): number {
    const previous = timedPoints[index - 1];
    const next = anchors[anchorIndex];
    if (!previous) return 0;
    const remainingMs = anchorIndex > 0 && next ? next.timeMs - previous.timeMs : Infinity;
    if (!next || Math.abs(remainingMs) > MAX_HUNT_GAP_MS) {
      return previous.timeMs + estimateDurationMs(previous, point);
    }
    return previous.timeMs + Math.round(remainingMs / (next.index - index + 1));
  }

  await visitInChunks(points, POINT_CHUNK_LENGTH, reportProgress, (point, index) => {
    const anchor = anchors[anchorIndex];
    const isAnchor = anchor?.index === index;
    if (isAnchor && anchorIndex === 0) {
      const shiftMs = anchor.timeMs - estimateTimeMs(point, index);
      for (const earlierPoint of timedPoints) earlierPoint.timeMs += shiftMs;
    }
    const timeMs = isAnchor ? anchor.timeMs : estimateTimeMs(point, index);
    timedPoints.push({ ...point, timeMs, isTimeEstimated: !isAnchor });
    if (isAnchor) anchorIndex += 1;
  });
  return { points: timedPoints, isDated: anchors.length > 0 };
}
