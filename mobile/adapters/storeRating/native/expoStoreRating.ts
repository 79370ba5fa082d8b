import { isAvailableAsync, requestReview } from 'expo-store-review';

import type { StoreRating } from '../storeRating';

export const expoStoreRating: StoreRating = {
  async requestRating() {
    // The prompt is unavailable in TestFlight and on a phone without the Play Store.
    if (await isAvailableAsync()) await requestReview();
  },
};
