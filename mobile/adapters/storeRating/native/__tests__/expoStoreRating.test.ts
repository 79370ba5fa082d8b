import { isAvailableAsync, requestReview } from 'expo-store-review';

import { expoStoreRating } from '../expoStoreRating';

jest.mock('expo-store-review', () => ({ isAvailableAsync: jest.fn(), requestReview: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, 1],
  [false, 0],
])('with availability %s, makes %i requests', async (isAvailable, expectedCount) => {
  isAvailableAsync.mockResolvedValue(isAvailable);

  await expoStoreRating.requestRating();

  expect(requestReview).toHaveBeenCalledTimes(expectedCount);
});
