import type { OfflineArea } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useStore } from 'zustand';

import { useProAccess } from '../billing/useProAccess';
import { useAccount } from '../useServices';

export function useOfflineAreas(): OfflineArea[] {
  return useStore(useAccount().offlineAreaService.store, (state) => state.areas);
}

/** Stored areas are listed without Pro, so that the user can delete them. */
export function useOpenOfflineAreas(): () => void {
  const router = useRouter();
  const { runProAction } = useProAccess();
  const hasAreas = useOfflineAreas().length > 0;
  const openList = (): void => router.navigate('/offline-areas');

  return hasAreas ? openList : () => runProAction(openList);
}

/** Whole percents, because Android reports progress for every tile pack. */
export function useDownloadPercent(areaId: string): number {
  return useStore(useAccount().offlineAreaService.store, ({ fractionsById }) =>
    Math.floor(100 * (fractionsById[areaId] ?? 0)),
  );
}
