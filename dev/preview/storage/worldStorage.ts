import { parseJson } from '@furrow/core';
import { get, set } from 'idb-keyval';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { WORLD_STORAGE_KEY, worldStateSchema, type WorldState } from '../world/worldState';

const REPLAY_FIXES_KEY = 'replayFixes';

/**
 * Saves each change to localStorage, which is synchronous, so a reload never sets the clock back.
 * `replayFixes` can exceed its quota and goes to IndexedDB.
 */
export async function openWorldStore(): Promise<StoreApi<WorldState>> {
  const savedState =
    parseJson(localStorage.getItem(WORLD_STORAGE_KEY), worldStateSchema) ??
    worldStateSchema.parse({});
  const savedFixes = worldStateSchema.shape.replayFixes.parse(await get(REPLAY_FIXES_KEY));
  const isClockRunning = savedState.clockSpeed > 0 && !savedState.replay;
  const store = createStore(() => ({
    ...savedState,
    nowMs: isClockRunning ? Math.max(savedState.nowMs, Date.now()) : savedState.nowMs,
    replayFixes: savedFixes,
  }));

  store.subscribe(({ replayFixes, ...state }, previousState) => {
    localStorage.setItem(WORLD_STORAGE_KEY, JSON.stringify(state));
    if (replayFixes !== previousState.replayFixes) void set(REPLAY_FIXES_KEY, replayFixes);
  });
  return store;
}
