import { expect, test } from './support/fixtures';
import { recordFinishedHunt } from './support/huntRecords';
import { endHunt, pressFlag, startHunt } from './support/liveHunt';

test('acceptance 10: the third finished hunt shows the rating prompt, and the fourth does not', async ({
  page,
  preview,
  phone,
}) => {
  const ratingPrompt = page.getByRole('alertdialog', { name: 'Enjoying Furrow?' });
  await preview.startAs('new', { route: '/progress' });
  await recordFinishedHunt(preview, [{ walkM: 30 }]);
  // The prompt waits until no toast is open, and the stopped clock closes none.
  await phone.getByText('Badge earned: First Furrow').click();
  await recordFinishedHunt(preview, [{ walkM: 30 }]);

  await preview.openRoute('/');
  await startHunt(phone);
  await preview.walkMeters(30);
  await endHunt(phone);
  await expect(ratingPrompt).toBeVisible();
  await preview.answerPrompt('Not now');

  await phone.getByRole('button', { name: 'Close summary' }).click();
  await startHunt(phone);
  await pressFlag(phone);
  await endHunt(phone);
  await expect(phone.getByRole('button', { name: 'View hunt' })).toBeVisible();

  // The prompt is delayed, so its absence alone would not show that none is due.
  const account = await preview.getAccount();
  const reviewState = await account.evaluate(({ storeRatingService }) =>
    storeRatingService.store.getState(),
  );
  expect(reviewState.status).toBe('requested');
  await expect(ratingPrompt).toBeHidden();
});

test.describe('the badge for a first hunt', () => {
  test.beforeEach(async ({ preview, phone }) => {
    await preview.startAs('new', { route: '/progress' });
    await phone.getByText('Your season starts here').waitFor();
    await recordFinishedHunt(preview, [{ walkM: 30 }]);
  });

  test('is announced', async ({ phone }) => {
    await expect(phone.getByText('Badge earned: First Furrow')).toBeVisible();
  });

  test('is dated in its sheet', async ({ phone }) => {
    await phone.getByRole('button', { name: 'First Furrow, earned' }).click();

    await expect(phone.getByText(/^Earned \d/)).toBeVisible();
  });
});
