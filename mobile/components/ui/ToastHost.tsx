import { useEffect, useId, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useToast } from '../../hooks/useToast';
import { ToastCard } from './ToastCard';

/** Draws the toast while this is the most recently mounted host. */
export function ToastHost(): ReactElement | null {
  const toastStore = useToast();
  const hostId = useId();
  const toast = useStore(toastStore, (state) =>
    state.hostIds.at(-1) === hostId ? state.toast : null,
  );

  useEffect(() => toastStore.registerHost(hostId), [hostId, toastStore]);

  return toast && <ToastCard key={toast.id} toast={toast} />;
}
