import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoredValue } from './storedValue';

/** A `StoredValue` that screens can observe. */
export interface StoredState<T> {
  /** Holds `initialState` until the first load or update. */
  store: StoreApi<T>;
  loadState(): Promise<T>;
  /** Updates run one at a time. Each is written to storage before it reaches `store`. */
  updateState(getChanges: (state: T) => Partial<T>): Promise<void>;
}

export function createStoredState<T extends object>(
  storedValue: StoredValue<T>,
  initialState: NoInfer<T>,
): StoredState<T> {
  const store = createStore(() => initialState);
  const mutex = new Mutex();

  async function readState(): Promise<T> {
    return (await storedValue.readValue()) ?? initialState;
  }

  return {
    store,
    loadState: () =>
      mutex.runExclusive(async () => {
        store.setState(await readState());
        return store.getState();
      }),
    updateState: (getChanges) =>
      mutex.runExclusive(async () => {
        const state = await readState();
        const nextState = { ...state, ...getChanges(state) };
        await storedValue.writeValue(nextState);
        store.setState(nextState);
      }),
  };
}
