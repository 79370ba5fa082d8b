import { Platform } from 'react-native';
import { useStore } from 'zustand';

import type { WatchLinkState } from '../../services/watch/linkMonitor';
import { useServices } from '../useServices';

interface DisplayedLinkState extends Omit<WatchLinkState, 'status'> {
  /** iOS reports a closed watch app as `outOfRange`, so there it is displayed as `unreachable`. */
  status: WatchLinkState['status'] | 'unreachable';
}

export function useWatchLink(): DisplayedLinkState {
  const link = useStore(useServices().watchService.linkStore);
  const isAmbiguous = Platform.OS === 'ios' && link.status === 'outOfRange';
  return isAmbiguous ? { ...link, status: 'unreachable' } : link;
}
