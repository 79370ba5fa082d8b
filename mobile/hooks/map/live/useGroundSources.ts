import type { MapSource } from '../../../adapters/map/mapSource';
import type { QueryArea } from '../../../utils/map/queryArea';
import { useRecordingState } from '../../hunts/live/useLiveState';
import { useOverlaySources } from '../../overlays/useOverlaySources';
import { useBoundarySources } from '../../permissions/useBoundarySources';
import { useSearchedGroundSources } from '../../sites/useSearchedGroundSources';
import { useSiteBoundarySources } from '../../sites/useSiteBoundarySources';
import { useRecord } from '../../useRecords';
import { useMapSettings } from '../useMapSettings';

/** What lies below the hunt in progress: overlays, boundaries and the ground searched earlier. */
export function useGroundSources(area: QueryArea | null): MapSource[] {
  const { areEarlierHuntsVisible } = useMapSettings();
  const huntId = useRecordingState((state) => state.huntId);
  const siteId = useRecord('hunt', huntId)?.siteId ?? null;
  return [
    ...useOverlaySources(area),
    ...useSiteBoundarySources(siteId),
    ...useBoundarySources(),
    ...useSearchedGroundSources(areEarlierHuntsVisible ? area : null),
  ];
}
