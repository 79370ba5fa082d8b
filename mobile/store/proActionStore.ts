import { createStore, type StoreApi } from 'zustand/vanilla';

interface ProActionState {
  /** The action that opened the Paywall. Its control can unmount before the Paywall closes. */
  pendingAction: (() => void) | null;
}

export type ProActionStore = StoreApi<ProActionState>;

export function createProActionStore(): ProActionStore {
  return createStore<ProActionState>(() => ({ pendingAction: null }));
}
