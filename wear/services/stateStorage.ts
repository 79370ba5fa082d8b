import { getCurrentHunt, parseJson } from '@furrow/core';
import { Mutex } from 'async-mutex';

import { durableStateSchema, EMPTY_DURABLE_STATE, type DurableState } from '../store/wearStore';
import { runInBackground, type WearContext } from './wearContext';

const STATE_KEY = 'v2/state';
const FORMAT_1_STATE_KEY = 'furrow/v1/state';
/** They change with each acknowledged chunk, and the stored pair gives the same timer. */
const TIMER_KEYS = ['publishedAtMs', 'elapsedMs'];

type StateUpdate = (state: DurableState) => Partial<DurableState>;

export interface StateStorage {
  loadState(): Promise<void>;
  /** Writes, then updates the store. A failed write rejects and changes nothing. */
  updateState(getChanges: StateUpdate): Promise<void>;
  /** Updates the store even if the write fails, so that full storage cannot lock the display. */
  forceUpdate(getChanges: StateUpdate): void;
}

function serializeWithoutTimer(state: DurableState): string {
  return JSON.stringify(state, (key, value: unknown) => (TIMER_KEYS.includes(key) ? null : value));
}

export function createStateStorage({ adapters, store }: WearContext): StateStorage {
  const { clock, keyValueStore, legacyStore } = adapters;
  const mutex = new Mutex();
  let cachedState: DurableState | null = null;
  let writtenContent: string | null = null;

  function publishState(state: DurableState): DurableState {
    cachedState = state;
    store.setState({ ...state, hunt: getCurrentHunt(state.outbox) });
    return state;
  }

  /** A read error rejects, so that no later write replaces an outbox that was never read. */
  async function readState(): Promise<DurableState> {
    if (cachedState) return cachedState;

    const json =
      (await keyValueStore.getItem(STATE_KEY)) ?? (await legacyStore.getItem(FORMAT_1_STATE_KEY));
    const storedState = parseJson(json, durableStateSchema);
    if (json !== null && !storedState) {
      await keyValueStore.setItem(`${STATE_KEY}/unreadable/${clock.getNowMs()}`, json);
    }
    return publishState(storedState ?? EMPTY_DURABLE_STATE);
  }

  /** The first write of a launch completes the migration from format 1, if one is due. */
  async function writeState(state: DurableState): Promise<void> {
    const content = serializeWithoutTimer(state);
    if (content === writtenContent) return;

    await keyValueStore.setItem(STATE_KEY, JSON.stringify(state));
    if (writtenContent === null) {
      runInBackground('removeFormat1State', legacyStore.removeItem(FORMAT_1_STATE_KEY));
    }
    writtenContent = content;
  }

  async function buildNextState(getChanges: StateUpdate): Promise<DurableState> {
    const state = await readState();
    return { ...state, ...getChanges(state) };
  }

  return {
    async loadState() {
      await mutex.runExclusive(readState);
    },

    updateState: (getChanges) =>
      mutex.runExclusive(async () => {
        const state = await buildNextState(getChanges);
        await writeState(state);
        publishState(state);
      }),

    forceUpdate(getChanges) {
      const update = mutex.runExclusive(async () => {
        const state = await buildNextState(getChanges);
        await writeState(state).finally(() => publishState(state));
      });
      runInBackground('forceUpdate', update);
    },
  };
}
