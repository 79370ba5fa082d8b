import { useStore } from 'zustand';

import type { WatchLinkState } from '../../services/watch/linkMonitor';
import { useServices } from '../useServices';

export function useWatchLink(): WatchLinkState {
  return useStore(useServices().watchService.linkStore);
}
