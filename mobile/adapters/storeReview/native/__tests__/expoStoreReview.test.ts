import { isAvailableAsync, requestReview } from 'expo-store-review';

import { expoStoreReview } from '../expoStoreReview';

jest.mock('expo-store-review', () => ({ isAvailableAsync: jest.fn(), requestReview: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, 1],
  [false, 0],
])('with availability %s, makes %i requests', async (isAvailable, expectedCount) => {
  isAvailableAsync.mockResolvedValue(isAvailable);

  await expoStoreReview.requestReview();

  expect(requestReview).toHaveBeenCalledTimes(expectedCount);
});
