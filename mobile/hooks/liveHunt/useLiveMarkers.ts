import type { Flag } from '@furrow/core';
import { useMemo } from 'react';

import { buildMapMarkers } from '../../services/map/mapMarkers';
import type { MapMarker } from '../../services/map/markerStacks';
import { isInQueryArea, type QueryArea } from '../../services/map/queryArea';
import { useAccount } from '../useServices';
import { useVisibleSnapshot } from '../useVisibleSnapshot';
import { useRecordingState } from './useLiveState';

const NO_FLAGS: readonly Flag[] = [];

/** The finds and flags of the hunt in progress. Between hunts, the finds in `earlierArea`. */
export function useLiveMarkers(earlierArea: QueryArea | null): MapMarker[] {
  const { find: findStore, flag: flagStore } = useAccount().stores;
  const huntId = useRecordingState((state) => state.huntId);
  const finds = useVisibleSnapshot(findStore.subscribe, () =>
    huntId ? findStore.getState().getByHuntId(huntId) : findStore.getState().getAll(),
  );
  const flags = useVisibleSnapshot(flagStore.subscribe, () =>
    huntId ? flagStore.getState().getByHuntId(huntId) : NO_FLAGS,
  );

  return useMemo(() => {
    if (huntId) return buildMapMarkers([...finds, ...flags]);
    if (!earlierArea) return [];
    return buildMapMarkers(finds.filter((find) => isInQueryArea(find, earlierArea)));
  }, [earlierArea, finds, flags, huntId]);
}
