import { offsetPosition, type AccurateFix, type Position } from '@furrow/core';

import { createMovement, type Activity } from './activities';
import { createGpsErrorSource, type GpsNoise } from './gpsNoise';
import { createRandomSource } from './randomSource';

export const STEP_DURATION_MS = 1000;
const BEST_ACCURACY_M = 3;
const ACCURACY_TO_RMS_RATIO = 1.5;

export interface SimulatorOptions {
  seed: number;
  startPosition: Position;
  noise: GpsNoise;
}

export interface DetectoristSimulator {
  setActivity(activity: Activity): void;
  /** Moves the detectorist without walking. */
  setPosition(position: Position): void;
  /** The true position, without GPS noise. */
  getPosition(): Position;
  getWalkedDistanceM(): number;
  /** Simulates `STEP_DURATION_MS` and returns the fix that the phone reports at its end. */
  takeStep(recordedAtMs: number): AccurateFix;
}

/** The detectorist stands still until `setActivity` is called. */
export function createDetectoristSimulator(options: SimulatorOptions): DetectoristSimulator {
  const random = createRandomSource(options.seed);
  const getGpsError = createGpsErrorSource(options.noise, random);
  let movement = createMovement({ type: 'dig' }, random);
  let position = options.startPosition;
  let walkedDistanceM = 0;

  function getReportedAccuracyM(): number {
    const accuracyM = options.noise.rmsM * ACCURACY_TO_RMS_RATIO * random.getFloat(0.9, 1.1);
    return Math.max(BEST_ACCURACY_M, accuracyM);
  }

  return {
    setActivity(activity) {
      movement = createMovement(activity, random);
    },
    setPosition(newPosition) {
      position = newPosition;
    },
    getPosition: () => position,
    getWalkedDistanceM: () => walkedDistanceM,
    takeStep(recordedAtMs) {
      const displacement = movement.next().value;
      position = offsetPosition(position, displacement);
      walkedDistanceM += Math.hypot(displacement.eastM, displacement.northM);
      const reportedPosition = offsetPosition(position, getGpsError());
      return { ...reportedPosition, accuracyM: getReportedAccuracyM(), recordedAtMs };
    },
  };
}
