import type { Activity } from './activities';
import type { RandomSource } from './randomSource';
import type { HuntPhase } from './simulateHunt';

type Range = readonly [min: number, max: number];

export interface DigPattern {
  walkLengthM: Range;
  digSeconds: Range;
}

export const DIG_PATTERNS = {
  field: { walkLengthM: [10, 40], digSeconds: [120, 240] },
  park: { walkLengthM: [5, 20], digSeconds: [20, 90] },
} as const satisfies Record<string, DigPattern>;

/** `digCount` walks at 0.25 to 0.6 m/s, each followed by a dig. */
export function buildDigPhases(
  type: Exclude<Activity['type'], 'dig'>,
  { walkLengthM, digSeconds }: DigPattern,
  digCount: number,
  random: RandomSource,
): HuntPhase[] {
  return Array.from({ length: digCount }).flatMap((): HuntPhase[] => {
    const speedMps = random.getFloat(0.25, 0.6);
    const walkSeconds = Math.round(random.getFloat(...walkLengthM) / speedMps);
    return [
      { activity: { type, speedMps }, durationSeconds: walkSeconds },
      { activity: { type: 'dig' }, durationSeconds: random.getInteger(...digSeconds) },
    ];
  });
}
