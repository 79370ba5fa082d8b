import { getDistanceM } from '@furrow/core';
import { useMemo } from 'react';

import type { MapMarker } from '../services/map/markerStacks';
import type { QueryArea } from '../services/map/queryArea';
import { useRecordingState } from './useLiveState';
import { useMapMarkers } from './useMapMarkers';
import { useRecords } from './useRecords';

/** The finds and flags of the hunt in progress. Between hunts, the finds in `earlierArea`. */
export function useLiveMarkers(earlierArea: QueryArea | null): MapMarker[] {
  const huntId = useRecordingState((state) => state.huntId);
  const allFinds = useRecords('find');
  const allFlags = useRecords('flag');

  const finds = useMemo(() => {
    if (huntId) return allFinds.filter((find) => find.huntId === huntId);
    if (!earlierArea) return [];
    return allFinds.filter((find) => getDistanceM(earlierArea.center, find) <= earlierArea.radiusM);
  }, [allFinds, earlierArea, huntId]);
  const flags = useMemo(
    () => allFlags.filter((flag) => flag.huntId === huntId),
    [allFlags, huntId],
  );

  return useMapMarkers(finds, flags);
}
