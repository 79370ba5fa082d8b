import { useEffect, useId, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useToast } from '../../hooks/useToast';
import { ToastCard } from './ToastCard';

/** Draws the toast while `modalId` is the topmost modal. Without one, while no modal is open. */
export function ToastHost({ modalId }: { modalId?: string }): ReactElement | null {
  const toast = useStore(useToast(), (state) =>
    state.modalIds.at(-1) === modalId ? state.toast : null,
  );
  return toast && <ToastCard key={toast.id} toast={toast} />;
}

export function ModalToastHost(): ReactElement {
  const { registerModal } = useToast();
  const modalId = useId();
  useEffect(() => registerModal(modalId), [modalId, registerModal]);

  return <ToastHost modalId={modalId} />;
}
