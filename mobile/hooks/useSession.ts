import { useStore } from 'zustand';

import type { SessionState } from '../services/account/session/sessionService';
import { useServices } from './useServices';

export function useSession(): SessionState {
  return useStore(useServices().sessionService.store);
}
