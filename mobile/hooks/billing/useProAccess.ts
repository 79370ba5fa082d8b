import { hasProAccess } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount, useServices } from '../useServices';

interface ProAccess {
  hasPro: boolean;
  /**
   * Runs `action`. Without Pro it opens the Paywall, and runs `action` if the user has Pro when
   * that closes. Close any sheet first.
   */
  runProAction(action: () => void): void;
  openPaywall(): void;
}

export function useProAccess(): ProAccess {
  const router = useRouter();
  const { proActionStore } = useAccount();
  const hasPro = useStore(useServices().sessionService.store, ({ user }) => hasProAccess(user));

  function openPaywall(): void {
    router.navigate('/paywall');
  }

  function runProAction(action: () => void): void {
    if (hasPro) return action();
    proActionStore.setState({ pendingAction: action });
    openPaywall();
  }

  return { hasPro, openPaywall, runProAction };
}

/** When the calling screen unmounts, runs `pendingAction` if the user has Pro, and clears it. */
export function usePendingProAction(): void {
  const { proActionStore } = useAccount();
  const { sessionService } = useServices();

  useEffect(
    () => () => {
      const { pendingAction } = proActionStore.getState();
      proActionStore.setState({ pendingAction: null });
      if (hasProAccess(sessionService.store.getState().user)) pendingAction?.();
    },
    [proActionStore, sessionService],
  );
}
