import type { AccurateFix } from '@furrow/core';

import { STEP_DURATION_MS } from '../simulation/detectoristSimulator';
import type { RandomSource } from '../simulation/randomSource';
import { simulateHunt } from '../simulation/simulateHunt';
import { planLanes } from './planLanes';
import type { HuntPlan } from './seasonPlan';

const OPEN_SKY_NOISE = { rmsM: 0.8, correlationSeconds: 180 };

interface SampleHuntTrack {
  fixes: AccurateFix[];
  /** The last fix of each dig, where and when something was logged. */
  digFixes: AccurateFix[];
}

/** Walks the plan's lanes and interrupts them with a dig every few minutes. */
export function simulateSampleHunt(
  { field, strip }: HuntPlan,
  startedAtMs: number,
  random: RandomSource,
): SampleHuntTrack {
  const lanePlan = planLanes(field, {
    strip,
    laneSpacingM: 1.3,
    speedMps: random.getFloat(0.26, 0.32),
  });
  const { fixes: laneFixes } = simulateHunt({
    seed: random.getInteger(1, 1_000_000),
    noise: OPEN_SKY_NOISE,
    startedAtMs,
    startPosition: lanePlan.startPosition,
    phases: [lanePlan],
  });
  const fixes: AccurateFix[] = [];
  const digFixes: AccurateFix[] = [];

  function appendFix(laneFix: AccurateFix): AccurateFix {
    const fix = { ...laneFix, recordedAtMs: startedAtMs + fixes.length * STEP_DURATION_MS };
    fixes.push(fix);
    return fix;
  }

  let nextDigIndex = random.getInteger(120, 400);
  for (const [index, laneFix] of laneFixes.entries()) {
    appendFix(laneFix);
    if (index < nextDigIndex) continue;
    const digSeconds = random.getInteger(130, 240);
    for (let second = 1; second < digSeconds; second += 1) appendFix(laneFix);
    digFixes.push(appendFix(laneFix));
    nextDigIndex += random.getInteger(240, 760);
  }
  return { fixes, digFixes };
}
