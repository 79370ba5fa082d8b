import type { Hunt, TrackAnalysis } from '@furrow/core';
import { useMemo } from 'react';

import type { MapSource } from '../../adapters/map/mapSource';
import { buildHeatmapSource } from '../../utils/map/heatmapSources';
import { useProLayer } from '../billing/useProLayer';
import { useReplaySources } from './useReplaySources';

interface HuntCoverage {
  isHeatmap: boolean;
  sources: MapSource[];
}

/** With the heatmap on, the trail is drawn only while `progress` is below 1, as it hides cells. */
export function useHuntCoverage(
  hunt: Hunt,
  analysis: TrackAnalysis | null,
  progress: number,
): HuntCoverage {
  const { isVisible } = useProLayer('isHuntDetailHeatmapVisible');
  const trailSources = useReplaySources(hunt, analysis, progress);
  const cells = isVisible ? analysis?.heatmapCells : undefined;
  const heatmapSource = useMemo(() => cells && buildHeatmapSource('heatmap', cells), [cells]);

  if (!heatmapSource) return { isHeatmap: false, sources: trailSources };
  return { isHeatmap: true, sources: [heatmapSource, ...(progress < 1 ? trailSources : [])] };
}
