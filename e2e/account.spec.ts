import { expect, test } from './support/fixtures';
import { getHunts } from './support/huntRecords';
import {
  confirmAccountAction,
  continueWithProvider,
  expireSession,
  requestLink,
} from './support/signIn';

test('keeps recording a hunt while the session is expired', async ({ page, preview, phone }) => {
  await preview.startAs('new');
  const account = await preview.getAccount();
  await account.evaluate(({ recordingService }) => recordingService.startHunt());
  await expireSession(page);
  await phone.getByText('Your hunt is still recording').waitFor();

  await preview.walkMeters(50);
  await continueWithProvider(page, 'Google', 'new');
  await phone.getByRole('tab', { name: 'Map' }).waitFor();

  const hunt = await account.evaluate(({ recordingService }) => recordingService.endHunt());
  expect(hunt.distanceM).toBeGreaterThan(40);
});

test('shows the next user nothing after a sign-out', async ({ page, preview, phone }) => {
  await preview.startAs('sample', { route: '/more' });
  await confirmAccountAction(page, 'Sign out');

  await continueWithProvider(page, 'Google', 'new');
  await phone.getByRole('tab', { name: 'History' }).click();

  await expect(phone.getByText('No hunts yet').first()).toBeVisible();
});

test('offers to restore a deleted account at sign-in', async ({ page, preview, phone }) => {
  await preview.startAs('sample', { route: '/more' });
  await confirmAccountAction(page, 'Delete account');

  await continueWithProvider(page, 'Apple', 'sample');
  await phone.getByRole('heading', { name: 'This account was deleted' }).waitFor();
  await phone.getByRole('button', { name: 'Restore account' }).click();
  await phone.getByRole('tab', { name: 'Map' }).waitFor();

  await expect.poll(() => getHunts(preview)).toHaveLength(20);
});

test('restores an account by a restore link after a relaunch', async ({ page, preview, phone }) => {
  await preview.startAs('new', { route: '/more' });
  await confirmAccountAction(page, 'Delete account');
  await phone.getByRole('button', { name: 'Restore account' }).click();
  await phone.getByRole('heading', { name: 'Get your hunts back' }).waitFor();
  const { appRoute } = await requestLink(page, await preview.getTestEmail('new'));

  await preview.relaunchApp(appRoute);

  await expect(phone.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('brings the hunts to a second phone', async ({ page, preview, phone }) => {
  await preview.startAs('sample', { route: '/more' });
  await preview.erasePhone();
  await preview.relaunchApp('/sign-in');
  const { appRoute } = await requestLink(page, await preview.getTestEmail('sample'));

  await preview.openRoute(appRoute);
  await phone.getByRole('tab', { name: 'Map' }).waitFor();

  await expect.poll(() => getHunts(preview)).toHaveLength(20);
});
