import type { AccurateFix } from '@furrow/core';
import { useMemo } from 'react';

import type { MapSource } from '../../../adapters/map/mapSource';
import { getGpsSignal } from '../../../services/location/gpsSignal';
import { buildPositionSource } from '../../../utils/map/pointSources';
import { useLiveValue } from '../../hunts/live/useLiveState';
import { useAccount } from '../../useServices';

/** The user's position, which turns gray once `latestFix` is too old to log with. */
export function usePositionSources(latestFix: AccurateFix | null): MapSource[] {
  const account = useAccount();
  const isStale = useLiveValue(() => getGpsSignal(account)) !== 'good';
  return useMemo(
    () => (latestFix ? [buildPositionSource(latestFix, { isStale })] : []),
    [isStale, latestFix],
  );
}
