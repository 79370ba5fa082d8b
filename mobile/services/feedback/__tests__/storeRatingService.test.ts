import { expect, test } from 'vitest';

import { finishHunts } from '../../../test-utils/finishHunts';
import { restartPhone, setUpSyncServer } from '../../../test-utils/syncedApps';

const { signInPhone } = await setUpSyncServer();

async function signInWithHunts(huntCount) {
  const phone = await signInPhone();
  await finishHunts(phone, huntCount);
  return phone;
}

function getReviewStatus({ account }) {
  return account.storeRatingService.store.getState().status;
}

test.each([
  [2, 0],
  [3, 1],
])('after %i finished hunts, makes %i rating requests', async (huntCount, expectedCount) => {
  const phone = await signInWithHunts(huntCount);

  await phone.account.storeRatingService.requestDueReview();
  await phone.account.storeRatingService.requestDueReview();

  expect(phone.adapters.storeRating.requestCount).toBe(expectedCount);
});

test('stays due across a restart', async () => {
  const phone = await restartPhone(await signInWithHunts(3));

  expect(getReviewStatus(phone)).toBe('due');
});

test('is not due again when the count returns to three', async () => {
  const phone = await signInWithHunts(3);
  await phone.account.storeRatingService.requestDueReview();
  await phone.account.huntService.deleteHunt(phone.account.stores.hunt.getState().getAll()[0].id);

  await finishHunts(phone);

  expect(getReviewStatus(phone)).toBe('requested');
});

test.each([3, 8])('is not due on restoring %i hunts, or after one more', async (huntCount) => {
  const newPhone = await signInPhone((await signInWithHunts(huntCount)).email);

  await finishHunts(newPhone);

  expect(getReviewStatus(newPhone)).toBe('waiting');
});

test('counts the hunts of another phone toward the third', async () => {
  const newPhone = await signInPhone((await signInWithHunts(2)).email);

  await finishHunts(newPhone);

  expect(getReviewStatus(newPhone)).toBe('due');
});
