import { getDistanceM } from '../../../geo/distance';
import type { TrackEdge, TrackPoint } from '../trackPoint';
import { createStage, type Stage } from './stage';
import { MAX_FIX_INTERVAL_MS } from './walkingLimits';

/** A loss of signal that ends within this distance of its start is part of a stop. */
const MAX_STATIONARY_GAP_M = 5;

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
  const hasMovedInGap = durationMs > MAX_FIX_INTERVAL_MS && lengthM >= MAX_STATIONARY_GAP_M;
  const activity = to.breakBefore === 'pause' || hasMovedInGap ? 'unrecorded' : 'active';
  return { from, to, lengthM, durationMs, activity, isMoving: activity === 'active' };
}
