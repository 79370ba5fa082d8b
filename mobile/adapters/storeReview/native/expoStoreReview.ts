import { isAvailableAsync, requestReview } from 'expo-store-review';

import type { StoreReview } from '../storeReview';

export const expoStoreReview: StoreReview = {
  async requestReview() {
    // The prompt is unavailable in TestFlight and on a phone without the Play Store.
    if (await isAvailableAsync()) await requestReview();
  },
};
