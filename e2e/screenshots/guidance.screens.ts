import { openNewFind } from '../support/findSteps';
import { test } from '../support/fixtures';

test('guidance', async ({ preview, phone, captureScreen }) => {
  test.slow();
  await preview.startAs('new', { route: '/guidance' });
  await captureScreen('guidance');

  await phone.getByText('If you find a hoard').scrollIntoViewIfNeeded();
  await captureScreen('guidance-topics');

  await phone.getByText('Coins', { exact: true }).click();
  await captureScreen('guidance-coin');

  await phone.getByRole('heading', { name: 'By metal' }).scrollIntoViewIfNeeded();
  await captureScreen('guidance-coin-metals');

  await phone.getByRole('link').last().scrollIntoViewIfNeeded();
  await captureScreen('guidance-coin-sources');

  for (const articleId of ['safety', 'storage', 'hoards', 'metals', 'unknown']) {
    await preview.openRoute(`/guidance/${articleId}`);
    await captureScreen(`guidance-${articleId}`);
  }

  await openNewFind(preview);
  await phone.getByText('Read the full guide').scrollIntoViewIfNeeded();
  await captureScreen('find-detail-care');
});
