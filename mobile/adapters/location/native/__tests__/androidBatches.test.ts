import { Platform } from 'react-native';

import { createFakeAdapters } from '../../../../../dev/fakes/createFakeAdapters';
import { createTestApp, TEST_START_MS } from '../../../../test-utils/createTestApp';
import { buildWalkFixes, getShownTitles } from '../../../../test-utils/walking';
import { expoLocationProvider } from '../expoLocationProvider';
import { androidLocation } from './FakeAndroidLocation';

// Each of these files holds only the library's `requireNativeModule` call.
jest.mock(
  'expo-location/build/ExpoLocation',
  () => jest.requireActual('./FakeAndroidLocation').androidLocation.locationModule,
);
jest.mock(
  'expo-task-manager/build/ExpoTaskManager',
  () => jest.requireActual('./FakeAndroidLocation').androidLocation.taskManagerModule,
);

/** Starts a hunt and moves the app to the background. */
async function createPocketedApp() {
  jest.replaceProperty(Platform, 'OS', 'android');
  androidLocation.resetTask();
  androidLocation.isHostPaused = false;
  const adapters = { ...createFakeAdapters(TEST_START_MS), locationProvider: expoLocationProvider };
  const app = await createTestApp(adapters);
  const { recordingService } = app.account;
  await recordingService.startHunt();
  androidLocation.isHostPaused = true;
  adapters.device.setIsInForeground(false);
  return { ...app, recordingService };
}

async function receiveWalk(app, options) {
  const { clock } = app.adapters;
  for (const { lat, lon, accuracyM, recordedAtMs } of buildWalkFixes(app, options)) {
    clock.advanceBy(recordedAtMs - clock.getNowMs());
    const coords = { latitude: lat, longitude: lon, accuracy: accuracyM };
    await androidLocation.receiveLocation({ coords, timestamp: recordedAtMs });
  }
}

test('records five minutes in the background with 20 jobs', async () => {
  const app = await createPocketedApp();

  await receiveWalk(app, { distanceM: 300 });

  expect(androidLocation.jobCount).toBe(20);
  expect(app.recordingService.store.getState().figures.distanceM).toBeCloseTo(300, 0);
});

test('does not take the wait for a batch for a stall', async () => {
  const app = await createPocketedApp();

  await receiveWalk(app, { distanceM: 299 });

  expect(getShownTitles(app)).toEqual([]);
});

test('keeps the fixes that were buffered at a pause', async () => {
  const app = await createPocketedApp();
  await receiveWalk(app, { distanceM: 42 });
  app.adapters.clock.advanceBy(500);

  await app.recordingService.pauseHunt();
  app.adapters.clock.advanceBy(500);
  await receiveWalk(app, { northM: 42, distanceM: 15 });

  expect(app.recordingService.store.getState().figures.distanceM).toBeCloseTo(42, 0);
});

test('keeps the fixes that were buffered at the end, then stops the task', async () => {
  const app = await createPocketedApp();
  await receiveWalk(app, { distanceM: 42 });

  const { id } = await app.recordingService.endHunt();
  await receiveWalk(app, { northM: 42, distanceM: 15 });

  expect(app.account.repository.getRecord('hunt', id).distanceM).toBeCloseTo(42, 0);
  expect(androidLocation.task).toBeNull();
});
