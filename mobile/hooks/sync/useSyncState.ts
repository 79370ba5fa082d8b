import { useStore } from 'zustand';

import type { SyncState } from '../../services/sync/syncState';
import { useAccount } from '../useServices';

export function useSyncState<T>(selector: (state: SyncState) => T): T {
  return useStore(useAccount().syncService.store, selector);
}
