import { expect, test, vi } from 'vitest';

import {
  createRecordingApp,
  deliverFix,
  getShownTitles,
  walkNorth,
} from '../../../test-utils/walking';

test('notifies in the background after a first minute without a fix', async () => {
  const app = await createRecordingApp();
  app.adapters.device.setIsInForeground(false);

  app.adapters.clock.advanceBy(60_000);

  expect(app.recordingService.store.getState()).toMatchObject({
    gpsStatus: 'waiting',
    isStalled: true,
  });
  expect(getShownTitles(app)).toEqual(['Your trail isn’t recording']);
});

test.each([
  [4, 'ok'],
  [60, 'weak'],
])('reports a fix of %i m as %s', async (accuracyM, expectedStatus) => {
  const app = await createRecordingApp();

  await deliverFix(app, { accuracyM });

  expect(app.recordingService.store.getState().gpsStatus).toBe(expectedStatus);
});

test('reports the signal as lost after 30 s without a fix', async () => {
  const app = await createRecordingApp();
  await deliverFix(app);

  app.adapters.clock.advanceBy(30_000);

  expect(app.recordingService.store.getState().gpsStatus).toBe('lost');
});

test('postpones the notification every three minutes while fixes arrive', async () => {
  const app = await createRecordingApp();
  const scheduleNotification = vi.spyOn(app.adapters.notifier, 'scheduleNotification');

  await walkNorth(app, { distanceM: 400 });

  expect(scheduleNotification).toHaveBeenCalledTimes(3);
  expect(getShownTitles(app)).toEqual([]);
});

test('cancels the warning when fixes return', async () => {
  const app = await createRecordingApp();
  app.adapters.clock.advanceBy(120_000);

  await deliverFix(app);

  expect(app.recordingService.store.getState().isStalled).toBe(false);
  expect(getShownTitles(app)).toEqual([]);
});

test.each(['pauseHunt', 'endHunt'])('shows no notification after %s', async (methodName) => {
  const app = await createRecordingApp();

  await app.recordingService[methodName]();
  app.adapters.clock.advanceBy(600_000);

  expect(getShownTitles(app)).toEqual([]);
});

test('restarts stalled location updates when the app returns to the foreground', async () => {
  const app = await createRecordingApp();
  const { clock, device, locationProvider } = app.adapters;
  await deliverFix(app);
  locationProvider.isBackgroundTaskRegistered = false;
  clock.advanceBy(60_000);

  device.setIsInForeground(true);

  await vi.waitFor(() => expect(locationProvider.isBackgroundTaskRegistered).toBe(true));
});

test('does not warn of a silent phone while the watch is away', async () => {
  const app = await createRecordingApp();
  app.recordingService.setIsWatchAway(true);
  await deliverFix(app);

  app.adapters.clock.advanceBy(600_000);

  expect(getShownTitles(app)).toEqual([]);
});
