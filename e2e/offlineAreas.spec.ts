import { expect, test } from './support/fixtures';
import { createOfflineAreas, zoomOutTo } from './support/mapTools';

test.beforeEach(async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/more' });
  await preview.setProState('active');
  await phone.getByRole('button', { name: /Offline areas/ }).click();
});

test('downloads the framed area under its name', async ({ preview, phone }) => {
  await phone.getByRole('button', { name: 'New area' }).click();
  await phone.getByRole('button', { name: 'Next' }).click();
  await phone.getByRole('textbox', { name: 'Name' }).fill('Manor Farm');

  await phone.getByRole('button', { name: 'Download' }).click();
  await phone.getByRole('progressbar', { name: 'Download of Manor Farm' }).waitFor();
  await preview.advanceClock(10_000);

  await expect(phone.getByText('Ready', { exact: true })).toBeVisible();
});

test('finishes a download by itself after airplane mode', async ({ preview, phone }) => {
  await createOfflineAreas(preview, ['Manor Farm']);
  await preview.setIsAirplaneMode(true);
  await preview.advanceClock(1000);
  await phone.getByRole('button', { name: 'Try again: Manor Farm' }).waitFor();

  await preview.setIsAirplaneMode(false);
  await phone.getByRole('progressbar', { name: 'Download of Manor Farm' }).waitFor();
  await preview.advanceClock(10_000);

  await expect(phone.getByText('Ready', { exact: true })).toBeVisible();
});

test('resumes a download after a relaunch', async ({ preview, phone }) => {
  await createOfflineAreas(preview, ['Manor Farm']);
  await preview.advanceClock(6000);

  await preview.relaunchApp('/offline-areas');
  await phone.getByText('60%').waitFor();
  await preview.advanceClock(4000);

  await expect(phone.getByText('Ready', { exact: true })).toBeVisible();
});

test('refuses an estimate over the remaining space and says why', async ({ phone }) => {
  await phone.getByRole('button', { name: 'New area' }).click();

  await zoomOutTo(phone, 8);

  await expect(phone.getByRole('alert')).toContainText('more than the 500 MB you have left');
  await expect(phone.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('deletes an area after confirmation', async ({ preview, phone }) => {
  await createOfflineAreas(preview, ['Manor Farm']);

  await phone.getByRole('button', { name: 'Delete Manor Farm' }).click();
  await phone.getByRole('button', { name: 'Delete area' }).click();

  await expect(phone.getByRole('heading', { name: 'No offline areas yet' })).toBeVisible();
});

test('refuses a sixth area and says why', async ({ preview, phone }) => {
  await createOfflineAreas(preview, ['North', 'East', 'South', 'West', 'Center']);

  await expect(phone.getByText('You can keep 5 areas. Delete one to add another.')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'New area' })).toBeDisabled();
});
