import { expect, test } from 'vitest';

import { createTestApp } from '../../../test-utils/createTestApp';
import { GRANTED, insertPermission } from '../../../test-utils/insertPermission';
import { deliverFix, getShownTitles, walkNorth } from '../../../test-utils/walking';

const EXPIRED = { ...GRANTED, validTo: '2027-01-01' };
const REVOKED = { ...GRANTED, status: 'revoked' };
/** 8 m south of the boundary. */
const GATE = { northM: -58 };

async function startHunt(permissionOverrides, fixOptions = {}) {
  const app = await createTestApp();
  await insertPermission(app, permissionOverrides);
  await app.account.recordingService.startHunt();
  await deliverFix(app, fixOptions);
  return app;
}

function getReason({ account }) {
  return account.permissionMonitor.store.getState().warning?.reason ?? null;
}

test('warns at the first good fix after a start at ±40 m', async () => {
  const app = await startHunt(EXPIRED, { accuracyM: 40 });
  const initialReason = getReason(app);

  await deliverFix(app);

  expect([initialReason, getReason(app)]).toEqual([null, 'expired']);
});

test('warns on walking in from the gate', async () => {
  const app = await startHunt(REVOKED, GATE);
  await walkNorth(app, { ...GATE, distanceM: 7 });
  const reasonOutside = getReason(app);

  await walkNorth(app, { northM: -51, distanceM: 2 });

  expect([reasonOutside, getReason(app)]).toEqual([null, 'revoked']);
});

test('notifies while the app is in the background', async () => {
  const app = await startHunt({ status: 'requested' }, GATE);
  app.adapters.device.setIsInForeground(false);

  await walkNorth(app, { ...GATE, distanceM: 10 });

  expect(getShownTitles(app)).toEqual(['Not answered yet']);
});

test('does not repeat a dismissed warning', async () => {
  const app = await startHunt(EXPIRED);
  app.account.permissionMonitor.dismissWarning();

  await walkNorth(app, { distanceM: 5 });

  expect(getReason(app)).toBeNull();
});

test('repeats a dismissed warning in the next hunt', async () => {
  const app = await startHunt(EXPIRED);
  app.account.permissionMonitor.dismissWarning();
  await app.account.recordingService.endActiveHunt();

  await app.account.recordingService.startHunt();

  expect(getReason(app)).toBe('expired');
});

test('ends the warning when a valid permission for the ground arrives', async () => {
  const app = await startHunt(EXPIRED);

  await insertPermission(app, GRANTED);

  expect(getReason(app)).toBeNull();
});

test('warns when a linked agreement without a boundary is revoked', async () => {
  const app = await createTestApp();
  const { id } = await insertPermission(app, {
    status: 'granted',
    agreementType: 'verbal',
    boundary: null,
  });
  await app.account.recordingService.startHunt({ permissionId: id });

  await app.account.permissionService.revokePermission(id);

  expect(getReason(app)).toBe('revoked');
});
