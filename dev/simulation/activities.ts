import type { LocalPoint } from '@furrow/core';
import { degreesToRadians } from '@turf/helpers';

import type { RandomSource } from './randomSource';

const DETECTING_SPEED_MPS = 0.45;
const WANDER_TURN_DEVIATION_DEG = 8;

interface LanesActivity {
  type: 'lanes';
  /** The direction of the first lane, clockwise from north. */
  bearingDeg?: number;
  laneLengthM?: number;
  /** Each lane lies this far to the right of `bearingDeg`, or to the left when negative. */
  laneSpacingM?: number;
  speedMps?: number;
}

export type Activity =
  | LanesActivity
  | { type: 'straight'; bearingDeg?: number; speedMps?: number }
  | { type: 'wander'; speedMps?: number }
  | { type: 'dig' };

/** An endless sequence of displacements, one for each second. */
export type Movement = Generator<LocalPoint, never>;

export function createMovement(activity: Activity, random: RandomSource): Movement {
  if (activity.type === 'dig') return walkStraight(0, 0);

  const { speedMps = DETECTING_SPEED_MPS } = activity;
  switch (activity.type) {
    case 'lanes':
      return walkLanes(activity, speedMps);
    case 'straight':
      return walkStraight(activity.bearingDeg ?? 0, speedMps);
    case 'wander':
      return walkRandomly(speedMps, random);
  }
}

function* walkStraight(bearingDeg: number, speedMps: number): Movement {
  while (true) yield getDisplacement(bearingDeg, speedMps);
}

function* walkLanes(activity: LanesActivity, speedMps: number): Movement {
  const { bearingDeg = 0, laneLengthM = 40, laneSpacingM = 1.5 } = activity;
  for (let laneIndex = 0; ; laneIndex += 1) {
    yield* walkDistance(bearingDeg + 180 * laneIndex, laneLengthM, speedMps);
    yield* walkDistance(bearingDeg + 90, laneSpacingM, speedMps);
  }
}

function* walkRandomly(speedMps: number, random: RandomSource): Movement {
  let bearingDeg = random.getFloat(0, 360);
  while (true) {
    bearingDeg += WANDER_TURN_DEVIATION_DEG * random.getGaussian();
    yield getDisplacement(bearingDeg, speedMps);
  }
}

function walkDistance(bearingDeg: number, distanceM: number, speedMps: number): LocalPoint[] {
  const stepCount = Math.ceil(Math.abs(distanceM) / speedMps);
  return Array.from({ length: stepCount }, () =>
    getDisplacement(bearingDeg, distanceM / stepCount),
  );
}

function getDisplacement(bearingDeg: number, distanceM: number): LocalPoint {
  const bearingRad = degreesToRadians(bearingDeg);
  return { eastM: distanceM * Math.sin(bearingRad), northM: distanceM * Math.cos(bearingRad) };
}
