import { ApiError, MS_PER_DAY } from '@furrow/core';
import { expect, test } from 'vitest';

import { purgeDeletedAccounts } from '../../../../../server/account/accountDeletion';
import { getFinds } from '../../../../test-utils/findDrafts';
import {
  listStoredNames,
  relaunchPhone,
  setUpSignInServer,
} from '../../../../test-utils/signInApps';
import { disconnectPhone, logFind, reconnectPhone } from '../../../../test-utils/syncedApps';

const { server, serverClock, createSignedInPhone, requestLink } = await setUpSignInServer();
const POLL_OPTIONS = { timeout: 20_000 };

/** Resolves to an offline phone with one find, whose account another phone has deleted. */
async function createSecondPhone() {
  const phone = await createSignedInPhone();
  const { user } = phone.session;
  await disconnectPhone(phone);
  await logFind(phone);
  const firstPhone = await createSignedInPhone(user.email);
  await firstPhone.authService.deleteAccount();
  const { restorableUntil } = firstPhone.authService.store.getState();
  return { phone, firstPhone, user, restorableUntil };
}

async function reconnectUntilExpired(phone) {
  await reconnectPhone(phone);
  await expect.poll(() => phone.session.status, POLL_OPTIONS).toBe('expired');
}

test('a second phone learns the restore deadline and keeps its copy', async () => {
  const { phone, restorableUntil } = await createSecondPhone();

  await reconnectUntilExpired(phone);

  expect(phone.session.restorableUntil).toBe(restorableUntil);
  expect(getFinds(phone)).toHaveLength(1);
});

test('a second phone learns of the deletion after the purge', async () => {
  const { phone, restorableUntil } = await createSecondPhone();
  serverClock.advanceBy(30 * MS_PER_DAY);
  await purgeDeletedAccounts(server.dependencies);

  await reconnectUntilExpired(phone);

  expect(phone.session.restorableUntil).toBe(restorableUntil);
});

test('a second phone still reports the deletion after an offline restart', async () => {
  const { phone, restorableUntil } = await createSecondPhone();
  await reconnectUntilExpired(phone);
  await phone.sessionService.loadAccount();
  await disconnectPhone(phone);

  const { session } = await relaunchPhone(phone);

  expect(session).toMatchObject({ status: 'expired', restorableUntil });
});

test('a second phone stops reporting the deletion of a restored account', async () => {
  const { phone, firstPhone, user } = await createSecondPhone();
  await reconnectUntilExpired(phone);
  await firstPhone.authService.openLink(await requestLink(firstPhone, user.email, 'restore'));

  const relaunchedPhone = await relaunchPhone(phone);

  await expect.poll(() => relaunchedPhone.session.restorableUntil, POLL_OPTIONS).toBeNull();
});

test('a restore on the second phone lasts across a restart', async () => {
  const { phone, user } = await createSecondPhone();
  await reconnectUntilExpired(phone);

  await phone.authService.openLink(await requestLink(phone, user.email, 'restore'));

  expect((await relaunchPhone(phone)).session.status).toBe('signedIn');
});

test('a new account under the address of a purged one erases the old copy', async () => {
  const { phone, user } = await createSecondPhone();
  serverClock.advanceBy(30 * MS_PER_DAY);
  await reconnectUntilExpired(phone);
  await phone.authService.openLink(await requestLink(phone, user.email));

  await phone.authService.confirmAttempt();

  expect(phone.session.status).toBe('signedIn');
  expect(listStoredNames(phone, user.id)).toEqual([]);
});

test('a phone that lost its network during the deletion learns of it on reconnecting', async () => {
  const phone = await createSignedInPhone();
  phone.adapters.apiClient.afterResponse = ({ method }) => {
    if (method !== 'DELETE') return;
    phone.adapters.connectivity.setIsOnline(false);
    throw new ApiError('offline', '/account got no response');
  };
  await expect(phone.authService.deleteAccount()).rejects.toThrow('no network');

  await reconnectUntilExpired(phone);

  expect(Date.parse(phone.session.restorableUntil) - serverClock.getNowMs()).toBe(30 * MS_PER_DAY);
});
