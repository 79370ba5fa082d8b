import { test } from '../support/fixtures';
import { recordFinishedHunt } from '../support/huntRecords';
import { holdRequests } from '../support/syncSteps';

test('progress of a season', async ({ preview, phone, captureScreen }) => {
  const closeButton = phone.getByRole('button', { name: 'Close', exact: true });
  await preview.startAs('sample', { route: '/progress' });
  await captureScreen('progress');

  await phone.getByRole('button', { name: 'About these figures' }).click();
  await captureScreen('progress-guide');
  await closeButton.click();

  await phone.getByRole('radio', { name: 'Metal' }).evaluate((element) => element.scrollIntoView());
  await captureScreen('progress-categories');

  await phone.getByRole('radio', { name: 'Metal' }).click();
  await phone.getByRole('radio', { name: 'Detector' }).click();
  await captureScreen('progress-metals');

  await phone.getByText('Nothing is ranked').evaluate((element) => element.scrollIntoView());
  await captureScreen('progress-achievements');

  await phone.getByRole('button', { name: 'First Furrow' }).click();
  await captureScreen('progress-achievement-unlocked');
  await closeButton.click();

  await phone.getByRole('button', { name: 'Archivist' }).click();
  await captureScreen('progress-achievement-locked');
});

test('progress of a new account', async ({ page, preview, phone, captureScreen }) => {
  const releaseRequests = await holdRequests(page, '**/sync/pull*');
  await preview.startAs('new', { route: '/progress' });
  await captureScreen('progress-loading');

  releaseRequests();
  await phone.getByText('Your season starts here').waitFor();
  await captureScreen('progress-empty');

  await recordFinishedHunt(preview, [{ walkM: 300 }, { find: { category: 'trash' } }]);
  await phone.getByText('Badge earned').waitFor();
  await captureScreen('progress-first-badge');
});
