import type { AccurateFix } from '@furrow/core';

import type { Activity } from './activities';
import {
  createDetectoristSimulator,
  STEP_DURATION_MS,
  type SimulatorOptions,
} from './detectoristSimulator';

export interface HuntPhase {
  activity: Activity;
  durationSeconds: number;
}

interface HuntPlan extends SimulatorOptions {
  startedAtMs: number;
  phases: readonly HuntPhase[];
}

interface SimulatedHunt {
  /** One fix at `startedAtMs`, then one for each second of each phase. */
  fixes: AccurateFix[];
  walkedDistanceM: number;
}

export function simulateHunt({ startedAtMs, phases, ...options }: HuntPlan): SimulatedHunt {
  const simulator = createDetectoristSimulator(options);
  const fixes = [simulator.takeStep(startedAtMs)];
  for (const { activity, durationSeconds } of phases) {
    simulator.setActivity(activity);
    for (let stepIndex = 0; stepIndex < durationSeconds; stepIndex += 1) {
      fixes.push(simulator.takeStep(startedAtMs + fixes.length * STEP_DURATION_MS));
    }
  }
  return { fixes, walkedDistanceM: simulator.getWalkedDistanceM() };
}
