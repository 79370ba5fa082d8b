import { expect, test } from './support/fixtures';

test.beforeEach(async ({ preview, phone }) => {
  await preview.startAs('firstLaunch');
  await phone.getByRole('button', { name: 'Get started' }).click();
  await phone.getByRole('button', { name: 'Continue' }).click();
});

test('offers background location once location is allowed', async ({ preview, phone }) => {
  await phone.getByRole('button', { name: 'Allow location' }).click();
  await preview.answerPrompt('Allow while using app');

  await expect(phone.getByText('Record from your pocket')).toBeVisible();
});

test('moves on to the camera when location is denied', async ({ preview, phone }) => {
  await phone.getByRole('button', { name: 'Allow location' }).click();
  await preview.answerPrompt('Don’t allow');

  await expect(phone.getByRole('button', { name: 'Allow camera' })).toBeVisible();
});

test('reaches sign-in when every permission is skipped', async ({ phone }) => {
  await phone.getByRole('button', { name: 'Not now' }).click();
  await phone.getByRole('button', { name: 'Allow camera' }).waitFor();
  await phone.getByRole('button', { name: 'Not now' }).click();

  await expect(phone.getByRole('heading', { name: 'Sign in to Furrow' })).toBeVisible();
});
