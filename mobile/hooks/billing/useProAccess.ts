import { hasProAccess } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useStore } from 'zustand';

import { useServices } from '../useServices';

interface ProAccess {
  hasPro: boolean;
  /** Runs `action`, or opens the Paywall for a user without Pro. Close any sheet first. */
  runProAction(action: () => void): void;
  openPaywall(): void;
}

export function useProAccess(): ProAccess {
  const router = useRouter();
  const hasPro = useStore(useServices().sessionService.store, ({ user }) => hasProAccess(user));

  function openPaywall(): void {
    router.navigate('/paywall');
  }

  return { hasPro, openPaywall, runProAction: (action) => (hasPro ? action() : openPaywall()) };
}
