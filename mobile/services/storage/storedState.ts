import { parseJson, type KeyValueStore } from '@furrow/core';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  ACCOUNT_STATES,
  DEVICE_STATES,
  getAccountPrefix,
  type StateDefinition,
} from './storageKeys';

type StatesOf<Definitions extends Record<string, { defaultState: unknown }>> = {
  [Key in keyof Definitions]: Definitions[Key]['defaultState'];
};
type DefinitionsOf<States> = { [Key in keyof States]: StateDefinition<States[Key]> };

export type DeviceStates = StatesOf<typeof DEVICE_STATES>;
export type AccountStates = StatesOf<typeof ACCOUNT_STATES>;

/**
 * One JSON value that does not sync. Changes run one at a time, and each is written before it
 * reaches `store`. A storage error rejects and leaves `store` unchanged.
 */
export interface StoredState<T> {
  /** Holds the key's `defaultState` until the first call of a method. */
  store: StoreApi<T>;
  /** Reads storage once, so a key must have only one `StoredState` at a time. */
  loadState(): Promise<T>;
  /** A null `state` removes the key. */
  writeState(state: T): Promise<void>;
  /** Resolves to the next state. Writes nothing when `getNextState` returns its argument. */
  updateState(getNextState: (state: T) => T): Promise<T>;
}

function createStoredState<T>(
  keyValueStore: KeyValueStore,
  key: string,
  { schema, defaultState }: StateDefinition<T>,
): StoredState<T> {
  const store = createStore(() => defaultState);
  const mutex = new Mutex();
  let isLoaded = false;

  function publishState(state: T): void {
    isLoaded = true;
    store.setState(state, true);
  }

  async function loadState(): Promise<T> {
    if (!isLoaded)
      publishState(parseJson(await keyValueStore.getItem(key), schema) ?? defaultState);
    return store.getState();
  }

  async function writeState(state: T): Promise<void> {
    if (state === null) await keyValueStore.removeItem(key);
    else await keyValueStore.setItem(key, JSON.stringify(state));
    publishState(state);
  }

  return {
    store,
    loadState: () => mutex.runExclusive(loadState),
    writeState: (state) => mutex.runExclusive(() => writeState(state)),
    updateState: (getNextState) =>
      mutex.runExclusive(async () => {
        const state = await loadState();
        const nextState = getNextState(state);
        if (nextState !== state) await writeState(nextState);
        return nextState;
      }),
  };
}

export function createDeviceState<Key extends keyof DeviceStates>(
  keyValueStore: KeyValueStore,
  key: Key,
): StoredState<DeviceStates[Key]> {
  const definitions: DefinitionsOf<DeviceStates> = DEVICE_STATES;
  return createStoredState(keyValueStore, key, definitions[key]);
}

/** Resolves once `store` holds the stored value. */
export async function openAccountState<Key extends keyof AccountStates>(
  { adapters, userId }: { adapters: { keyValueStore: KeyValueStore }; userId: string },
  key: Key,
): Promise<StoredState<AccountStates[Key]>> {
  const definitions: DefinitionsOf<AccountStates> = ACCOUNT_STATES;
  const accountKey = getAccountPrefix(userId) + key;
  const storedState = createStoredState(adapters.keyValueStore, accountKey, definitions[key]);
  await storedState.loadState();
  return storedState;
}
