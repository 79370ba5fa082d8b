import { parseJson } from '@furrow/core';
import { get, set } from 'idb-keyval';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { HOST_STORAGE_KEY, hostStateSchema, type HostState } from '../host/hostState';

const REPLAY_FIXES_KEY = 'replayFixes';

/**
 * Saves each change to localStorage, which is synchronous, so a reload never sets the clock back.
 * `replayFixes` can exceed its quota and goes to IndexedDB.
 */
export async function openHostStore(): Promise<StoreApi<HostState>> {
  const savedState =
    parseJson(localStorage.getItem(HOST_STORAGE_KEY), hostStateSchema) ?? hostStateSchema.parse({});
  const savedFixes = hostStateSchema.shape.replayFixes.parse(await get(REPLAY_FIXES_KEY));
  const isClockRunning = savedState.clockSpeed > 0 && !savedState.replay;
  const store = createStore(() => ({
    ...savedState,
    nowMs: isClockRunning ? Math.max(savedState.nowMs, Date.now()) : savedState.nowMs,
    replayFixes: savedFixes,
  }));

  store.subscribe(({ replayFixes, ...state }, previousState) => {
    localStorage.setItem(HOST_STORAGE_KEY, JSON.stringify(state));
    if (replayFixes !== previousState.replayFixes) void set(REPLAY_FIXES_KEY, replayFixes);
  });
  return store;
}
