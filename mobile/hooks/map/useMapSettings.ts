import { useStore } from 'zustand';

import type { MapSettings } from '../../services/map/mapSettings';
import { useAccount } from '../useServices';

export function useMapSettings(): MapSettings {
  return useStore(useAccount().mapSettingsService.store);
}
