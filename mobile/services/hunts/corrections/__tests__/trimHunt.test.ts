import { decodeSimplifiedTrack, getDurationSeconds } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import { recordFixBatch } from '../../../../../dev/replay/headlessHunt';
import { buildFindInput } from '../../../../test-utils/buildFindInput';
import { createTestApp, TEST_START_MS } from '../../../../test-utils/createTestApp';
import { exportAndOpen } from '../../../../test-utils/exportedArchive';
import {
  FIELD_RANGE,
  FIELD_SOUTH_LAT,
  HOME_POSITION,
  recordForgottenHunt,
} from '../../../../test-utils/forgottenHunt';
import {
  buildWalkFixes,
  createRecordingApp,
  FIELD_ORIGIN,
  walkNorth,
} from '../../../../test-utils/walking';
import { createMeasureFormatters } from '../../../../utils/measureFormatters';
import { buildSummaryMessage } from '../../../../utils/permissions/shareMessages';

async function createForgottenApp(durationMinutes) {
  const app = await createTestApp();
  const hunt = await recordForgottenHunt(app, durationMinutes);
  return { ...app, ...app.account.huntCorrectionService, hunt };
}

function getSouthernmostLat(positions) {
  expect(positions).not.toHaveLength(0);
  return Math.min(...positions.map(({ lat }) => lat));
}

describe('a forgotten hunt that is trimmed at its departure', async () => {
  const app = await createForgottenApp();
  const { departures } = await app.loadTrimPlan(app.hunt.id);
  const hunt = await app.trimHunt(app.hunt.id, {
    startMs: TEST_START_MS,
    endMs: departures[0].atMs,
  });

  test('has a heatmap of the field only', async () => {
    const { heatmapCells } = await app.account.huntService.loadTrack(hunt.id);

    expect(getSouthernmostLat(heatmapCells.flatMap(({ corners }) => corners))).toBeGreaterThan(
      FIELD_SOUTH_LAT,
    );
  });

  test('has a simplified track and a bounding box of the field only', () => {
    const positions = decodeSimplifiedTrack(hunt.simplifiedTrack).flat();

    expect(getSouthernmostLat(positions)).toBeGreaterThan(FIELD_SOUTH_LAT);
    expect(hunt.bbox[1]).toBeGreaterThan(FIELD_SOUTH_LAT);
  });

  test('exports a trail of the field only', async () => {
    const [trail] = await (await exportAndOpen(app)).readGpxFeatures();

    const positions = trail.geometry.coordinates.map(([, lat]) => ({ lat }));
    expect(getSouthernmostLat(positions)).toBeGreaterThan(FIELD_SOUTH_LAT);
  });

  test('tells the landowner of a seven-minute visit', () => {
    const { body } = buildSummaryMessage(hunt, [], { name: '' }, createMeasureFormatters('metric'));

    expect(body).toMatch(/\b7 min\b/);
  });
});

test('trims the start', async () => {
  const { hunt, trimHunt } = await createForgottenApp(7);

  const trimmedHunt = await trimHunt(hunt.id, { ...FIELD_RANGE, startMs: TEST_START_MS + 210_000 });

  expect(trimmedHunt.startedAt).toBe('2027-01-02T09:03:30.000Z');
  expect(trimmedHunt.distanceM / hunt.distanceM).toBeCloseTo(0.5, 1);
});

test('leaves out the rest of a pause in which the trimmed hunt starts', async () => {
  const app = await createRecordingApp();
  await app.recordingService.pauseHunt();
  app.adapters.clock.advanceBy(600_000);
  await app.recordingService.resumeHunt();
  await walkNorth(app, { distanceM: 60 });
  await app.recordingService.endHunt();

  const hunt = await app.account.huntCorrectionService.trimHunt(app.hunt.id, {
    startMs: TEST_START_MS + 300_000,
    endMs: Infinity,
  });

  expect(getDurationSeconds(hunt)).toBe(60);
});

test('previews the figures that the trim stores', async () => {
  const { hunt, loadTrimPlan, previewTrim, trimHunt } = await createForgottenApp(20);
  const range = { startMs: TEST_START_MS + 60_000, endMs: TEST_START_MS + 300_000 };
  const { track } = await loadTrimPlan(hunt.id);

  const { distanceM, areaM2 } = await previewTrim(track, range, new AbortController().signal);

  expect(await trimHunt(hunt.id, range)).toMatchObject({ distanceM, areaM2 });
});

test('tells walking, driving and resting apart in the activity levels', async () => {
  const { hunt, loadTrimPlan } = await createForgottenApp(44);

  const { activityLevels } = await loadTrimPlan(hunt.id);

  expect([3, 12, 30].map((index) => activityLevels[index])).toEqual([
    expect.closeTo(0.58, 1),
    1,
    0,
  ]);
});

test('leaves a phone that stayed in the car out of the route', async () => {
  const app = await createRecordingApp();
  const watchFixes = buildWalkFixes(app, { northM: 300, distanceM: 120 });
  await recordFixBatch(
    app.adapters,
    app.recordingService,
    watchFixes.map((fix) => ({ ...fix, ...FIELD_ORIGIN })),
  );
  await app.recordingService.addWatchEntries(
    app.hunt.id,
    watchFixes.map((fix) => ({ ...fix, type: 'watchFix' })),
  );
  await app.recordingService.endHunt();

  const { fixes } = await app.account.huntCorrectionService.loadTrimPlan(app.hunt.id);

  expect(getSouthernmostLat(fixes)).toBeGreaterThan(FIELD_ORIGIN.lat);
});

test('keeps a find of the erased part in the hunt, without the position that was to be erased', async () => {
  const { account, hunt, trimHunt } = await createForgottenApp(20);
  const find = await account.findService.createFind(
    buildFindInput({ ...HOME_POSITION, huntId: hunt.id, createdAt: hunt.endedAt }),
  );

  await trimHunt(hunt.id, FIELD_RANGE, [find]);

  expect(account.repository.getRecord('find', find.id)).toMatchObject({
    huntId: hunt.id,
    lat: null,
    lon: null,
  });
});

test('deletes the cached archive of an earlier export', async () => {
  const app = await createForgottenApp(20);
  await exportAndOpen(app);

  await app.trimHunt(app.hunt.id, FIELD_RANGE);

  expect(app.adapters.fileStore.temporaryChunksByUri.size).toBe(0);
});

test('drops a fix of the erased part that the watch delivers later', async () => {
  const { account, hunt, trimHunt } = await createForgottenApp(20);
  const { trackKey } = await trimHunt(hunt.id, FIELD_RANGE);
  const fix = { ...HOME_POSITION, accuracyM: 4, recordedAtMs: Date.parse(hunt.endedAt) };

  await account.recordingService.addWatchEntries(hunt.id, [{ ...fix, type: 'watchFix' }]);

  expect(account.repository.getRecord('hunt', hunt.id).trackKey).toBe(trackKey);
});

test('refuses a range that keeps nothing', async () => {
  const { hunt, trimHunt } = await createForgottenApp(7);

  await expect(trimHunt(hunt.id, { startMs: 0, endMs: TEST_START_MS })).rejects.toThrow(
    'keeps nothing',
  );
});
