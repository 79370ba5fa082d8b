import { expect, test } from 'vitest';

import { createTestApp, TEST_START_MS } from '../../../test-utils/createTestApp';
import { deliverFix } from '../../../test-utils/walking';

async function createWatchingApp(permission = 'whileInUse') {
  const app = await createTestApp();
  const { locationService } = app.services;
  app.adapters.locationProvider.access.permission = permission;
  const stopWatching = locationService.watchPosition();
  await locationService.refreshAccess();
  return { ...app, locationService, stopWatching };
}

test.each([
  ['a coarse fix', { accuracyM: 3100, eastM: 3000 }],
  ['a fix without an accuracy', { accuracyM: null }],
  ['0,0', { accuracyM: 3, lat: 0, lon: 0 }],
  ['an older fix', { accuracyM: 3, recordedAtMs: TEST_START_MS - 5000 }],
])('keeps the 4 m fix as the current one after %s', async (_, laterFix) => {
  const app = await createWatchingApp();
  await deliverFix(app, { accuracyM: 4 });
  app.adapters.clock.advanceBy(1000);

  await deliverFix(app, laterFix);

  expect(app.locationService.getCurrentFix().accuracyM).toBe(4);
});

test('has no current fix once the latest is over 15 s old', async () => {
  const app = await createWatchingApp();
  await deliverFix(app);

  app.adapters.clock.advanceBy(15_001);

  expect(app.locationService.getCurrentFix()).toBeNull();
});

test('waits for the next accurate fix', async () => {
  const app = await createWatchingApp();
  const pendingFix = app.locationService.waitForCurrentFix(5000);

  await deliverFix(app, { accuracyM: 80 });
  await deliverFix(app, { accuracyM: 6 });

  expect((await pendingFix).accuracyM).toBe(6);
});

test('stops waiting at the timeout when the provider never answers', async () => {
  const { adapters, services } = await createTestApp();
  adapters.locationProvider.watchPosition = () => new Promise(() => undefined);
  const pendingFix = services.locationService.waitForCurrentFix(5000);

  adapters.clock.advanceBy(5000);

  expect(await pendingFix).toBeNull();
});

test('starts watching once the permission is granted', async () => {
  const app = await createWatchingApp('undetermined');

  await app.locationService.requestWhileInUsePermission();
  await deliverFix(app);

  expect(app.locationService.getCurrentFix().accuracyM).toBe(4);
});

test('stops watching when no screen needs the position', async () => {
  const app = await createWatchingApp();

  app.stopWatching();
  await app.locationService.refreshAccess();
  await deliverFix(app);

  expect(app.locationService.getCurrentFix()).toBeNull();
});

test('refreshes the access when the app returns to the foreground', async () => {
  const { adapters, locationService } = await createWatchingApp();
  adapters.locationProvider.access = { ...adapters.locationProvider.access, permission: 'denied' };

  adapters.device.setIsInForeground(true);

  await expect.poll(() => locationService.store.getState().access.permission).toBe('denied');
});
