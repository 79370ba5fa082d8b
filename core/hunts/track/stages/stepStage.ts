import { createLocalProjection } from '../../../geo/localProjection';
import { MS_PER_SECOND } from '../../../time';
import type { TrackEdge, TrackPoint } from '../trackPoint';
import { createStage, type Stage, type StageResult } from './stage';
import { MAX_WALKING_SPEED_MPS } from './walkingLimits';

const MIN_STEP_DURATION_MS = 6000;

/** Consecutive edges that form one time step of stop detection, with their mean velocity. */
export interface TimeStep {
  edges: readonly TrackEdge[];
  from: TrackPoint;
  to: TrackPoint;
  isRecorded: boolean;
  durationSeconds: number;
  eastMps: number;
  northMps: number;
}

/** Groups edges into steps of `MIN_STEP_DURATION_MS`. An `unrecorded` edge is a step of its own. */
export function createStepStage(): Stage<TrackEdge, TimeStep> {
  return createStage({ initialState: [], processInput: addEdge, flushState: buildSteps });
}

function addEdge(buffer: TrackEdge[], edge: TrackEdge): StageResult<TrackEdge[], TimeStep> {
  if (edge.activity === 'unrecorded') {
    return { state: [], outputs: [...buildSteps(buffer), ...buildSteps([edge])] };
  }
  const edges = [...buffer, edge];
  const durationMs = edges.reduce((totalMs, { durationMs }) => totalMs + durationMs, 0);
  return durationMs < MIN_STEP_DURATION_MS
    ? { state: edges, outputs: [] }
    : { state: [], outputs: buildSteps(edges) };
}

/** One step, or none when `edges` is empty. */
function buildSteps(edges: TrackEdge[]): TimeStep[] {
  const from = edges[0]?.from;
  const to = edges.at(-1)?.to;
  if (!from || !to) return [];

  const durationSeconds = (to.recordedAtMs - from.recordedAtMs) / MS_PER_SECOND;
  const { eastM, northM } = createLocalProjection(from).toLocalPoint(to);
  const isRecorded = edges.every(({ activity }) => activity !== 'unrecorded');
  // A lasting GPS jump has the highest walking speed, since no gait would explain its own.
  const travelSeconds = Math.max(
    durationSeconds,
    Math.hypot(eastM, northM) / MAX_WALKING_SPEED_MPS,
  );
  const eastMps = eastM / travelSeconds;
  const northMps = northM / travelSeconds;
  return [{ edges, from, to, isRecorded, durationSeconds, eastMps, northMps }];
}
