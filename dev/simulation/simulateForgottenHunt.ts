import { MS_PER_SECOND, offsetPosition, type LocationFix, type Position } from '@furrow/core';

const FIX_INTERVAL_SECONDS = 3;
const LANE_COUNT = 10;

interface Leg {
  durationSeconds: number;
  eastM: number;
  northM: number;
}

const FIELD_LEGS = Array.from({ length: LANE_COUNT }, (_, index): Leg[] => [
  { durationSeconds: 36, eastM: 0, northM: index % 2 === 0 ? 36 : -36 },
  { durationSeconds: 6, eastM: 4, northM: 0 },
]).flat();

const LATER_LEGS: Leg[] = [
  { durationSeconds: 9 * 60, eastM: 3600, northM: -4800 },
  { durationSeconds: 90 * 60, eastM: 0, northM: 0 },
  { durationSeconds: 15 * 60, eastM: 900, northM: 0 },
  { durationSeconds: 15 * 60, eastM: -900, northM: 0 },
];

/** 2 h 16 min: 7 minutes of lanes from `origin`, a drive of 6 km, a rest, and a walk from there. */
export function simulateForgottenHunt(origin: Position, startMs: number): LocationFix[] {
  let fix = { ...origin, accuracyM: 4, recordedAtMs: startMs };
  const fixes = [fix];
  for (const { durationSeconds, eastM, northM } of [...FIELD_LEGS, ...LATER_LEGS]) {
    const stepCount = durationSeconds / FIX_INTERVAL_SECONDS;
    const step = { eastM: eastM / stepCount, northM: northM / stepCount };
    for (let index = 0; index < stepCount; index += 1) {
      const recordedAtMs = fix.recordedAtMs + FIX_INTERVAL_SECONDS * MS_PER_SECOND;
      fix = { ...fix, ...offsetPosition(fix, step), recordedAtMs };
      fixes.push(fix);
    }
  }
  return fixes;
}
