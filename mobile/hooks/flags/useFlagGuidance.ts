import type { PlacedFlag } from '@furrow/core';
import { useEffect } from 'react';
import { Vibration } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '../useServices';

/** iOS ignores it, and vibrates for about 400 ms. */
const ARRIVAL_VIBRATION_MS = 600;

export function useFlagGuidance(): { flag: PlacedFlag | null; hasArrived: boolean } {
  const { guidanceStore } = useAccount().flagService;
  return {
    flag: useStore(guidanceStore, ({ flag }) => flag),
    hasArrived: useStore(guidanceStore, ({ hasArrived }) => hasArrived),
  };
}

/** Uses `Vibration`, because a haptic is too faint for gloves and plays only in the foreground. */
export function useArrivalVibration(): void {
  const { guidanceStore } = useAccount().flagService;
  useEffect(
    () =>
      guidanceStore.subscribe((state, previousState) => {
        if (state.hasArrived && !previousState.hasArrived) Vibration.vibrate(ARRIVAL_VIBRATION_MS);
      }),
    [guidanceStore],
  );
}
