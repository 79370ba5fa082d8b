import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastOptions {
  message: string;
  /** Defaults to `success`. */
  kind?: 'success' | 'error' | 'info' | 'flag';
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  id: number;
}

interface ToastState {
  toast: Toast | null;
  /** A native modal covers the root view, so each has its own host. The last one draws. */
  hostIds: readonly string[];
}

export interface ToastStore extends StoreApi<ToastState> {
  /** Replaces the visible toast. */
  showToast(options: ToastOptions): void;
  /** Does nothing when another toast has replaced `toastId`. */
  dismissToast(toastId: number): void;
  /** Returns a function that unregisters `hostId`. */
  registerHost(hostId: string): () => void;
}

export function createToastStore(): ToastStore {
  const store = createStore<ToastState>(() => ({ toast: null, hostIds: [] }));
  let lastToastId = 0;

  return {
    ...store,
    showToast(options) {
      lastToastId += 1;
      store.setState({ toast: { ...options, id: lastToastId } });
    },
    dismissToast(toastId) {
      if (store.getState().toast?.id === toastId) store.setState({ toast: null });
    },
    registerHost(hostId) {
      store.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
      return () =>
        store.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
    },
  };
}
