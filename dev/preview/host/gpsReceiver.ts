import type { LocationFix } from '@furrow/core';

import { SAMPLE_FIELDS } from '../../map/sampleFields';
import { planLanes } from '../../sampleData/planLanes';
import { simulateHunt } from '../../simulation/simulateHunt';
import type { HostState } from './hostState';

export const WALKING_SPEED_MPS = 0.5;
const WEAK_SIGNAL_ACCURACY_M = 40;
const APPROXIMATE_ACCURACY_M = 2000;

const lanePlan = planLanes(SAMPLE_FIELDS[0], {
  strip: [0.1, 1],
  laneSpacingM: 2,
  speedMps: WALKING_SPEED_MPS,
  maxLaneLengthM: 55,
});

/** One fix for each second of walking. */
const { fixes: routeFixes } = simulateHunt({
  seed: 1,
  noise: { rmsM: 0.5, correlationSeconds: 180 },
  startedAtMs: 0,
  startPosition: lanePlan.startPosition,
  phases: [lanePlan],
});

/** Reverses direction at each end of `routeFixes`, so the position stays inside the field. */
function getRouteFix(walkedDistanceM: number): LocationFix | undefined {
  const lastIndex = routeFixes.length - 1;
  const stepCount = Math.round(walkedDistanceM / WALKING_SPEED_MPS) % (2 * lastIndex);
  return routeFixes[lastIndex - Math.abs(lastIndex - stepCount)];
}

/** The fix that the phone reports in `state`, or null when it reports none. */
export function getCurrentFix(state: HostState): LocationFix | null {
  const { gpsSignal, locationAccess, replay } = state;
  const isAllowed = ['always', 'whileInUse', 'approximate'].includes(locationAccess);
  const sourceFix = replay
    ? state.replayFixes[Math.max(0, replay.nextFixIndex - 1)]
    : getRouteFix(state.phoneLeftAtM ?? state.walkedDistanceM);
  if (!sourceFix || !isAllowed || gpsSignal === 'off') return null;

  const fix = { ...sourceFix, recordedAtMs: state.nowMs };
  if (locationAccess === 'approximate') return { ...fix, accuracyM: APPROXIMATE_ACCURACY_M };
  return gpsSignal === 'weak' ? { ...fix, accuracyM: WEAK_SIGNAL_ACCURACY_M } : fix;
}
