import type { HeatmapCell } from '@furrow/core';
import { useEffect, useMemo, useState } from 'react';

import type { MapSource } from '../../adapters/map/mapSource';
import { buildHeatmapSources } from '../../utils/map/heatmapSources';

/** Adds one source per frame, so that iOS never parses a whole heatmap between two frames. */
export function useHeatmapSources(cells: readonly HeatmapCell[] | undefined): MapSource[] {
  const sources = useMemo(() => buildHeatmapSources(cells ?? []), [cells]);
  const [progress, setProgress] = useState({ sources, sourceCount: 1 });
  const sourceCount = progress.sources === sources ? progress.sourceCount : 1;

  useEffect(() => {
    if (sourceCount >= sources.length) return;
    const frameId = requestAnimationFrame(() =>
      setProgress({ sources, sourceCount: sourceCount + 1 }),
    );
    return () => cancelAnimationFrame(frameId);
  }, [sourceCount, sources]);

  return sources.slice(0, sourceCount);
}
