import { useIsFocused } from 'expo-router';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Toast, ToastStore } from '../store/toastStore';
import { useRequiredContext } from './useServices';

export const ToastStoreContext = createContext<ToastStore | null>(null);
/** Undefined outside a modal. */
export const ModalIdContext = createContext<string | undefined>(undefined);

export function useToast(): ToastStore {
  return useRequiredContext(ToastStoreContext, 'ToastStoreContext');
}

/** Returns the toast only to the topmost modal or, while none is open, to the focused screen. */
export function useVisibleToast(): Toast | null {
  const modalId = useContext(ModalIdContext);
  const isActive = useIsFocused() || modalId !== undefined;
  return useStore(useToast(), ({ toast, modalIds }) =>
    isActive && modalIds.at(-1) === modalId ? toast : null,
  );
}
