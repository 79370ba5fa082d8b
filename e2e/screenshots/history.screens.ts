import { test } from '../support/fixtures';
import { insertRemoteHunt, recordFinishedHunt, startRecordedHunt } from '../support/huntRecords';

const LONG_SITE_NAME = 'The long paddock behind St Mary’s church at Upper Heyford';

test('history', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample', { route: '/history' });
  await captureScreen('history-hunts');

  await phone.getByRole('tab', { name: 'Finds' }).click();
  await captureScreen('history-finds');

  await phone.getByRole('button', { name: 'Show as photo grid' }).click();
  await captureScreen('history-finds-grid');

  await phone.getByRole('button', { name: 'Show as list' }).click();
  await phone.getByRole('radio', { name: 'To report' }).click();
  await captureScreen('history-finds-to-report');

  await phone.getByRole('radio', { name: 'Coin' }).click();
  await phone.getByRole('button', { name: 'Search' }).click();
  await phone.getByRole('searchbox').fill('penny');
  await captureScreen('history-finds-search');

  await phone.getByRole('searchbox').fill('gold torc');
  await captureScreen('history-finds-no-results');

  await phone.getByRole('tab', { name: 'Hunts' }).click();
  await captureScreen('history-hunts-no-results');

  await phone.getByRole('tab', { name: 'Sites' }).click();
  await captureScreen('history-sites-no-results');
});

test('history of a new user', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/history' });
  await captureScreen('history-hunts-empty');

  await phone.getByRole('tab', { name: 'Finds' }).click();
  await captureScreen('history-finds-empty');

  await phone.getByRole('tab', { name: 'Hunts' }).click();
  await recordFinishedHunt(preview, []);
  const huntId = await startRecordedHunt(preview, [{ walkM: 40 }, { find: {} }]);
  await insertRemoteHunt(preview, huntId, { siteName: LONG_SITE_NAME });
  await captureScreen('history-hunts-in-progress');

  await phone.getByRole('button', { name: 'On another phone' }).click();
  await captureScreen('hunt-detail-other-phone');

  await preview.openRoute(`/hunt/${huntId}`);
  await captureScreen('hunt-detail-in-progress');

  await preview.openRoute('/hunt/deleted');
  await captureScreen('hunt-not-found');
});
