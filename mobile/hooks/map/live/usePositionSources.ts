import type { AccurateFix } from '@furrow/core';
import { useMemo } from 'react';

import type { MapSource } from '../../../adapters/map/mapSource';
import { buildPositionSource } from '../../../utils/map/pointSources';
import { useLiveValue } from '../../hunts/live/useLiveState';
import { useAccount } from '../../useServices';

export function useIsFixStale(): boolean {
  const { locationService } = useAccount();
  return useLiveValue(() => (locationService.getCurrentFix() ? 'current' : 'stale')) === 'stale';
}

/** The user's position, which turns gray once `latestFix` is stale. */
export function usePositionSources(latestFix: AccurateFix | null): MapSource[] {
  const isStale = useIsFixStale();
  return useMemo(
    () => (latestFix ? [buildPositionSource(latestFix, { isStale })] : []),
    [isStale, latestFix],
  );
}
