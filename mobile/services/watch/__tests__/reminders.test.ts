import { describe, expect, test } from 'vitest';

import { TEST_START_MS } from '../../../test-utils/createTestApp';
import { GRANTED, insertPermission } from '../../../test-utils/insertPermission';
import { createHuntingDevices, createLinkedDevices } from '../../../test-utils/linkedDevices';
import { buildFix, walkNorth } from '../../../test-utils/walking';
import { runOnWatch, walkWithWatch } from '../../../test-utils/watchHunts';

async function getWatchReminder(devices) {
  await devices.advanceBy(0);
  return devices.getWatchState().reminder;
}

describe('a hunt from the watch', () => {
  async function createDevicesWithPermission(overrides = {}) {
    const devices = await createLinkedDevices();
    const permission = await insertPermission(devices, { ...GRANTED, ...overrides });
    const { boundary } = permission;
    const site = await devices.account.siteService.findOrCreateSite('Top Field', { boundary });
    return { devices, permission, site };
  }

  async function startInField(devices) {
    devices.watch.locationProvider.emitFix(buildFix(devices));
    await runOnWatch(devices, 'startHunt');
  }

  test('takes the site and permission that hold its start', async () => {
    const { devices, permission, site } = await createDevicesWithPermission();

    await startInField(devices);

    expect(devices.getRecords('hunt')).toMatchObject([
      { siteId: site.id, siteName: 'Top Field', permissionId: permission.id },
    ]);
    expect(await getWatchReminder(devices)).toBeNull();
  });

  test('takes them from its first fix when it started without one', async () => {
    const { devices, permission, site } = await createDevicesWithPermission();
    await runOnWatch(devices, 'startHunt');

    await walkWithWatch(devices, { distanceM: 70 });

    expect(devices.getRecords('hunt')).toMatchObject([
      { siteId: site.id, permissionId: permission.id },
    ]);
  });

  test.each([
    ['permissionExpired', { validFrom: '2026-01-01', validTo: '2026-12-31' }],
    ['permissionNotStarted', { validFrom: '2027-02-01', validTo: null }],
    ['permissionUnanswered', { status: 'requested', answer: null, agreementType: null }],
    ['permissionRevoked', { status: 'revoked' }],
    ['permissionDeclined', { status: 'declined', answer: 'declined', agreementType: null }],
  ])('warns of %s on the wrist', async (type, overrides) => {
    const { devices } = await createDevicesWithPermission(overrides);

    await startInField(devices);

    expect(await getWatchReminder(devices)).toMatchObject({ type });
  });

  test('warns when it starts at the gate and enters a revoked boundary', async () => {
    const { devices } = await createDevicesWithPermission({ status: 'revoked' });
    devices.watch.locationProvider.emitFix(buildFix(devices, { northM: -58 }));
    await runOnWatch(devices, 'startHunt');

    await walkWithWatch(devices, { northM: -58, distanceM: 70 });

    expect(await getWatchReminder(devices)).toMatchObject({ type: 'permissionRevoked' });
  });

  test('warns when its permission is revoked during the hunt', async () => {
    const { devices, permission } = await createDevicesWithPermission();
    await startInField(devices);

    await devices.account.repository.updateRecord('permission', permission.id, {
      status: 'revoked',
    });

    expect(await getWatchReminder(devices)).toMatchObject({ type: 'permissionRevoked' });
  });
});

describe("the phone's reminder on the wrist", () => {
  test('is trailNotRecording when the fixes stop', async () => {
    const devices = await createHuntingDevices();
    await walkNorth(devices, { distanceM: 20 });

    await devices.advanceBy(300_000);

    expect(await getWatchReminder(devices)).toMatchObject({ type: 'trailNotRecording' });
  });

  test('is stillPaused after a walk during a pause', async () => {
    const devices = await createHuntingDevices();
    await devices.account.recordingService.pauseHunt();

    await walkNorth(devices, { distanceM: 100 });

    expect(await getWatchReminder(devices)).toMatchObject({ type: 'stillPaused' });
  });

  test('is leftField, with the time of leaving, after a drive', async () => {
    const devices = await createHuntingDevices();
    await walkNorth(devices, { distanceM: 120 });

    await walkNorth(devices, { distanceM: 2400, northM: 120, speedMps: 20 });

    expect(await getWatchReminder(devices)).toMatchObject({
      type: 'leftField',
      suggestedEndAtMs: expect.closeTo(TEST_START_MS + 120_000, -4),
    });
  });

  test('leaves the watch recording while the hunt is interrupted on the phone', async () => {
    const devices = await createHuntingDevices();

    await devices.launchPhone();

    expect(devices.getWatchState()).toMatchObject({
      hunt: { status: 'recording' },
      reminder: { type: 'trailNotRecording' },
    });
  });
});
