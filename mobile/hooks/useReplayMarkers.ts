import type { Hunt } from '@furrow/core';
import { useMemo } from 'react';

import type { HuntEvent } from '../services/history/huntEvents';
import { getHuntTimeRange } from '../services/history/huntFigures';
import { getProgressAtTime } from '../services/history/huntReplay';
import type { MapMarker } from '../services/map/markerStacks';
import { useMapMarkers } from './useMapMarkers';
import { useHuntRecords } from './useRecords';

/** The markers of the `events`, which are in time order, that were logged by `progress`. */
export function useReplayMarkers(
  hunt: Hunt,
  events: readonly HuntEvent[],
  progress: number,
): MapMarker[] {
  const markers = useMapMarkers(useHuntRecords('find', hunt.id), useHuntRecords('flag', hunt.id));
  const range = getHuntTimeRange(hunt);
  const loggedCount = events.filter(
    ({ createdAt }) => getProgressAtTime(range, Date.parse(createdAt)) <= progress,
  ).length;

  return useMemo(() => {
    const loggedIds = new Set(events.slice(0, loggedCount).map(({ id }) => id));
    return markers.filter(({ id }) => loggedIds.has(id));
  }, [events, loggedCount, markers]);
}
