import type { ComplianceRegion } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { playHaptic } from '../../utils/haptics';
import { useAsyncAction } from '../useAsyncAction';
import { usePreferences } from '../usePreferences';
import { useRecord } from '../useRecords';
import { useAccount } from '../useServices';

interface RegionPicker {
  regions: ComplianceRegion[] | null;
  isLoading: boolean;
  selectedRegionId: string | null;
  selectRegion: (regionId: string) => void;
  refreshRules: () => void;
}

/** With `findId`, the picker sets that find's region, and the user's only if they have none. */
export function useRegionPicker(findId?: string): RegionPicker {
  const router = useRouter();
  const { complianceService, findService } = useAccount();
  const { refreshRules, store } = complianceService;
  const { regions, isLoading } = useStore(store);
  const { region: currentRegionId } = usePreferences();
  const find = useRecord('find', findId ?? null);
  const selectedRegionId = find?.region ?? currentRegionId;

  useEffect(() => void refreshRules(), [refreshRules]);

  const [selectRegion] = useAsyncAction('selectRegion', async (region: string) => {
    if (!findId || currentRegionId === null) await complianceService.setCurrentRegion(region);
    if (find) await findService.updateFind(find.id, { region });
    playHaptic('selection');
    if (findId) router.dismissTo(`/find/${findId}`);
  });

  return { regions, isLoading, selectedRegionId, selectRegion, refreshRules };
}
