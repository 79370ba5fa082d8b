import { parseJson } from '@furrow/core';
import { Mutex } from 'async-mutex';

import { durableStateSchema, EMPTY_DURABLE_STATE, type DurableState } from '../store/durableState';
import type { WearContext } from './wearContext';

const STATE_KEY = 'furrow/v1/state';

export interface StateStorage {
  loadState(): Promise<void>;
  /** Writes, then updates the store. A failed write rejects and changes nothing. */
  updateState(getNextState: (state: DurableState) => DurableState): Promise<void>;
}

export function createStateStorage({ adapters, store }: WearContext): StateStorage {
  const { clock, keyValueStore } = adapters;
  const mutex = new Mutex();
  let cachedState: DurableState | null = null;

  function publishState(state: DurableState): DurableState {
    cachedState = state;
    store.setState(state);
    return state;
  }

  /** A read error rejects, so that no later write replaces an outbox that was never read. */
  async function readState(): Promise<DurableState> {
    if (cachedState) return cachedState;

    const json = await keyValueStore.getItem(STATE_KEY);
    const storedState = parseJson(json, durableStateSchema);
    if (json !== null && !storedState) {
      await keyValueStore.setItem(`${STATE_KEY}/unreadable/${clock.getNowMs()}`, json);
    }
    return publishState(storedState ?? EMPTY_DURABLE_STATE);
  }

  return {
    async loadState() {
      await mutex.runExclusive(readState);
    },

    updateState: (getNextState) =>
      mutex.runExclusive(async () => {
        const nextState = getNextState(await readState());
        await keyValueStore.setItem(STATE_KEY, JSON.stringify(nextState));
        publishState(nextState);
      }),
  };
}
