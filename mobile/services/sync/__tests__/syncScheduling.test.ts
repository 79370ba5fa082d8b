import { expect, test } from 'vitest';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { TEST_START_MS } from '../../../test-utils/createTestApp';
import { getFinds } from '../../../test-utils/findDrafts';
import {
  captureRequests,
  disconnectPhone,
  dropConnections,
  getStatus,
  logFind,
  reconnectPhone,
  setUpSyncServer,
  waitUntilIdle,
} from '../../../test-utils/syncedApps';
import { walkNorth } from '../../../test-utils/walking';

const { signInPhone } = await setUpSyncServer();

test('syncs on reconnecting', async () => {
  const phone = await signInPhone();
  await disconnectPhone(phone);
  await logFind(phone);

  await reconnectPhone(phone);

  expect(getStatus(phone)).toBe('synced');
});

test('syncs on returning to the foreground', async () => {
  const first = await signInPhone();
  const second = await signInPhone(first.email);
  const find = await logFind(first);

  second.adapters.device.setIsInForeground(true);
  await waitUntilIdle(second);

  expect(getFinds(second)).toEqual([find]);
});

test('doubles the delay between failed runs', async () => {
  const phone = await signInPhone();
  const { apiClient, clock } = phone.adapters;
  const attemptSeconds = [];
  apiClient.beforeRequest = (request) => {
    attemptSeconds.push((clock.getNowMs() - TEST_START_MS) / 1000);
    dropConnections('/')(request);
  };

  await logFind(phone);
  for (let stepCount = 0; stepCount < 16; stepCount += 1) {
    clock.advanceBy(5000);
    await waitUntilIdle(phone);
  }

  expect(attemptSeconds).toEqual([0, 5, 15, 35, 75]);
});

test('pushes a find that was logged during a successful retry', async () => {
  const phone = await signInPhone();
  await disconnectPhone(phone);
  phone.adapters.apiClient.afterResponse = () => {
    phone.adapters.apiClient.afterResponse = () => undefined;
    return phone.account.findService.createFind(buildFindInput());
  };

  await reconnectPhone(phone);

  expect(getStatus(phone)).toBe('synced');
});

test('serves simultaneous calls with one run', async () => {
  const phone = await signInPhone();
  const requests = captureRequests(phone);

  await Promise.all([1, 2, 3].map(() => phone.account.syncService.syncRecords()));

  expect(requests).toHaveLength(1);
});

test('sends no request for the fixes of a hunt', async () => {
  const phone = await signInPhone();
  await phone.account.recordingService.startHunt();
  await waitUntilIdle(phone);
  const requests = captureRequests(phone);

  await walkNorth(phone, { distanceM: 100 });
  await waitUntilIdle(phone);

  expect(requests).toEqual([]);
});

test('records and ends a hunt while a request hangs', async () => {
  const phone = await signInPhone();
  phone.adapters.apiClient.beforeRequest = () => new Promise(() => undefined);

  await phone.account.recordingService.startHunt();
  await walkNorth(phone, { distanceM: 50 });
  const hunt = await phone.account.recordingService.endHunt();

  expect(hunt.distanceM).toBeCloseTo(50, -1);
});
