import type { FrameLocator } from '@playwright/test';

import { pressButton, takePhotos } from './support/findSteps';
import { expect, test } from './support/fixtures';
import { startHunt } from './support/liveHunt';

const CONTACT_DURATION_MS = 60;

function doubleTapButton(phone: FrameLocator, name: string | RegExp) {
  return phone.getByRole('button', { name, exact: true }).dblclick({ delay: CONTACT_DURATION_MS });
}

test('stays paused after a double tap on Pause', async ({ preview, phone }) => {
  await preview.startAs('new');
  await startHunt(phone);

  await doubleTapButton(phone, /^Pause/);

  await expect(phone.getByRole('button', { name: /^Resume/ }).first()).toBeVisible();
});

test('drops one flag for a double tap', async ({ preview, phone }) => {
  await preview.startAs('new');
  await startHunt(phone);

  await doubleTapButton(phone, 'Flag');

  await phone.getByRole('button', { name: 'Undo' }).waitFor();
  const account = await preview.getAccount();
  expect(await account.evaluate(({ stores }) => stores.flag.getState().getAll())).toHaveLength(1);
});

test('finishes an export that a double tap started', async ({ preview, phone }) => {
  await preview.startAs('sample', { route: '/export', isAirplaneMode: true });

  await doubleTapButton(phone, 'Create export');

  await expect(phone.getByText('Your export is ready')).toBeVisible({ timeout: 0 });
});

test('stops at the location step after a double tap on Continue', async ({
  page,
  preview,
  phone,
}) => {
  await preview.startAs('firstLaunch');
  await pressButton(phone, 'Get started');

  await doubleTapButton(phone, 'Continue');

  await expect(phone.getByRole('button', { name: 'Allow location' })).toBeVisible();
  await expect(page.getByRole('alertdialog')).toBeHidden();
});

test('removes one photo for a double tap', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/log-find' });
  await takePhotos(phone, 2);
  await pressButton(phone, 'Done');
  await pressButton(phone, 'Photo 1 of 2');

  await doubleTapButton(phone, /^Remove photo 1/);

  await expect(phone.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
});

test('leaves the pin unconfirmed after a double tap that places it', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/log-find', gpsSignal: 'off' });
  await pressButton(phone, /^Place pin:/);

  await doubleTapButton(phone, 'Place pin at map center');

  await pressButton(phone, 'Cancel');
  await pressButton(phone, /^Place pin:/);
  await expect(phone.getByRole('button', { name: 'Place pin at map center' })).toBeVisible();
});
