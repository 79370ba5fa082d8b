import type { OfflineArea } from '@furrow/core';
import { useStore } from 'zustand';

import { useAccount } from '../useServices';

export function useOfflineAreas(): OfflineArea[] {
  return useStore(useAccount().offlineAreaService.store, (state) => state.areas);
}

/** Whole percents, because Android reports progress for every tile pack. */
export function useDownloadPercent(areaId: string): number {
  return useStore(useAccount().offlineAreaService.store, ({ fractionsById }) =>
    Math.floor(100 * (fractionsById[areaId] ?? 0)),
  );
}
