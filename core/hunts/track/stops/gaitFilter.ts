import type { TimeStep } from '../stages/stepStage';
import { GAITS, type Gait, type Velocity } from './gaits';

/** The time constant with which GPS drift returns to the true position. A walk does not return. */
const DRIFT_DECAY_SECONDS = 60;
/** The share of an unexplained movement that is new drift. The rest corrects the true position. */
const DRIFT_GAIN = 0.8;
/** Smoothing correlates velocities, so this much of the track is one independent observation. */
const OBSERVATION_SECONDS = 12;
/** Faster drift resembles every gait, so beyond this the gaits' speeds grow in proportion to it. */
const MAX_UNSCALED_DRIFT_MPS = 0.2;

/** A probability, with the mean GPS error of the cases that it counts. */
interface Estimate {
  probability: number;
  driftEastM: number;
  driftNorthM: number;
}

interface StateEstimate extends Estimate {
  velocity: Velocity;
  /** The factor by which the step's velocity changed `probability`. */
  likelihood: number;
}

interface GaitEstimate {
  gait: Gait;
  states: readonly StateEstimate[];
}

/** The probability of each state during one step, given the track up to the end of that step. */
export interface Belief {
  gaitEstimates: readonly GaitEstimate[];
  stepSeconds: number;
}

export const INITIAL_BELIEF: Belief = {
  gaitEstimates: GAITS.map((gait) => ({
    gait,
    states: gait.velocities.map((velocity) => ({
      ...createEmptyEstimate(),
      probability: gait.prior / gait.velocities.length,
      velocity,
      likelihood: 1,
    })),
  })),
  stepSeconds: 0,
};

/** The forward algorithm. `driftMps` is the standard deviation of the drift's velocity on an axis. */
export function updateBelief(previous: Belief, step: TimeStep, driftMps: number): Belief {
  const belief = predictBelief(previous, Math.min(step.durationSeconds, OBSERVATION_SECONDS));
  observeVelocity(belief, step, driftMps);
  applyLikelihoods(belief.gaitEstimates.flatMap(({ states }) => states));
  return belief;
}

/** A copy of `belief` after the transitions of `stepSeconds`. */
function predictBelief(belief: Belief, stepSeconds: number): Belief {
  const sources = belief.gaitEstimates.map(({ gait, states }) => {
    const total = createEmptyEstimate();
    states.forEach((state) => addEstimate(total, state, 1));
    return { total, rates: gait.transitionRates };
  });
  const gaitEstimates = belief.gaitEstimates.map(({ gait, states }, gaitIndex) => {
    const inflow = createEmptyEstimate();
    sources.forEach(({ total, rates }) => addEstimate(inflow, total, rates[gaitIndex] ?? 0));
    const stayProbability = 1 - gait.exitRate * stepSeconds;
    const predictedStates = states.map((state) => {
      const { driftEastM, driftNorthM, velocity } = state;
      const probability = stayProbability * state.probability;
      const predicted = { probability, driftEastM, driftNorthM, velocity, likelihood: 1 };
      addEstimate(predicted, inflow, stepSeconds / states.length);
      return predicted;
    });
    return { gait, states: predictedStates };
  });
  return { gaitEstimates, stepSeconds };
}

function createEmptyEstimate(): Estimate {
  return { probability: 0, driftEastM: 0, driftNorthM: 0 };
}

function addEstimate(target: Estimate, source: Estimate, weight: number): void {
  const probability = weight * source.probability;
  if (probability === 0) return;
  target.probability += probability;
  const share = probability / target.probability;
  target.driftEastM += share * (source.driftEastM - target.driftEastM);
  target.driftNorthM += share * (source.driftNorthM - target.driftNorthM);
}

/** Sets each state's `likelihood` of `observed`, and adds the unexplained movement to its drift. */
function observeVelocity(belief: Belief, observed: Velocity, driftMps: number): void {
  const { gaitEstimates, stepSeconds } = belief;
  const speedScale = Math.max(1, driftMps / MAX_UNSCALED_DRIFT_MPS);
  const driftVariance = driftMps ** 2;
  const observationCount = stepSeconds / OBSERVATION_SECONDS;
  gaitEstimates.forEach(({ gait, states }) => {
    const variance = driftVariance + (speedScale * gait.deviationMps) ** 2;
    const logVariance = Math.log(variance);
    const gain = (DRIFT_GAIN * driftVariance) / variance;
    states.forEach((state) => {
      const decayEastMps = -state.driftEastM / DRIFT_DECAY_SECONDS;
      const decayNorthMps = -state.driftNorthM / DRIFT_DECAY_SECONDS;
      const errorEastMps = observed.eastMps - speedScale * state.velocity.eastMps - decayEastMps;
      const errorNorthMps =
        observed.northMps - speedScale * state.velocity.northMps - decayNorthMps;
      const squaredError = errorEastMps * errorEastMps + errorNorthMps * errorNorthMps;
      state.likelihood = Math.exp(-observationCount * (squaredError / 2 / variance + logVariance));
      state.driftEastM += (decayEastMps + gain * errorEastMps) * stepSeconds;
      state.driftNorthM += (decayNorthMps + gain * errorNorthMps) * stepSeconds;
    });
  });
}

/** Bayes' rule. */
function applyLikelihoods(states: readonly StateEstimate[]): void {
  const evidence = states.reduce((sum, state) => sum + state.probability * state.likelihood, 0);
  states.forEach((state) => {
    state.likelihood /= evidence;
    state.probability *= state.likelihood;
  });
}

/** The backward algorithm: the probability of walking at each of `beliefs`, given all of them. */
export function computeWalkProbabilities(beliefs: readonly Belief[]): number[] {
  let laterLikelihoods = GAITS.map(({ velocities }) => velocities.map(() => 1));
  const walkProbabilities = [...beliefs].reverse().map(({ gaitEstimates, stepSeconds }) => {
    let walkProbability = 0;
    const likelihoods = gaitEstimates.map(({ gait, states }, gaitIndex) =>
      states.map((state, stateIndex) => {
        const laterLikelihood = laterLikelihoods[gaitIndex]?.[stateIndex] ?? 0;
        if (gait.deviationMps > 0) walkProbability += state.probability * laterLikelihood;
        return state.likelihood * laterLikelihood;
      }),
    );
    laterLikelihoods = propagateBackward(likelihoods, stepSeconds);
    return walkProbability;
  });
  return walkProbabilities.reverse();
}

/** `likelihoods` are given each state of a step. The result is given each state of the step before. */
function propagateBackward(likelihoods: readonly number[][], stepSeconds: number): number[][] {
  const means = likelihoods.map(
    (values) => values.reduce((sum, value) => sum + value) / values.length,
  );
  return GAITS.map(({ transitionRates, exitRate }, gaitIndex) => {
    const exitLikelihood = transitionRates.reduce(
      (sum, rate, toIndex) => sum + rate * stepSeconds * (means[toIndex] ?? 0),
      0,
    );
    const stayProbability = 1 - exitRate * stepSeconds;
    return (likelihoods[gaitIndex] ?? []).map((value) => stayProbability * value + exitLikelihood);
  });
}
