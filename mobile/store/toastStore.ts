import { createStore, type StoreApi } from 'zustand/vanilla';

/** A second row of a toast, which leads to another screen. */
export interface ToastDetail {
  title: string;
  message: string;
  onPress: () => void;
}

export interface ToastOptions {
  message: string;
  /** Defaults to `success`. */
  kind?: 'success' | 'error' | 'info' | 'flag';
  action?: { label: string; onPress: () => void };
  detail?: ToastDetail;
}

export interface Toast extends ToastOptions {
  id: number;
}

interface ToastState {
  toast: Toast | null;
  /** The open modals. A native modal covers the root view, so the last one draws the toast. */
  modalIds: readonly string[];
}

export interface ToastStore extends StoreApi<ToastState> {
  /** Replaces the visible toast. */
  showToast(options: ToastOptions): void;
  /** Does nothing when another toast has replaced `toastId`. */
  dismissToast(toastId: number): void;
  /** Returns a function that unregisters `modalId`. */
  registerModal(modalId: string): () => void;
}

export function createToastStore(): ToastStore {
  const store = createStore<ToastState>(() => ({ toast: null, modalIds: [] }));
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
    registerModal(modalId) {
      store.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
      return () =>
        store.setState(({ modalIds }) => ({ modalIds: modalIds.filter((id) => id !== modalId) }));
    },
  };
}
