import type { TimeStep } from '../stages/stepStage';

/** A phone moves this fast during a dig, even without GPS error. */
const MIN_DRIFT_MPS = 0.05;
/** Until it is measured, drift is assumed to cover the reported `accuracyM` in a minute. */
const ASSUMED_DRIFT_RATIO = 1 / 60;
/** A higher measurement comes from frequent turns, as in short lanes. */
const MAX_DRIFT_RATIO = 2.5 * ASSUMED_DRIFT_RATIO;
const SAMPLE_COUNT = 100;
/** Turns, starts and stops also change the velocity, so a low quantile represents drift best. */
const CHANGE_QUANTILE = 0.25;
/** `getDriftMps` over that quantile of the change in velocity, as measured in simulated hunts. */
const DRIFT_PER_CHANGE = 1.9;
const ACCURACY_AVERAGE_STEP_COUNT = 10;

export interface DriftLevel {
  lastStep: TimeStep | null;
  meanAccuracyM: number;
  /** The latest changes in velocity between steps, each over the `meanAccuracyM` of its time. */
  changeRatios: readonly number[];
}

export const INITIAL_DRIFT_LEVEL: DriftLevel = {
  lastStep: null,
  meanAccuracyM: 0,
  changeRatios: [],
};

export function updateDriftLevel(level: DriftLevel, step: TimeStep): DriftLevel {
  const { lastStep, meanAccuracyM, changeRatios } = level;
  const { accuracyM } = step.to;
  if (!lastStep) return { lastStep: step, meanAccuracyM: accuracyM, changeRatios };

  const changeMps = Math.hypot(step.eastMps - lastStep.eastMps, step.northMps - lastStep.northMps);
  return {
    lastStep: step,
    meanAccuracyM: meanAccuracyM + (accuracyM - meanAccuracyM) / ACCURACY_AVERAGE_STEP_COUNT,
    changeRatios: [...changeRatios, changeMps / meanAccuracyM].slice(-SAMPLE_COUNT),
  };
}

/**
 * The standard deviation, on each axis, of a step's velocity during a stop. It follows a change of
 * `accuracyM` at once, but its scale is measured, because receivers misreport their accuracy.
 */
export function getDriftMps({ changeRatios, meanAccuracyM }: DriftLevel): number {
  const sortedRatios = new Float64Array(changeRatios).sort();
  const changeRatio = sortedRatios[Math.floor(CHANGE_QUANTILE * sortedRatios.length)] ?? 0;
  const measuredRatio = Math.min(DRIFT_PER_CHANGE * changeRatio, MAX_DRIFT_RATIO);
  const assumedRatio = ASSUMED_DRIFT_RATIO * (1 - sortedRatios.length / SAMPLE_COUNT);
  return Math.max(MIN_DRIFT_MPS, Math.max(measuredRatio, assumedRatio) * meanAccuracyM);
}
