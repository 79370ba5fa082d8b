import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { MapSource } from '../../adapters/map/mapSource';
import { buildGridSource, isGridLegible } from '../../utils/map/gridSource';
import type { QueryArea } from '../../utils/map/queryArea';
import { useProLayer } from '../billing/useProLayer';
import { useAccount } from '../useServices';
import { useMapSettings } from './useMapSettings';

export type GridStatus = 'off' | 'drawn' | 'zoomedOut';

interface GridLayer {
  status: GridStatus;
  sources: MapSource[];
}

export function useGridLayer(area: QueryArea | null): GridLayer {
  const { gridSizeM } = useMapSettings();
  const { isVisible } = useProLayer('isGridVisible');
  const status = useStore(useAccount().liveCameraStore, ({ camera }): GridStatus => {
    if (!isVisible || !camera) return 'off';
    return isGridLegible(gridSizeM, camera) ? 'drawn' : 'zoomedOut';
  });

  const sources = useMemo(
    () => (area && status === 'drawn' ? [buildGridSource(area.bbox, gridSizeM)] : []),
    [area, gridSizeM, status],
  );

  return { status, sources };
}
