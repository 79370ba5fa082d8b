import { MS_PER_DAY } from '@furrow/core';

import { test } from '../support/fixtures';
import { continueWithProvider, expireSession, requestLinkRemotely } from '../support/signIn';

const LONG_EMAIL = 'membership.secretary.and.finds.recorder@detecting-society.example.com';

test('account', async ({ page, preview, phone, captureScreen }) => {
  const dialog = phone.getByRole('dialog');
  await preview.startAs('sample', { route: '/more' });
  await phone.getByRole('button', { name: /^Account/ }).click();
  await captureScreen('account');

  await phone.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen('account-sign-out');

  await preview.setIsAirplaneMode(true);
  const account = await preview.getAccount();
  await account.evaluate(({ repository }) => repository.deleteRecord('flag', crypto.randomUUID()));
  await captureScreen('account-sign-out-unsynced');

  await dialog.getByRole('button', { name: 'Cancel' }).click();
  await dialog.waitFor({ state: 'detached' });
  await phone.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen('account-delete-unsynced');

  await dialog.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen('account-delete-offline');

  await preview.setIsAirplaneMode(false);
  await dialog.getByRole('button', { name: 'Delete account' }).click();
  await phone.getByText('Account deleted').waitFor();
  await captureScreen('account-deleted');

  await continueWithProvider(page, 'Google', 'sample');
  await phone.getByRole('heading', { name: 'This account was deleted' }).waitFor();
  await captureScreen('verify-deleted');
});

test('expired session', async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/more' });
  const account = await preview.getAccount();
  await account.evaluate(({ recordingService }) => recordingService.startHunt());
  await expireSession(page);
  await captureScreen('sign-in-expired-recording');

  await preview.openRoute((await requestLinkRemotely(page, LONG_EMAIL)).appRoute);
  await phone.getByRole('heading', { name: 'Switch accounts?' }).waitFor();
  await captureScreen('verify-switch');

  await phone.getByRole('button', { name: 'Cancel' }).click();
  await phone.getByRole('button', { name: 'End hunt' }).click();
  await captureScreen('sign-in-expired-end-hunt');

  await phone.getByRole('dialog').getByRole('button', { name: 'End hunt' }).click();
  await phone.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen('sign-in-expired');
});

test('deletion on another phone', async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/more' });
  const account = await preview.getAccount();
  async function reportDeletion(remainingDayCount: number) {
    const restorableUntil = new Date(Date.now() + remainingDayCount * MS_PER_DAY).toISOString();
    const json = { error: { code: 'unauthorized', message: '', restorableUntil } };
    await page.route('**/sync/**', (route) => route.fulfill({ status: 401, json }));
    await account.evaluate(({ syncService }) => syncService.syncRecords());
  }
  await reportDeletion(30);
  await phone.getByText('You can restore it until').waitFor();
  await captureScreen('sign-in-deleted');

  await reportDeletion(-2);
  await phone.getByText('The time to restore it has passed').waitFor();
  await captureScreen('sign-in-purged');

  await phone.getByRole('button', { name: 'Erase the copy' }).click();
  await captureScreen('sign-in-erase-copy');

  await phone.getByRole('button', { name: 'Cancel' }).click();
  await page.route('**/auth/verify', async (route) => {
    const session = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...session, user: { ...session.user, id: crypto.randomUUID() } },
    });
  });
  const { appRoute } = await requestLinkRemotely(page, await preview.getTestEmail('new'));
  await preview.openRoute(appRoute);
  await phone.getByRole('heading', { name: 'Start a new account?' }).waitFor();
  await captureScreen('verify-replace');
});
