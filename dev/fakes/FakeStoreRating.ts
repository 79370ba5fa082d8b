import type { StoreRating } from '@furrow/mobile/adapters/storeRating/storeRating';

export class FakeStoreRating implements StoreRating {
  requestCount = 0;

  async requestRating(): Promise<void> {
    this.requestCount += 1;
  }
}
