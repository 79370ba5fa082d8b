import { classifySteps } from '../stops/classifySteps';
import {
  getDriftMps,
  INITIAL_DRIFT_LEVEL,
  updateDriftLevel,
  type DriftLevel,
} from '../stops/driftLevel';
import {
  computeWalkProbabilities,
  INITIAL_BELIEF,
  updateBelief,
  type Belief,
} from '../stops/gaitFilter';
import type { TrackEdge } from '../trackPoint';
import { createStage, type Stage, type StageResult } from './stage';
import type { TimeStep } from './stepStage';

/** A step is final when it is classified with this many steps, three minutes, on each side. */
const CONTEXT_STEP_COUNT = 30;
/** Each classification covers the whole window, so steps are committed in batches. */
const BATCH_STEP_COUNT = 20;

/** The latest steps since the track's start or its last unrecorded step. */
interface StepWindow {
  /** Committed steps, which are kept as context, and then pending ones. */
  steps: readonly TimeStep[];
  committedWalkProbabilities: readonly number[];
  pendingBeliefs: readonly Belief[];
  driftLevel: DriftLevel;
}

const EMPTY_WINDOW: StepWindow = {
  steps: [],
  committedWalkProbabilities: [],
  pendingBeliefs: [],
  driftLevel: INITIAL_DRIFT_LEVEL,
};

/** Clears `isMoving` on the edges of a stop, and marks those of a long stop as `idle`. */
export function createStopStage(): Stage<TimeStep, TrackEdge> {
  return createStage({ initialState: EMPTY_WINDOW, processInput: addStep, flushState });
}

function addStep(previous: StepWindow, step: TimeStep): StageResult<StepWindow, TrackEdge> {
  if (!step.isRecorded) {
    const state = { ...EMPTY_WINDOW, driftLevel: previous.driftLevel };
    return { state, outputs: [...flushState(previous), ...step.edges] };
  }
  const driftLevel = updateDriftLevel(previous.driftLevel, step);
  const lastBelief = previous.pendingBeliefs.at(-1) ?? INITIAL_BELIEF;
  const belief = updateBelief(lastBelief, step, getDriftMps(driftLevel));
  const state = {
    steps: [...previous.steps, step],
    committedWalkProbabilities: previous.committedWalkProbabilities,
    pendingBeliefs: [...previous.pendingBeliefs, belief],
    driftLevel,
  };
  const isBatchFinal = state.pendingBeliefs.length === BATCH_STEP_COUNT + CONTEXT_STEP_COUNT;
  return isBatchFinal ? commitSteps(state, BATCH_STEP_COUNT) : { state, outputs: [] };
}

function flushState(state: StepWindow): readonly TrackEdge[] {
  return commitSteps(state, state.pendingBeliefs.length).outputs;
}

function commitSteps(state: StepWindow, stepCount: number): StageResult<StepWindow, TrackEdge> {
  const { steps, committedWalkProbabilities, pendingBeliefs, driftLevel } = state;
  const walkProbabilities = committedWalkProbabilities.concat(
    computeWalkProbabilities(pendingBeliefs),
  );
  const firstIndex = committedWalkProbabilities.length;
  const endIndex = firstIndex + stepCount;
  const contextIndex = Math.max(0, endIndex - CONTEXT_STEP_COUNT);
  return {
    state: {
      steps: steps.slice(contextIndex),
      committedWalkProbabilities: walkProbabilities.slice(contextIndex, endIndex),
      pendingBeliefs: pendingBeliefs.slice(stepCount),
      driftLevel,
    },
    outputs: classifySteps(steps, walkProbabilities, { firstIndex, endIndex }),
  };
}
