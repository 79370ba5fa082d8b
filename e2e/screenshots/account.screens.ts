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
