import type { Hunt, TrackAnalysis } from '@furrow/core';

import type { MapSource } from '../../adapters/map/mapSource';
import { useProLayer } from '../billing/useProLayer';
import { useHeatmapSources } from '../map/useHeatmapSources';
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
  const heatmapSources = useHeatmapSources(cells);

  if (!cells) return { isHeatmap: false, sources: trailSources };
  return { isHeatmap: true, sources: [...heatmapSources, ...(progress < 1 ? trailSources : [])] };
}
