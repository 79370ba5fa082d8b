import { useSyncExternalStore } from 'react';

import { useAccount } from './useServices';

/** Whether the user has a record of any entity other than their preferences. */
export function useHasRecords(): boolean {
  const { storageStatus, stores } = useAccount();
  return useSyncExternalStore(storageStatus.onWrite, () =>
    Object.entries(stores).some(
      ([entity, store]) => entity !== 'preferences' && store.getState().getAll().length > 0,
    ),
  );
}
