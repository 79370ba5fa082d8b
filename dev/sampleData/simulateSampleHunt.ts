import type { AccurateFix } from '@furrow/core';

import { STEP_DURATION_MS } from '../simulation/detectoristSimulator';
import { createRandomSource, type RandomSource } from '../simulation/randomSource';
import { simulateHunt } from '../simulation/simulateHunt';
import { planLanes } from './planLanes';
import type { HuntPlan } from './seasonPlan';

const OPEN_SKY_NOISE = { rmsM: 0.8, correlationSeconds: 180 };

interface SampleHuntTrack {
  fixes: AccurateFix[];
  /** The last fix of each dig at which something was logged. */
  digFixes: AccurateFix[];
}

/** Walks the plan's lanes with a dig every 10 to 40 m. Most digs are short and log nothing. */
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

  function appendDig(laneFix: AccurateFix, durationSeconds: number): AccurateFix {
    for (let second = 1; second < durationSeconds; second += 1) appendFix(laneFix);
    return appendFix(laneFix);
  }

  const emptyDigRandom = createRandomSource(laneFixes.length);
  let nextEmptyDigIndex = emptyDigRandom.getInteger(35, 140);
  let nextLoggedDigIndex = random.getInteger(120, 400);
  for (const [index, laneFix] of laneFixes.entries()) {
    appendFix(laneFix);
    if (index === nextEmptyDigIndex) {
      appendDig(laneFix, emptyDigRandom.getInteger(20, 60));
      nextEmptyDigIndex += emptyDigRandom.getInteger(35, 140);
    }
    if (index === nextLoggedDigIndex) {
      digFixes.push(appendDig(laneFix, random.getInteger(130, 240)));
      nextLoggedDigIndex += random.getInteger(240, 760);
    }
  }
  return { fixes, digFixes };
}
