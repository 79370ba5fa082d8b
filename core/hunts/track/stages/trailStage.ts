import { isSegmentStart, isWalkedEdge, type TrackEdge, type TrackPoint } from '../trackPoint';
import { createStage, type Stage, type StageResult } from './stage';

/**
 * Selects the points to draw, leaving out the GPS drift of idle periods. The first edge of a
 * segment is always drawn, so that every segment has at least two points.
 */
export function createTrailStage(): Stage<TrackEdge, TrackPoint> {
  return createStage({ initialState: false, processInput: selectPoints });
}

function selectPoints(isPreviousDrawn: boolean, edge: TrackEdge): StageResult<boolean, TrackPoint> {
  const isDrawn = isWalkedEdge(edge) || isSegmentStart(edge.from);
  if (!isDrawn) return { state: false, outputs: [] };
  return { state: true, outputs: isPreviousDrawn ? [edge.to] : [edge.from, edge.to] };
}
