import type { Hunt } from '@furrow/core';
import { useMemo } from 'react';

import type { HuntEvent } from '../../utils/hunts/huntEvents';
import { getHuntTimeRange } from '../../utils/hunts/huntFigures';
import { getProgressAtTime } from '../../utils/hunts/huntReplay';
import { buildMapMarkers } from '../../utils/map/mapMarkers';
import type { MapMarker } from '../../utils/map/markerStacks';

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
