import { getDistanceM } from '../../geo/distance';
import type { TrackEdge } from '../trackPoint';
import { createStage, type Stage, type StageResult } from './stage';

const MIN_IDLE_DURATION_MS = 120_000;
const MAX_IDLE_SPREAD_M = 5;

/** The latest edges whose points are all within `MAX_IDLE_SPREAD_M` of each other. */
type EdgeWindow = readonly TrackEdge[];

/** Marks as `idle` every 120 s within 5 m. Such a window can span a gap, but not a pause. */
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

  const windowStartIndex =
    edges.findLastIndex(({ from }) => getDistanceM(from, newPoint) > MAX_IDLE_SPREAD_M) + 1;
  const distantEdges = edges.slice(0, windowStartIndex);
  const edgeWindow = edges.slice(windowStartIndex);

  const idleStartIndex = edgeWindow.findLastIndex(
    ({ from }) => newPoint.recordedAtMs - from.recordedAtMs >= MIN_IDLE_DURATION_MS,
  );
  if (idleStartIndex === -1) return { state: edgeWindow, outputs: distantEdges };

  // Only the latest 120 s decide about the next edge, which bounds the window during a long stop.
  const idleEdges = edgeWindow.map(markIdle);
  return {
    state: idleEdges.slice(idleStartIndex),
    outputs: [...distantEdges, ...idleEdges.slice(0, idleStartIndex)],
  };
}

function markIdle(edge: TrackEdge): TrackEdge {
  return edge.activity === 'idle' ? edge : { ...edge, activity: 'idle' };
}
