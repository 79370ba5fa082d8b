import { beforeEach, expect, test } from 'vitest';

import { finishHunts } from '../../../test-utils/finishHunts';
import {
  captureRequests,
  disconnectPhone,
  dropConnections,
  reconnectPhone,
  restartPhone,
  setUpSyncServer,
  syncPhones,
} from '../../../test-utils/syncedApps';

const { server, signInPhone } = await setUpSyncServer();
const { pool } = server.dependencies;
const POLL_OPTIONS = { timeout: 20_000 };

beforeEach(() => pool.query('DELETE FROM contributions'));

async function countRows() {
  return (await pool.query('SELECT FROM contributions')).rowCount;
}

async function signInContributor() {
  const phone = await signInPhone();
  await phone.account.contributionService.grantConsent();
  await syncPhones(phone);
  return phone;
}

async function signInWithSentContribution() {
  const phone = await signInContributor();
  await finishHunts(phone);
  const { store } = phone.account.contributionService;
  await expect.poll(() => store.getState().sentIds, POLL_OPTIONS).toHaveLength(1);
  return phone;
}

async function withdrawOnAnotherPhone({ email }) {
  const otherPhone = await signInPhone(email);
  await otherPhone.account.contributionService.withdrawConsent();
  await syncPhones(otherPhone);
  return otherPhone;
}

test('does not contribute a hunt that was finished before opting in', async () => {
  const phone = await signInPhone();
  await disconnectPhone(phone);
  await finishHunts(phone);
  await phone.account.contributionService.grantConsent();

  await finishHunts(phone);

  const { store } = phone.account.contributionService;
  await expect.poll(() => store.getState().queuedContributions).toHaveLength(1);
});

test('sends no session token with an upload or a withdrawal', async () => {
  const phone = await signInContributor();
  const requests = captureRequests(phone);

  await finishHunts(phone);
  await expect.poll(countRows, POLL_OPTIONS).toBe(1);
  await phone.account.contributionService.withdrawConsent();
  await expect.poll(countRows, POLL_OPTIONS).toBe(0);

  const anonymousPaths = requests
    .filter((request) => !request.sessionToken)
    .map(({ path }) => path);
  expect(anonymousPaths).toEqual(['/contrib', '/contrib/withdraw']);
});

test('completes an offline withdrawal after a restart and a sign-out', async () => {
  const phone = await signInWithSentContribution();
  await disconnectPhone(phone);
  await phone.account.contributionService.withdrawConsent();
  const restartedPhone = await restartPhone(phone);
  await restartedPhone.services.sessionService.endSession();

  restartedPhone.adapters.connectivity.setIsOnline(true);

  await expect.poll(countRows, POLL_OPTIONS).toBe(0);
});

test('deletes a contribution whose response was lost', async () => {
  const phone = await signInContributor();
  phone.adapters.apiClient.afterResponse = dropConnections('/contrib');
  await finishHunts(phone);
  await expect.poll(countRows, POLL_OPTIONS).toBe(1);

  await phone.account.contributionService.withdrawConsent();

  await expect.poll(countRows, POLL_OPTIONS).toBe(0);
});

test('completes a withdrawal that was made on another phone', async () => {
  const phone = await signInWithSentContribution();
  await withdrawOnAnotherPhone(phone);

  await syncPhones(phone);

  await expect.poll(countRows, POLL_OPTIONS).toBe(0);
});

test('completes a withdrawal although the other phone has opted in again', async () => {
  const phone = await signInWithSentContribution();
  const otherPhone = await withdrawOnAnotherPhone(phone);
  await otherPhone.account.contributionService.grantConsent();

  await syncPhones(otherPhone, phone);

  await expect.poll(countRows, POLL_OPTIONS).toBe(0);
});

test('keeps a withdrawal when an offline phone changes its units afterwards', async () => {
  const phone = await signInContributor();
  await disconnectPhone(phone);
  await withdrawOnAnotherPhone(phone);
  phone.adapters.clock.advanceBy(60_000);
  await phone.account.preferencesService.updatePreferences({ unitSystem: 'imperial' });

  await reconnectPhone(phone);

  expect(phone.account.preferencesService.getPreferences()).toMatchObject({
    unitSystem: 'imperial',
    contributeAnonData: false,
  });
});

test('discards its queue without an upload when another phone has withdrawn', async () => {
  const phone = await signInContributor();
  await disconnectPhone(phone);
  await finishHunts(phone);
  await withdrawOnAnotherPhone(phone);
  const requests = captureRequests(phone);

  await reconnectPhone(phone);

  const listPaths = () =>
    requests.map(({ path }) => path).filter((path) => path.startsWith('/contrib'));
  await expect.poll(listPaths, POLL_OPTIONS).toEqual(['/contrib/withdraw']);
});

test('deletes its contributions with the account', async () => {
  const phone = await signInWithSentContribution();

  await phone.services.authService.deleteAccount();

  await expect.poll(countRows, POLL_OPTIONS).toBe(0);
});

test('withdraws more ids than one request may hold', async () => {
  const { withdrawalQueue } = (await signInPhone()).services;

  await withdrawalQueue.enqueueIds(Array.from({ length: 501 }, () => crypto.randomUUID()));

  await expect.poll(() => withdrawalQueue.store.getState().queuedIds, POLL_OPTIONS).toEqual([]);
});
