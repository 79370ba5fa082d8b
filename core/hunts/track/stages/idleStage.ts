import { getDistanceM } from '../../../geo/distance';
import type { TrackEdge, TrackPoint } from '../trackPoint';
import { createStage, type Stage, type StageResult } from './stage';

const MIN_IDLE_DURATION_MS = 120_000;
const MIN_SPREAD_LIMIT_M = 5;
/** Well below the 18 m that the slowest walk, 0.15 m/s, covers in `MIN_IDLE_DURATION_MS`. */
const MAX_SPREAD_LIMIT_M = 10;

/** The latest edges, such that `hasMoved` is false for every pair of their points. */
type EdgeWindow = readonly TrackEdge[];

/** Marks as `idle` every 120 s without movement. A window can span a gap, but not a pause. */
export function createIdleStage(): Stage<TrackEdge, TrackEdge> {
  return createStage<EdgeWindow, TrackEdge, TrackEdge>({
    initialState: [],
    processInput: processEdge,
    flushState: (edgeWindow) => edgeWindow,
  });
}

function processEdge(state: EdgeWindow, newEdge: TrackEdge): StageResult<EdgeWindow, TrackEdge> {
  const edges = [...state, newEdge];
  const newPoint = newEdge.to;
  if (newPoint.breakBefore === 'pause') return { state: [], outputs: edges };

  const windowStartIndex = edges.findLastIndex(({ from }) => hasMoved(from, newPoint)) + 1;
  const distantEdges = edges.slice(0, windowStartIndex);
  const edgeWindow = edges.slice(windowStartIndex);

  const idleStartIndex = edgeWindow.findLastIndex(
    ({ from }) => newPoint.recordedAtMs - from.recordedAtMs >= MIN_IDLE_DURATION_MS,
  );
  if (idleStartIndex === -1) return { state: edgeWindow, outputs: distantEdges };

  // `state` keeps only the last `MIN_IDLE_DURATION_MS`, which bounds its length.
  const idleEdges = edgeWindow.map(markIdle);
  return {
    state: idleEdges.slice(idleStartIndex),
    outputs: [...distantEdges, ...idleEdges.slice(0, idleStartIndex)],
  };
}

/** A distance within the reported accuracy of either point can be GPS drift. */
function hasMoved(from: TrackPoint, to: TrackPoint): boolean {
  const spreadLimitM = Math.max(MIN_SPREAD_LIMIT_M, from.accuracyM, to.accuracyM);
  return getDistanceM(from, to) > Math.min(spreadLimitM, MAX_SPREAD_LIMIT_M);
}

function markIdle(edge: TrackEdge): TrackEdge {
  return edge.activity === 'idle' ? edge : { ...edge, activity: 'idle' };
}
