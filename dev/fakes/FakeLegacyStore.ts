import type { LegacyStore } from '@furrow/mobile/adapters/keyValueStore/legacyStore';

export class FakeLegacyStore implements LegacyStore {
  readonly valuesByKey = new Map<string, string>();

  async readEntries(): Promise<[string, string][]> {
    return [...this.valuesByKey];
  }

  async eraseStore(): Promise<void> {
    this.valuesByKey.clear();
  }
}
