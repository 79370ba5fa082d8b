import { getDistanceM } from '../../../geo/distance';
import { MS_PER_MINUTE } from '../../../time';
import type { TrackEdge, TrackPoint } from '../trackPoint';
import { createStage, type Stage } from './stage';
import { isWalkingSpeed, MAX_FIX_INTERVAL_MS } from './walkingLimits';

const MAX_ACTIVE_GAP_MS = 10 * MS_PER_MINUTE;

/** Joins consecutive points into edges, each of them `active` or `unrecorded`. */
export function createEdgeStage(): Stage<TrackPoint, TrackEdge> {
  return createStage<TrackPoint | null, TrackPoint, TrackEdge>({
    initialState: null,
    processInput: (previousPoint, point) => ({
      state: point,
      outputs: previousPoint ? [buildEdge(previousPoint, point)] : [],
    }),
  });
}

function buildEdge(from: TrackPoint, to: TrackPoint): TrackEdge {
  const lengthM = getDistanceM(from, to);
  const durationMs = to.recordedAtMs - from.recordedAtMs;
  const isDrive = durationMs > MAX_FIX_INTERVAL_MS && !isWalkingSpeed(lengthM, durationMs);
  const isUnrecorded = to.breakBefore === 'pause' || durationMs > MAX_ACTIVE_GAP_MS || isDrive;
  return { from, to, lengthM, durationMs, activity: isUnrecorded ? 'unrecorded' : 'active' };
}
