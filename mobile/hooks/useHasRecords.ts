import { useSyncExternalStore } from 'react';

import { useAccount } from './useServices';

/** Whether the user has a record of any entity other than their preferences. */
export function useHasRecords(): boolean {
  const { storage } = useAccount();
  return useSyncExternalStore(storage.onWrite, () =>
    Object.entries(storage.stores).some(
      ([entity, store]) => entity !== 'preferences' && store.getState().getAll().length > 0,
    ),
  );
}
