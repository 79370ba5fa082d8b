import { getDistanceM } from '../../../geo/distance';
import { MS_PER_SECOND } from '../../../time';
import type { TimeStep } from '../stages/stepStage';
import type { TrackEdge } from '../trackPoint';

const MIN_WALK_PROBABILITY = 0.5;
/** Under a half, because a walk somewhere in a stop is more likely than one at any single step. */
const MAX_STOP_WALK_PROBABILITY = 0.35;
/** Two minutes, less the error of a stop's start and end. */
const MIN_IDLE_DURATION_MS = 115_000;
const STOP_RADIUS_M = 5;
/** Smoothing spreads a sudden change over this many steps. */
const SMOOTHING_STEP_COUNT = 3;

/** Consecutive steps, from `firstIndex` up to but not including `endIndex`. */
interface StepRange {
  firstIndex: number;
  endIndex: number;
}

interface Stop extends StepRange {
  firstStep: TimeStep;
  lastStep: TimeStep;
}

interface TimeRange {
  startMs: number;
  endMs: number;
}

/** The edges of `range`, with `isMoving` cleared in a stop, and marked `idle` in a long one. */
export function classifySteps(
  steps: readonly TimeStep[],
  walkProbabilities: readonly number[],
  range: StepRange,
): TrackEdge[] {
  const idleRanges = findStops(steps, walkProbabilities)
    .map((stop) => getStopRange(stop, steps))
    .filter(({ startMs, endMs }) => endMs - startMs >= MIN_IDLE_DURATION_MS);
  const isWalk = (index: number): boolean =>
    (walkProbabilities[index] ?? 1) >= MIN_WALK_PROBABILITY;

  return steps.slice(range.firstIndex, range.endIndex).flatMap(({ edges }, offset) => {
    const index = range.firstIndex + offset;
    // Smoothing moves a part of a walk's distance into the steps beside it.
    const isMoving = isWalk(index - 1) || isWalk(index) || isWalk(index + 1);
    return edges.map((edge): TrackEdge => {
      const atMs = edge.from.recordedAtMs;
      const isIdle = idleRanges.some(({ startMs, endMs }) => startMs <= atMs && atMs < endMs);
      if (isMoving && !isIdle) return edge;
      return { ...edge, isMoving, activity: isIdle ? 'idle' : 'active' };
    });
  });
}

/** A stop continues after a walk that stays within `STOP_RADIUS_M`. */
function findStops(steps: readonly TimeStep[], walkProbabilities: readonly number[]): Stop[] {
  const stops: Stop[] = [];
  steps.forEach((step, index) => {
    if ((walkProbabilities[index] ?? 1) > MAX_STOP_WALK_PROBABILITY) return;
    const stop = stops.at(-1);
    const isSameStop =
      stop &&
      (stop.endIndex === index ||
        steps.slice(stop.endIndex, index + 1).every((laterStep) => isNearStop(stop, laterStep)));
    if (isSameStop) {
      stop.endIndex = index + 1;
      stop.lastStep = step;
    } else {
      stops.push({ firstIndex: index, endIndex: index + 1, firstStep: step, lastStep: step });
    }
  });
  return stops;
}

function isNearStop({ firstStep, lastStep }: Stop, { to }: TimeStep): boolean {
  return (
    getDistanceM(firstStep.to, to) < STOP_RADIUS_M &&
    getDistanceM(lastStep.from, to) < STOP_RADIUS_M
  );
}

/** From the end of the walk before `stop` to the start of the walk after it. */
function getStopRange(stop: Stop, steps: readonly TimeStep[]): TimeRange {
  const { firstIndex, endIndex, firstStep, lastStep } = stop;
  const stepsBefore = steps.slice(0, firstIndex).slice(-SMOOTHING_STEP_COUNT);
  const stepsAfter = steps.slice(endIndex, endIndex + SMOOTHING_STEP_COUNT);
  const start = selectWalkedEdges(stepsBefore).at(-1)?.to ?? firstStep.from;
  const end = selectWalkedEdges(stepsAfter).at(0)?.from ?? lastStep.to;
  return { startMs: start.recordedAtMs, endMs: end.recordedAtMs };
}

/** At the moment when a walk starts or ends, the smoothed track has half of the walk's speed. */
function selectWalkedEdges(steps: readonly TimeStep[]): TrackEdge[] {
  const walkMps = Math.max(...steps.map((step) => Math.hypot(step.eastMps, step.northMps)));
  return steps
    .flatMap(({ edges }) => edges)
    .filter(({ lengthM, durationMs }) => (lengthM * MS_PER_SECOND) / durationMs >= walkMps / 2);
}
