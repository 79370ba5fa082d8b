import { getFinds } from './support/findSteps';
import { expect, test } from './support/fixtures';
import { endHunt, startHunt } from './support/liveHunt';
import {
  dragDown,
  getSyncButton,
  holdRequests,
  logCoinWithPhoto,
  replacePhone,
} from './support/syncSteps';

test('acceptance 3: a find logged in airplane mode appears at once and syncs with its photo', async ({
  page,
  preview,
  phone,
}) => {
  await preview.startAs('new');
  await startHunt(phone);
  await preview.walkMeters(10);
  await getSyncButton(phone, 'Synced').waitFor();
  await preview.setIsAirplaneMode(true);

  await logCoinWithPhoto(phone);
  await phone.getByRole('tab', { name: 'History' }).click();
  await phone.getByRole('tab', { name: 'Finds' }).click();
  await expect(phone.getByRole('button', { name: /Coin 1/ })).toBeVisible();
  await expect(getSyncButton(phone, 'Offline')).toBeVisible();

  const push = page.waitForResponse('**/sync/push');
  const upload = page.waitForResponse('**/media/photo-*.jpg');
  await preview.setIsAirplaneMode(false);

  const findIds = (await getFinds(preview)).map(({ id }) => id);
  expect(await (await push).json()).toMatchObject({ acceptedIds: findIds });
  expect((await upload).status()).toBe(200);
  await expect(getSyncButton(phone, 'Synced')).toBeVisible();
});

test('a new phone shows a photo when it arrives', async ({ page, preview, phone }) => {
  await preview.startAs('new');
  await preview.walkMeters(5);
  await logCoinWithPhoto(phone);
  await getSyncButton(phone, 'Synced').waitFor();
  const releaseDownloads = await holdRequests(page, '**/media/*');
  await replacePhone(preview, phone);
  await phone.getByRole('tab', { name: 'Finds' }).click();
  await phone.getByRole('button', { name: /Coin 1/ }).click();
  await phone.getByText('Downloading photo…').waitFor();

  releaseDownloads();

  await expect(phone.getByLabel('Photo 1 of 1').locator('img')).toBeVisible();
  await expect(phone.getByText('Downloading photo…')).toBeHidden();
});

test('a new phone shows a trail when it arrives', async ({ page, preview, phone }) => {
  await preview.startAs('new');
  await startHunt(phone);
  await preview.walkMeters(50);
  const upload = page.waitForResponse('**/media/track-*.csv');
  await endHunt(phone);
  await upload;
  const releaseDownloads = await holdRequests(page, '**/media/*');
  await replacePhone(preview, phone);
  await phone.getByRole('button', { name: /Long Meadow/ }).click();
  await phone.getByText('Full trail not on this phone yet').waitFor();

  releaseDownloads();

  await expect(phone.getByRole('button', { name: 'Play replay' })).toBeVisible();
});

test('pulling the map card down syncs', async ({ page, preview, phone }) => {
  await preview.startAs('new');
  await getSyncButton(phone, 'Synced').waitFor();
  const pull = page.waitForResponse('**/sync/pull*');

  await dragDown(page, phone.getByRole('heading', { name: 'Where to today?' }));
  await page.mouse.up();

  expect((await pull).status()).toBe(200);
});
