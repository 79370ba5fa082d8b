import { useStore } from 'zustand';

import { useServices, type ScreenSession } from './useServices';

export function useSession(): ScreenSession {
  return useStore(useServices().sessionService.store);
}
