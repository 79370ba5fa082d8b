import { useState } from 'react';

import type { MapViewport } from '../../adapters/map/mapView';
import { getQueryArea, type QueryArea } from '../../utils/map/queryArea';

interface QueryAreaState {
  /** Null until the map reports its viewport, and while it is zoomed far out. */
  queryArea: QueryArea | null;
  /** Pass it as the map's `onCameraChange`. */
  trackViewport: (viewport: MapViewport) => void;
}

export function useQueryArea(): QueryAreaState {
  const [queryArea, setQueryArea] = useState<QueryArea | null>(null);

  function trackViewport(viewport: MapViewport): void {
    const nextArea = getQueryArea(queryArea, viewport);
    if (nextArea !== queryArea) setQueryArea(nextArea);
  }

  return { queryArea, trackViewport };
}
