import type { MapSource } from '../../../adapters/map/mapSource';
import { buildChunkedHeatmapSources } from '../../../utils/map/heatmapSources';
import type { QueryArea } from '../../../utils/map/queryArea';
import { buildChunkedTrailSources } from '../../../utils/map/trailSources';
import { useProLayer } from '../../billing/useProLayer';
import { useRecordingState } from '../../hunts/live/useLiveState';
import { useAccount } from '../../useServices';

interface LiveCoverage {
  isHeatmap: boolean;
  sources: MapSource[];
}

/** The active hunt as a trail or as a heatmap. Never both, because they share their colors. */
export function useLiveCoverage(area: QueryArea | null): LiveCoverage {
  const { recordingService } = useAccount();
  const { isVisible } = useProLayer('isLiveHeatmapVisible');
  const trailChunks = useRecordingState((state) => state.trailChunks);
  const heatmapChunks = useRecordingState(({ huntId }) =>
    isVisible && huntId ? recordingService.getHeatmapChunks() : null,
  );

  return heatmapChunks && area
    ? { isHeatmap: true, sources: buildChunkedHeatmapSources(heatmapChunks, area.bbox) }
    : { isHeatmap: false, sources: buildChunkedTrailSources(trailChunks) };
}
