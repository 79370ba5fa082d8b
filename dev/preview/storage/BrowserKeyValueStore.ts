import { clear, createStore, delMany, entries, get, setMany } from 'idb-keyval';

import { FakeKeyValueStore } from '../../fakes/FakeKeyValueStore';

/** Reads from memory and writes through to IndexedDB. */
export class BrowserKeyValueStore extends FakeKeyValueStore {
  private readonly database = createStore('furrow-key-values', 'values');

  async loadValues(): Promise<void> {
    for (const [key, value] of await entries<string, string>(this.database)) {
      this.valuesByKey.set(key, value);
    }
  }

  async eraseValues(): Promise<void> {
    await clear(this.database);
    this.valuesByKey.clear();
  }

  /** Resolves after every earlier write, because IndexedDB starts a read only after them. */
  async flushWrites(): Promise<void> {
    await get('', this.database);
  }

  override setItem(key: string, value: string): Promise<void> {
    return this.multiSet([[key, value]]);
  }

  override async multiSet(pairs: readonly (readonly [string, string])[]): Promise<void> {
    for (const [key, value] of pairs) this.beforeWrite(key, value);
    await setMany(
      pairs.map(([key, value]) => [key, value]),
      this.database,
    );
    for (const [key, value] of pairs) this.valuesByKey.set(key, value);
  }

  override removeItem(key: string): Promise<void> {
    return this.multiRemove([key]);
  }

  override async multiRemove(keys: readonly string[]): Promise<void> {
    await delMany([...keys], this.database);
    await super.multiRemove(keys);
  }
}
