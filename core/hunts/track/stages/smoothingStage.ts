import { createLocalProjection } from '../../../geo/localProjection';
import { isSegmentStart, type TrackPoint } from '../trackPoint';
import { createStage, type Stage, type StageResult } from './stage';

const HALF_WINDOW_MS = 6000;

interface State {
  segmentStartMs: number;
  segmentEndMs: number;
  /** The segment's latest points, unsmoothed: every one that a pending point's window can hold. */
  recentPoints: readonly TrackPoint[];
  /** The points whose window is not complete yet. */
  pendingPoints: readonly TrackPoint[];
}

/** Averages each point over ±6 s. The window shrinks symmetrically at the ends of a segment. */
export function createSmoothingStage(): Stage<TrackPoint, TrackPoint> {
  return createStage<State, TrackPoint, TrackPoint>({
    initialState: { segmentStartMs: 0, segmentEndMs: 0, recentPoints: [], pendingPoints: [] },
    processInput: (state, point) =>
      isSegmentStart(point) ? startSegment(state, point) : extendSegment(state, point),
    flushState,
  });
}

function flushState(state: State): TrackPoint[] {
  return state.pendingPoints.map((point) => smoothPoint(point, state));
}

function startSegment(state: State, point: TrackPoint): StageResult<State, TrackPoint> {
  return {
    state: {
      segmentStartMs: point.recordedAtMs,
      segmentEndMs: point.recordedAtMs,
      recentPoints: [point],
      pendingPoints: [point],
    },
    outputs: flushState(state),
  };
}

function extendSegment(state: State, newPoint: TrackPoint): StageResult<State, TrackPoint> {
  const getAgeMs = (point: TrackPoint): number => newPoint.recordedAtMs - point.recordedAtMs;
  const recentPoints = [...state.recentPoints, newPoint];
  const pendingPoints = [...state.pendingPoints, newPoint];
  const extendedState = { ...state, segmentEndMs: newPoint.recordedAtMs, recentPoints };

  return {
    state: {
      ...extendedState,
      recentPoints: recentPoints.filter((point) => getAgeMs(point) < 2 * HALF_WINDOW_MS),
      pendingPoints: pendingPoints.filter((point) => getAgeMs(point) < HALF_WINDOW_MS),
    },
    outputs: pendingPoints
      .filter((point) => getAgeMs(point) >= HALF_WINDOW_MS)
      .map((point) => smoothPoint(point, extendedState)),
  };
}

function smoothPoint(point: TrackPoint, state: State): TrackPoint {
  const halfWindowMs = Math.min(
    HALF_WINDOW_MS,
    point.recordedAtMs - state.segmentStartMs,
    state.segmentEndMs - point.recordedAtMs,
  );
  const projection = createLocalProjection(point);
  const offsets = state.recentPoints
    .filter(({ recordedAtMs }) => Math.abs(recordedAtMs - point.recordedAtMs) <= halfWindowMs)
    .map(projection.toLocalPoint);
  const { lat, lon } = projection.toPosition({
    eastM: offsets.reduce((sumM, { eastM }) => sumM + eastM, 0) / offsets.length,
    northM: offsets.reduce((sumM, { northM }) => sumM + northM, 0) / offsets.length,
  });
  return { ...point, lat, lon };
}
