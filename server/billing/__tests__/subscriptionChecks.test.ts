import { Status } from '@apple/app-store-server-library';
import { MS_PER_DAY, MS_PER_HOUR } from '@furrow/core';
import { afterEach, expect, test } from 'vitest';

import { runMaintenance } from '../../maintenance/maintenance';
import { createSubscriber } from '../../test-utils/purchases';
import { setUpTestServer } from '../../test-utils/setUpTestServer';

const { server, clock } = await setUpTestServer();

function runMaintenanceAfter(durationMs, overrides = {}) {
  clock.advanceBy(durationMs);
  return runMaintenance({ ...server.dependencies, ...overrides });
}

afterEach(() => {
  server.appStore.isAvailable = true;
});

test('learns of a renewal in the hour before the expiry', async () => {
  const { subscription, getUser } = await createSubscriber(server);
  await runMaintenanceAfter(30 * MS_PER_DAY - 2 * MS_PER_HOUR);
  subscription.transaction.expiresDate = Date.parse('2040-01-01T00:00:00.000Z');

  await runMaintenanceAfter(MS_PER_HOUR);

  expect((await getUser()).proExpiresAt).toBe('2040-01-01T00:00:00.000Z');
});

test('learns of a refund within a day', async () => {
  const { subscription, getUser } = await createSubscriber(server);
  subscription.status = Status.REVOKED;

  await runMaintenanceAfter(MS_PER_DAY);

  expect((await getUser()).isPro).toBe(false);
});

test('restores Pro when a failed payment succeeds later', async () => {
  const { subscription, getUser } = await createSubscriber(server);
  subscription.status = Status.BILLING_RETRY;
  await runMaintenanceAfter(31 * MS_PER_DAY);
  subscription.status = Status.ACTIVE;

  await runMaintenanceAfter(MS_PER_DAY);

  expect((await getUser()).isPro).toBe(true);
});

test('keeps Pro past the expiry while the store is unreachable', async () => {
  const { subscription, getUser } = await createSubscriber(server);
  subscription.status = Status.EXPIRED;
  server.appStore.isAvailable = false;

  await runMaintenanceAfter(31 * MS_PER_DAY);

  expect((await getUser()).isPro).toBe(true);
});

test('repeats a failed check at the next run', async () => {
  const { subscription, getUser } = await createSubscriber(server);
  subscription.status = Status.EXPIRED;
  server.appStore.isAvailable = false;
  await runMaintenanceAfter(31 * MS_PER_DAY);
  server.appStore.isAvailable = true;

  await runMaintenanceAfter(MS_PER_HOUR);

  expect((await getUser()).isPro).toBe(false);
});

test.each([
  [29, true],
  [31, false],
])('with the store switched off, isPro after %i days is %s', async (dayCount, expectedIsPro) => {
  const { getUser } = await createSubscriber(server);

  await runMaintenanceAfter(dayCount * MS_PER_DAY, { storeVerifiers: [] });

  expect((await getUser()).isPro).toBe(expectedIsPro);
});
