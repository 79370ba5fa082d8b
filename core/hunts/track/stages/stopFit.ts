import type { LocalPoint } from '../../../geo/localProjection';
import { MS_PER_SECOND } from '../../../time';

/** After this long the fit of an edge is final, so a `Fit` needs no older stops. */
export const COMMIT_DELAY_MS = 240_000;
/** A slower leg scores as a walk at this speed that falls short of its distance. */
const MIN_LEG_SPEED_MPS = 0.17;
/** Stops are at one spot while they are this near its first, with only a step between them. */
const SPOT_RADIUS_M = 5;
const MAX_STEP_DURATION_MS = 15_000;
const NOISE_INTERVAL_MS = 6000;
/** A lower value counts more drift as walking, and a higher one loses slow lanes. */
const PENALTY_PER_NOISE = 38;
const PENALTY_STEP_FACTOR = 1.02;
/** Ignores small movements when there is no noise. */
export const MIN_PENALTY = 0.5;
/** Keeps a walk at 0.45 m/s in any noise. */
const MAX_PENALTY = 9;

export interface Sample extends LocalPoint {
  atMs: number;
}

export interface Stop {
  startMs: number;
  endMs: number;
  /** Where the first stop at this spot began. */
  arrival: Sample;
}

/**
 * A division of the track into straight legs and stops. `score` is the sum of the legs'
 * log-likelihood advantage over random drift, less one `penalty` per leg and stop, all in m²/s.
 */
export interface Fit {
  score: number;
  stops: readonly Stop[];
}

/** A sample with the best fit that ends at it. */
export interface FittedSample extends Sample {
  fit: Fit;
}

/** The best fit whose last part is a straight leg from one of `samples` to `end`. */
export function fitLeg(samples: readonly FittedSample[], end: Sample, penalty: number): Fit {
  let bestFit: Fit = { score: -Infinity, stops: [] };
  for (const start of samples) {
    const durationSeconds = (end.atMs - start.atMs) / MS_PER_SECOND;
    const distanceM = Math.sqrt(getSquaredDistanceM2(start, end));
    const speedMps = Math.max(MIN_LEG_SPEED_MPS, distanceM / durationSeconds);
    const legScore = speedMps * (2 * distanceM - speedMps * durationSeconds);
    const score = start.fit.score + legScore - penalty;
    if (score > bestFit.score) bestFit = { score, stops: start.fit.stops };
  }
  return bestFit;
}

/** The better of extending the last stop of `stoppedFit` to `endMs` and starting one at `start`. */
export function fitStop(stoppedFit: Fit, start: FittedSample, endMs: number, penalty: number): Fit {
  const lastStop = stoppedFit.stops.at(-1);
  const newStopScore = start.fit.score - penalty;
  if (lastStop && stoppedFit.score >= newStopScore) {
    const stops = [...stoppedFit.stops.slice(0, -1), { ...lastStop, endMs }];
    return { score: stoppedFit.score, stops };
  }
  const recentStops = start.fit.stops.filter((stop) => start.atMs - stop.endMs < COMMIT_DELAY_MS);
  return { score: newStopScore, stops: [...recentStops, buildStop(start, endMs)] };
}

function buildStop({ fit, ...start }: FittedSample, endMs: number): Stop {
  const previousStop = fit.stops.at(-1);
  const isSameSpot =
    previousStop &&
    start.atMs - previousStop.endMs <= MAX_STEP_DURATION_MS &&
    getSquaredDistanceM2(previousStop.arrival, start) < SPOT_RADIUS_M ** 2;
  return { startMs: start.atMs, endMs, arrival: isSameSpot ? previousStop.arrival : start };
}

/** Steps `penalty` toward `PENALTY_PER_NOISE` times the noise at `end`: a running median. */
export function updatePenalty(penalty: number, samples: readonly Sample[], end: Sample): number {
  const isTooLow = PENALTY_PER_NOISE * measureNoise(samples, end) > penalty;
  const steppedPenalty = isTooLow ? penalty * PENALTY_STEP_FACTOR : penalty / PENALTY_STEP_FACTOR;
  return Math.max(MIN_PENALTY, Math.min(steppedPenalty, MAX_PENALTY));
}

/** The deviation from constant velocity of three samples that end at `end`, in m²/s. */
function measureNoise(samples: readonly Sample[], end: Sample): number {
  const findSampleBefore = (later: Sample): Sample | undefined =>
    samples.findLast(({ atMs }) => later.atMs - atMs >= NOISE_INTERVAL_MS);
  const middle = findSampleBefore(end);
  const start = middle && findSampleBefore(middle);
  if (!middle || !start) return 0;
  return getDriftRate(start, middle) + getDriftRate(middle, end) - getDriftRate(start, end);
}

function getDriftRate(from: Sample, to: Sample): number {
  return (getSquaredDistanceM2(from, to) * MS_PER_SECOND) / (to.atMs - from.atMs);
}

function getSquaredDistanceM2(from: LocalPoint, to: LocalPoint): number {
  const eastM = to.eastM - from.eastM;
  const northM = to.northM - from.northM;
  return eastM * eastM + northM * northM;
}
