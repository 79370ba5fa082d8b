import { hasPosition, type Flag } from '@furrow/core';
import { useMemo } from 'react';

import { buildMapMarkers } from '../../../utils/map/mapMarkers';
import type { MapMarker } from '../../../utils/map/markerStacks';
import { isInQueryArea, type QueryArea } from '../../../utils/map/queryArea';
import { useRecordingState } from '../../hunts/live/useLiveState';
import { useAccount } from '../../useServices';
import { useVisibleSnapshot } from '../../useVisibleSnapshot';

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
    return buildMapMarkers(
      finds.filter((find) => hasPosition(find) && isInQueryArea(find, earlierArea)),
    );
  }, [earlierArea, finds, flags, huntId]);
}
