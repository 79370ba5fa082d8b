import { expect, test, vi } from 'vitest';

import { restartFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { restartTestApp, throwStorageError } from '../../../test-utils/createTestApp';
import { createRecordingApp, getShownTitles, walkNorth } from '../../../test-utils/walking';
import { createServices } from '../../createServices';

/** A new JavaScript instance, as Android starts one for a delivery after a kill. */
function launchHeadless(app) {
  const adapters = restartFakeAdapters(app.adapters);
  adapters.device.setIsInForeground(false);
  return { adapters, services: createServices(adapters) };
}

async function createKilledApp() {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 30 });
  return launchHeadless(app);
}

test('records ten minutes without opening the account', async () => {
  const app = await createKilledApp();

  await walkNorth(app, { northM: 30, distanceM: 600 });

  expect(app.services.sessionService.store.getState().status).toBe('loading');
});

test('continues one segment across many launches', async () => {
  let app = await createKilledApp();
  for (let northM = 30; northM < 330; northM += 15) {
    await walkNorth(app, { northM, distanceM: 15 });
    app = launchHeadless(app);
  }

  const { account } = await restartTestApp(app);

  expect(account.recordingService.store.getState().figures).toMatchObject({
    distanceM: expect.closeTo(330, -1),
    segmentCount: 1,
  });
});

test('notifies when the fixes stop', async () => {
  const app = await createKilledApp();
  await walkNorth(app, { northM: 30, distanceM: 600 });
  expect(getShownTitles(app)).toEqual([]);

  app.adapters.clock.advanceBy(240_000);

  expect(getShownTitles(app)).toEqual(['Your trail isn’t recording']);
});

test('opens the account to ask about a drive', async () => {
  const app = await createKilledApp();

  await walkNorth(app, { northM: 30, distanceM: 1500, speedMps: 15 });

  expect(getShownTitles(app)).toEqual(['Still detecting?']);
});

test('opens the account to keep the fixes that cannot be appended', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  const app = await createKilledApp();
  app.adapters.fileStore.beforeWrite = throwStorageError;

  await walkNorth(app, { northM: 30, distanceM: 30 });

  const { recordingService } = await app.services.sessionService.loadAccount();
  expect(recordingService.store.getState().figures.distanceM).toBeCloseTo(60, 0);
});

test.each(['pauseHunt', 'endHunt'])('appends nothing after %s', async (methodName) => {
  const stoppedApp = await createRecordingApp();
  await walkNorth(stoppedApp, { distanceM: 30 });
  await stoppedApp.recordingService[methodName]();
  const app = launchHeadless(stoppedApp);
  const appendText = vi.spyOn(app.adapters.fileStore, 'appendText');
  app.adapters.locationProvider.isBackgroundTaskRegistered = true;
  app.adapters.clock.advanceBy(1000);

  await walkNorth(app, { northM: 30, distanceM: 30 });

  expect(appendText).not.toHaveBeenCalled();
});
