import { useStore } from 'zustand';

import type { MapSource } from '../../adapters/map/mapSource';
import type { QueryArea } from '../../utils/map/queryArea';
import { buildOverlaySources } from '../../utils/overlays/overlaySources';
import { useProAccess } from '../billing/useProAccess';
import { useRecords } from '../useRecords';
import { useAccount } from '../useServices';

export function useOverlaySources(area: QueryArea | null): MapSource[] {
  const { hasPro } = useProAccess();
  const overlays = useRecords('overlay');
  const state = useStore(useAccount().overlayService.store);
  return hasPro && area ? buildOverlaySources(overlays, state, area.bbox) : [];
}
