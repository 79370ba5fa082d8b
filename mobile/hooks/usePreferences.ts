import { useStore } from 'zustand';

import type { Preferences } from '../services/account/preferencesService';
import { useAccount } from './useServices';

export function usePreferences(): Preferences {
  const { stores, preferencesService } = useAccount();
  return useStore(stores.preferences, preferencesService.getPreferences);
}
