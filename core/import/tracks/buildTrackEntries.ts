import { getDistanceM, wrapLongitude } from '../../geo';
import type { FixEntry, TrackEntry } from '../../hunts';
import { isWalkingSpeed, MAX_FIX_INTERVAL_MS } from '../../hunts/track/stages/walkingLimits';
import { visitInChunks, type ReportProgress } from '../progress';
import type { TimedPoint } from '../sourceItems';
import { POINT_CHUNK_LENGTH } from './completeTimes';

const DEFAULT_ACCURACY_M = 5;
const INTERPOLATION_INTERVAL_MS = 3000;
/** An interval of more than this many median intervals is a loss of signal. */
const MAX_INTERVAL_FACTOR = 10;
const MEDIAN_SAMPLE_COUNT = 200;

function estimateMedianIntervalMs(points: readonly TimedPoint[]): number {
  const stride = Math.ceil(points.length / MEDIAN_SAMPLE_COUNT);
  const intervalsMs: number[] = [];
  for (let index = 1; index < points.length; index += stride) {
    intervalsMs.push((points[index]?.timeMs ?? 0) - (points[index - 1]?.timeMs ?? 0));
  }
  return intervalsMs.sort((first, second) => first - second)[(intervalsMs.length - 1) >> 1] ?? 0;
}

/** The analysis would read the long edges of a drawn line or a sparse log as gaps. */
function needsInterpolation(from: TimedPoint, to: TimedPoint, maxIntervalMs: number): boolean {
  const intervalMs = to.timeMs - from.timeMs;
  const isSparse = intervalMs > MAX_FIX_INTERVAL_MS && intervalMs <= maxIntervalMs;
  const isEstimated = from.isTimeEstimated || to.isTimeEstimated;
  return (isSparse || isEstimated) && isWalkingSpeed(getDistanceM(from, to), intervalMs);
}

/** The lines of a track file for `points`, with `shiftMs` added to every time. */
export async function buildTrackEntries(
  points: readonly TimedPoint[],
  shiftMs: number,
  reportProgress: ReportProgress,
): Promise<TrackEntry[]> {
  const maxIntervalMs = MAX_INTERVAL_FACTOR * estimateMedianIntervalMs(points);
  const entries: TrackEntry[] = [];

  function buildFix({ lat, lon, timeMs, accuracyM }: TimedPoint): FixEntry {
    const recordedAtMs = timeMs + shiftMs;
    return { type: 'fix', lat, lon, accuracyM: accuracyM ?? DEFAULT_ACCURACY_M, recordedAtMs };
  }

  function interpolateEdge(from: TimedPoint, to: TimedPoint): void {
    const stepCount = Math.round((to.timeMs - from.timeMs) / INTERPOLATION_INTERVAL_MS);
    for (let step = 1; step < stepCount; step += 1) {
      const fraction = step / stepCount;
      const lat = from.lat + fraction * (to.lat - from.lat);
      const lon = wrapLongitude(from.lon + fraction * wrapLongitude(to.lon - from.lon));
      const timeMs = Math.round(from.timeMs + fraction * (to.timeMs - from.timeMs));
      entries.push(buildFix({ ...to, lat, lon, timeMs }));
    }
  }

  await visitInChunks(points, POINT_CHUNK_LENGTH, reportProgress, (point, index) => {
    const previous = points[index - 1];
    if (previous && point.isSegmentStart) {
      entries.push({ type: 'pause', recordedAtMs: previous.timeMs + shiftMs });
      entries.push({ type: 'resume', recordedAtMs: point.timeMs + shiftMs });
    } else if (previous && needsInterpolation(previous, point, maxIntervalMs)) {
      interpolateEdge(previous, point);
    }
    entries.push(buildFix(point));
  });
  return entries;
}
