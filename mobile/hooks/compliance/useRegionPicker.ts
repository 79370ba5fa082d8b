import type { ComplianceRegion } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { playHaptic } from '../../utils/haptics';
import { useAsyncAction } from '../useAsyncAction';
import { usePreferences } from '../usePreferences';
import { useAccount } from '../useServices';

interface RegionPicker {
  regions: ComplianceRegion[] | null;
  isLoading: boolean;
  selectedRegionId: string | null;
  selectRegion: (regionId: string) => void;
  refreshRules: () => void;
}

/** With `findId`, `selectRegion` also checks that find again and opens its screen. */
export function useRegionPicker(findId?: string): RegionPicker {
  const router = useRouter();
  const { complianceService, findService, preferencesService } = useAccount();
  const { refreshRules, store } = complianceService;
  const { regions, isLoading } = useStore(store);
  const { region: selectedRegionId } = usePreferences();

  useEffect(() => void refreshRules(), [refreshRules]);

  const [selectRegion] = useAsyncAction('selectRegion', async (region: string) => {
    await preferencesService.updatePreferences({ region });
    playHaptic('selection');
    if (!findId) return;
    await findService.recheckFind(findId);
    router.dismissTo(`/find/${findId}`);
  });

  return { regions, isLoading, selectedRegionId, selectRegion, refreshRules };
}
