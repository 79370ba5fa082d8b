import { describe, expect, test } from 'vitest';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { TEST_START_MS } from '../../../test-utils/createTestApp';
import {
  createHuntingDevices,
  createLinkedDevices,
  NO_WATCH_FIX,
} from '../../../test-utils/linkedDevices';

describe("the watch's hunt state", () => {
  test('names the hunt that has started', async () => {
    const devices = await createHuntingDevices();

    expect(devices.getWatchHuntState().hunt).toMatchObject({
      id: devices.hunt.id,
      siteName: 'Long Meadow',
      status: 'recording',
    });
  });

  test('holds the timer of a paused hunt', async () => {
    const devices = await createHuntingDevices();
    await devices.advanceBy(42_000);

    await devices.account.recordingService.pauseHunt();
    await devices.advanceBy(5000);

    expect(devices.getWatchHuntState().hunt).toMatchObject({ status: 'paused', elapsedMs: 42_000 });
  });

  test('reports the end of the hunt', async () => {
    const devices = await createHuntingDevices();

    await devices.endHunt();

    expect(devices.getWatchHuntState().hunt.status).toBe('finished');
  });

  test('counts a find that was logged on the phone', async () => {
    const devices = await createHuntingDevices();

    await devices.account.findService.createFind(buildFindInput({ huntId: devices.hunt.id }));
    await devices.advanceBy(0);

    expect(devices.getWatchHuntState().hunt.findCount).toBe(1);
  });

  test('counts a find that awaits its position', async () => {
    const devices = await createHuntingDevices();

    await devices.logItem('find', NO_WATCH_FIX);

    expect(devices.getWatchHuntState().hunt.findCount).toBe(1);
  });

  test("keeps the watch's GPS on through three hours without a find", async () => {
    const devices = await createHuntingDevices();

    for (let step = 0; step < 18; step += 1) await devices.advanceBy(10 * 60_000);

    expect(devices.watch.locationProvider.isRunning).toBe(true);
  });

  test('follows a phone that restarted with its clock set back', async () => {
    const devices = await createHuntingDevices();
    devices.adapters.clock.advanceBy(-20_000);
    await devices.launchPhone();

    await devices.endHunt();

    expect(devices.getWatchHuntState().hunt.status).toBe('finished');
  });

  test('carries the unit system', async () => {
    const devices = await createLinkedDevices();

    await devices.account.preferencesService.updatePreferences({ unitSystem: 'imperial' });
    await devices.advanceBy(0);

    expect(devices.getWatchHuntState().unitSystem).toBe('imperial');
  });

  test('carries a changed setting', async () => {
    const devices = await createLinkedDevices();

    await devices.services.watchService.settingsService.updateSettings({ isPinchEnabled: true });
    await devices.advanceBy(0);

    expect(devices.getWatchHuntState().settings.isPinchEnabled).toBe(true);
  });

  test('keeps a changed setting when the phone restarts', async () => {
    const devices = await createLinkedDevices();
    await devices.services.watchService.settingsService.updateSettings({ isHapticsEnabled: false });

    await devices.launchPhone();

    expect(devices.getWatchHuntState().settings.isHapticsEnabled).toBe(false);
  });
});

describe('the Gloves setting', () => {
  const getIsGlovesEnabled = ({ services }) =>
    services.watchService.settingsService.store.getState().isGlovesEnabled;
  const buildChange = (at) => ({
    id: crypto.randomUUID(),
    type: 'settings',
    at,
    isGlovesEnabled: true,
  });

  test('follows a change on the watch', async () => {
    const devices = await createLinkedDevices();

    await devices.deliverMessage(buildChange(TEST_START_MS));

    expect(getIsGlovesEnabled(devices)).toBe(true);
  });

  test('keeps a later change on the phone', async () => {
    const devices = await createLinkedDevices();
    await devices.advanceBy(1000);
    await devices.services.watchService.settingsService.updateSettings({ isGlovesEnabled: false });

    await devices.deliverMessage(buildChange(TEST_START_MS));

    expect(getIsGlovesEnabled(devices)).toBe(false);
  });
});

test('remembers through a restart when the watch went out of range', async () => {
  const devices = await createLinkedDevices();
  await devices.advanceBy(5000);
  await devices.setLinkStatus('outOfRange');
  await devices.advanceBy(60_000);

  await devices.launchPhone();

  expect(devices.services.watchService.linkStore.getState()).toMatchObject({
    status: 'outOfRange',
    lastContactAtMs: TEST_START_MS + 5000,
  });
});
