import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { UnassignedItem } from '../../services/watch/watchReviewService';
import { useRecords } from '../useRecords';
import { useAccount } from '../useServices';

/** Oldest first. An item whose hunt has since been deleted has no `huntId`. */
export function useUnassignedItems(): UnassignedItem[] {
  const items = useStore(useAccount().watchReviewService.store, (records) => records.getAll());
  const hunts = useRecords('hunt');

  return useMemo(
    () =>
      items
        .map((item) =>
          hunts.some(({ id }) => id === item.huntId) ? item : { ...item, huntId: null },
        )
        .sort((first, second) => first.atMs - second.atMs),
    [hunts, items],
  );
}
