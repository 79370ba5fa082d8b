import { hasPosition, isAtFlag, isOpenFlag, type PlacedFlag } from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '../accountContext';

interface GuidanceState {
  /** The flag that the user is going to. */
  flag: PlacedFlag | null;
  hasArrived: boolean;
}

const NO_GUIDANCE: GuidanceState = { flag: null, hasArrived: false };

/** Guidance ends by itself when its flag is dug or deleted, on any device. */
export interface FlagGuidance {
  guidanceStore: StoreApi<GuidanceState>;
  startGuidance(flagId: string): void;
  stopGuidance(): void;
}

export function createFlagGuidance({
  closeSignal,
  locationService,
  stores,
}: AccountContext): FlagGuidance {
  const guidanceStore = createStore(() => NO_GUIDANCE);

  function computeState(flagId: string, hadArrived: boolean): GuidanceState {
    const flag = stores.flag.getState().getById(flagId);
    if (!flag || !isOpenFlag(flag) || !hasPosition(flag)) return NO_GUIDANCE;
    const fix = locationService.getCurrentFix();
    return { flag, hasArrived: fix ? isAtFlag(flag, fix, hadArrived) : hadArrived };
  }

  function updateState(): void {
    const { flag, hasArrived } = guidanceStore.getState();
    if (flag) guidanceStore.setState(computeState(flag.id, hasArrived));
  }

  stores.flag.subscribe(updateState);
  closeSignal.addEventListener('abort', locationService.store.subscribe(updateState));

  return {
    guidanceStore,
    startGuidance: (flagId) => guidanceStore.setState(computeState(flagId, false)),
    stopGuidance: () => guidanceStore.setState(NO_GUIDANCE),
  };
}
