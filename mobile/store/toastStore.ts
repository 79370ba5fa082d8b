import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CancelTimeout, Clock } from '../adapters/clock/clock';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
const DETAIL_DURATION_MS = 12_000;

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
  /** A last row, which offers an optional next step. */
  suggestion?: { label: string; onPress: () => void };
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

function getDurationMs({ kind = 'success', action, detail }: ToastOptions): number {
  if (detail) return DETAIL_DURATION_MS;
  return kind === 'success' && !action ? SHORT_DURATION_MS : LONG_DURATION_MS;
}

export function createToastStore(uiClock: Pick<Clock, 'startTimeout'>): ToastStore {
  const store = createStore<ToastState>(() => ({ toast: null, modalIds: [] }));
  let lastToastId = 0;
  let cancelTimeout: CancelTimeout | undefined;

  function dismissToast(toastId: number): void {
    if (store.getState().toast?.id !== toastId) return;
    cancelTimeout?.();
    store.setState({ toast: null });
  }

  return {
    ...store,
    dismissToast,
    showToast(options) {
      lastToastId += 1;
      const id = lastToastId;
      cancelTimeout?.();
      cancelTimeout = uiClock.startTimeout(() => dismissToast(id), getDurationMs(options));
      store.setState({ toast: { ...options, id } });
    },
    registerModal(modalId) {
      store.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
      return () =>
        store.setState(({ modalIds }) => ({ modalIds: modalIds.filter((id) => id !== modalId) }));
    },
  };
}
