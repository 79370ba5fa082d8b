import { expect, test } from 'vitest';

import { deliverFixes } from '../../../../dev/replay/headlessHunt';
import { createRandomSource } from '../../../../dev/simulation/randomSource';
import { TEST_START_MS } from '../../../test-utils/createTestApp';
import {
  buildFix,
  buildWalkFixes,
  createRecordingApp,
  deliverFix,
  walkNorth,
} from '../../../test-utils/walking';

const JITTER_SEEDS = Array.from({ length: 50 }, (_, index) => index + 1);

async function endAndLoadTrack({ account }) {
  const hunt = await account.recordingService.endHunt();
  return account.huntService.loadTrack(hunt.id);
}

test('counts no travel during a pause, even when its fixes arrive after the resume', async () => {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 50 });
  await app.recordingService.pauseHunt();
  const travelFixes = buildWalkFixes(app, { northM: 50, distanceM: 500 });
  app.adapters.clock.advanceBy(500_000);
  await app.recordingService.resumeHunt();
  await app.adapters.locationProvider.deliverFixes(travelFixes);
  await walkNorth(app, { northM: 550, distanceM: 50 });

  const { figures } = await endAndLoadTrack(app);

  expect(figures).toMatchObject({
    distanceM: expect.closeTo(100, 0),
    activeSeconds: 100,
    segmentCount: 2,
  });
});

test('leaves a gap without coverage after 20 minutes without fixes', async () => {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 30 });
  app.adapters.clock.advanceBy(20 * 60_000);
  await walkNorth(app, { northM: 330, distanceM: 30 });

  const { figures } = await endAndLoadTrack(app);

  expect(figures).toMatchObject({
    areaM2: expect.closeTo(126, -1),
    activeSeconds: 60,
    segmentCount: 2,
  });
});

test.each(JITTER_SEEDS)(
  'counts under 20 m for ten minutes of 3 m jitter (seed %i)',
  async (seed) => {
    const app = await createRecordingApp();
    const random = createRandomSource(seed);
    const getJitterM = () => (3 / Math.SQRT2) * random.getGaussian();
    const fixes = Array.from({ length: 600 }, (_, index) =>
      buildFix(app, {
        eastM: getJitterM(),
        northM: getJitterM(),
        recordedAtMs: TEST_START_MS + index * 1000,
      }),
    );
    app.adapters.clock.advanceBy(600_000);
    await app.adapters.locationProvider.deliverFixes(fixes);

    const hunt = await app.recordingService.endHunt();

    expect(hunt.distanceM).toBeLessThan(20);
  },
);

test('keeps the good fixes that follow a first resumed fix 1 km off', async () => {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 50 });
  await app.recordingService.pauseHunt();
  app.adapters.clock.advanceBy(60_000);
  await app.recordingService.resumeHunt();
  await deliverFix(app, { eastM: 1000 });
  app.adapters.clock.advanceBy(1000);
  await walkNorth(app, { northM: 50, distanceM: 50 });

  const { figures } = await endAndLoadTrack(app);

  expect(figures.distanceM).toBeCloseTo(100, 0);
});

test.each([0, 25])('ignores 0,0 as the fix at index %i', async (index) => {
  const app = await createRecordingApp();
  const fixes = buildWalkFixes(app, { distanceM: 50 });
  await deliverFixes(app.adapters, fixes.toSpliced(index, 0, { ...fixes[index], lat: 0, lon: 0 }));

  const { figures } = await endAndLoadTrack(app);

  expect(figures.distanceM).toBeCloseTo(50, 0);
});

test('counts a walk at 0.15 m/s as active', async () => {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 90, speedMps: 0.15 });

  const { figures } = await endAndLoadTrack(app);

  expect(figures).toMatchObject({ distanceM: expect.closeTo(90, 0), activeSeconds: 600 });
});

test('orders fixes by their own time', async () => {
  const app = await createRecordingApp();
  const fixes = buildWalkFixes(app, { distanceM: 12 });
  await deliverFixes(
    app.adapters,
    [0, 3, 9, 6, 12].map((index) => fixes[index]),
  );

  const { points } = await endAndLoadTrack(app);

  expect(points.map((point) => (point.recordedAtMs - TEST_START_MS) / 1000)).toEqual([
    0, 3, 6, 9, 12,
  ]);
});

test('adds nothing for a batch that is delivered twice', async () => {
  const app = await createRecordingApp();
  const fixes = buildWalkFixes(app, { distanceM: 30 });
  await deliverFixes(app.adapters, [...fixes, ...fixes]);

  const { figures, points } = await endAndLoadTrack(app);

  expect(points).toHaveLength(11);
  expect(figures.distanceM).toBeCloseTo(30, 0);
});

test('counts in the summary a batch that was too late for the live figures', async () => {
  const app = await createRecordingApp();
  const fixes = buildWalkFixes(app, { distanceM: 600 });
  const lateFixes = fixes.splice(60, 60);
  await deliverFixes(app.adapters, [...fixes, ...lateFixes]);

  const hunt = await app.recordingService.endHunt();

  expect(hunt.distanceM).toBeCloseTo(600, -1);
});

test('ignores cached fixes from before the hunt started', async () => {
  const app = await createRecordingApp();

  await deliverFix(app, { recordedAtMs: TEST_START_MS - 1000 });

  expect(app.recordingService.store.getState().lastFixAtMs).toBeNull();
});
