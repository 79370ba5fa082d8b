import type { Hunt } from '@furrow/core';
import { useMemo } from 'react';

import type { HuntEvent } from '../../services/history/huntEvents';
import { getHuntTimeRange } from '../../services/history/huntFigures';
import { getProgressAtTime } from '../../services/history/huntReplay';
import { buildMapMarkers } from '../../services/map/mapMarkers';
import type { MapMarker } from '../../services/map/markerStacks';

/** The markers of the `events`, which are in time order, that were logged by `progress`. */
export function useReplayMarkers(
  hunt: Hunt,
  events: readonly HuntEvent[],
  progress: number,
): MapMarker[] {
  const range = getHuntTimeRange(hunt);
  const loggedCount = events.filter(
    ({ createdAt }) => getProgressAtTime(range, Date.parse(createdAt)) <= progress,
  ).length;

  return useMemo(() => buildMapMarkers(events.slice(0, loggedCount)), [events, loggedCount]);
}
