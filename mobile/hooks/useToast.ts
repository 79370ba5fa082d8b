import { createContext, useContext } from 'react';

import type { ToastStore } from '../store/toastStore';

export const ToastStoreContext = createContext<ToastStore | null>(null);

export function useToast(): ToastStore {
  const toastStore = useContext(ToastStoreContext);
  if (!toastStore) throw new Error('Cannot read ToastStoreContext: no ToastProvider is mounted');
  return toastStore;
}
