import type { StoreReview } from '@furrow/mobile/adapters/storeReview/storeReview';

export class FakeStoreReview implements StoreReview {
  requestCount = 0;

  async requestReview(): Promise<void> {
    this.requestCount += 1;
  }
}
