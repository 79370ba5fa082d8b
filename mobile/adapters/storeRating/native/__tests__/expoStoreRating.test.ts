import { installFakeModule } from '../../../../test-utils/installFakeModule';
import { expoStoreRating } from '../expoStoreRating';

test.each([
  [true, 1],
  [false, 0],
])('with availability %s, makes %i requests', async (isAvailable, expectedCount) => {
  const { requestReview } = installFakeModule('ExpoStoreReview', {
    isAvailableAsync: async () => isAvailable,
    requestReview: jest.fn(),
  });

  await expoStoreRating.requestRating();

  expect(requestReview).toHaveBeenCalledTimes(expectedCount);
});
