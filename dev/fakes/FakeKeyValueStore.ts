import { splitIntoKeyBatches, type KeyValueStore } from '@furrow/core';

export class FakeKeyValueStore implements KeyValueStore {
  readonly valuesByKey = new Map<string, string>();
  /** Runs before each key is written (`value`) or removed (null). Throwing fails its batch. */
  beforeWrite: (key: string, value: string | null) => void = () => undefined;

  async getItem(key: string): Promise<string | null> {
    return this.valuesByKey.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.beforeWrite(key, value);
    this.valuesByKey.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.beforeWrite(key, null);
    this.valuesByKey.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.valuesByKey.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.valuesByKey.get(key) ?? null]);
  }

  async multiSet(entries: readonly (readonly [string, string])[]): Promise<void> {
    for (const batch of splitIntoKeyBatches(entries)) {
      for (const [key, value] of batch) this.beforeWrite(key, value);
      for (const [key, value] of batch) this.valuesByKey.set(key, value);
    }
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const batch of splitIntoKeyBatches(keys)) {
      for (const key of batch) this.beforeWrite(key, null);
      for (const key of batch) this.valuesByKey.delete(key);
    }
  }
}
