import { expect, test } from 'vitest';

import { createFakeAdapters } from '../../fakes/createFakeAdapters';
import { GPS_NOISE } from '../../simulation/gpsNoise';
import { simulateHunt } from '../../simulation/simulateHunt';
import { recordHuntInOneBatch, replayFixes } from '../headlessHunt';

const HUNT_PLAN = {
  seed: 1,
  startPosition: { lat: 52, lon: -1.4 },
  noise: GPS_NOISE.typical,
  startedAtMs: Date.parse('2027-01-02T09:00:00.000Z'),
};

test.each(['lanes', 'wander'])(
  'measures a noisy %s hunt with digs within 10 percent',
  async (type) => {
    const walk = { activity: { type }, durationSeconds: 600 };
    const dig = { activity: { type: 'dig' }, durationSeconds: 300 };
    const { fixes, walkedDistanceM } = simulateHunt({
      ...HUNT_PLAN,
      phases: [walk, dig, walk, dig, walk],
    });

    const { distanceM, activeSeconds } = await replayFixes(fixes);

    expect(Math.abs(distanceM / walkedDistanceM - 1)).toBeLessThan(0.1);
    expect(Math.abs(activeSeconds / 1800 - 1)).toBeLessThan(0.1);
  },
);

test.each([
  { walkSeconds: 60, digSeconds: 150, expectedSeconds: 1800 },
  { walkSeconds: 25, digSeconds: 55, expectedSeconds: 2400 },
])(
  'measures the active time with digs of $digSeconds s in poor reception within 20 percent',
  async ({ walkSeconds, digSeconds, expectedSeconds }) => {
    const phases = Array.from({ length: 30 }).flatMap(() => [
      { activity: { type: 'wander' }, durationSeconds: walkSeconds },
      { activity: { type: 'dig' }, durationSeconds: digSeconds },
    ]);
    const { fixes } = simulateHunt({ ...HUNT_PLAN, noise: GPS_NOISE.high, phases });

    const hunt = await recordHuntInOneBatch(createFakeAdapters(HUNT_PLAN.startedAtMs), fixes);

    expect(Math.abs(hunt.activeSeconds / expectedSeconds - 1)).toBeLessThan(0.2);
  },
);

test('counts most of a slow search in short lanes as active in poor reception', async () => {
  const activity = { type: 'lanes', laneLengthM: 8, speedMps: 0.25 };
  const phases = [{ activity, durationSeconds: 7200 }];
  const { fixes } = simulateHunt({ ...HUNT_PLAN, seed: 2, noise: GPS_NOISE.high, phases });

  const hunt = await recordHuntInOneBatch(createFakeAdapters(HUNT_PLAN.startedAtMs), fixes);

  expect(hunt.activeSeconds).toBeGreaterThan(0.75 * 7200);
});
