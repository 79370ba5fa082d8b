import { getDistanceM } from '@furrow/core';
import { expect, test } from 'vitest';

import { createTestApp, restartTestApp } from '../../../test-utils/createTestApp';
import { createRecordingApp, FIELD_ORIGIN, walkNorth } from '../../../test-utils/walking';
import { getInitialCamera } from '../initialCamera';

test('opens at the end of an interrupted trail', async () => {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 60 });

  const { center } = getInitialCamera((await restartTestApp(app)).account, app.adapters.clock);

  expect(getDistanceM(FIELD_ORIGIN, center)).toBeCloseTo(60, -1);
});

test('opens at the latest hunt that has a trail', async () => {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 60 });
  await app.recordingService.endHunt();
  await app.recordingService.startHunt();
  await app.recordingService.endHunt();

  const { center } = getInitialCamera((await restartTestApp(app)).account, app.adapters.clock);

  expect(getDistanceM(FIELD_ORIGIN, center)).toBeCloseTo(60, -1);
});

test('opens over the time zone when no position is known', async () => {
  const { account, adapters } = await createTestApp();
  adapters.clock.utcOffsetMinutes = -300;

  expect(getInitialCamera(account, adapters.clock)).toEqual({
    center: { lat: 25, lon: -75 },
    zoom: 1.5,
  });
});
