import { expect, test } from 'vitest';

import { GPS_NOISE } from '../../simulation/gpsNoise';
import { simulateHunt } from '../../simulation/simulateHunt';
import { replayFixes } from '../headlessHunt';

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
