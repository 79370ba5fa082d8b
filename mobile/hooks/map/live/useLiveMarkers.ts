import { isTrash, type Find } from '@furrow/core';
import { useMemo } from 'react';

import type { PlacedFind } from '../../../utils/map/findDots';
import { selectEarlierFinds, selectLiveFlags } from '../../../utils/map/liveMarkers';
import { buildMapMarkers } from '../../../utils/map/mapMarkers';
import type { MapMarker } from '../../../utils/map/markerStacks';
import type { QueryArea } from '../../../utils/map/queryArea';
import { useRecordingState } from '../../hunts/live/useLiveState';
import { useRecords } from '../../useRecords';
import { useAccount } from '../../useServices';
import { useVisibleSnapshot } from '../../useVisibleSnapshot';
import { useMapSettings } from '../useMapSettings';

const NO_FINDS: readonly Find[] = [];

interface LiveMarkers {
  markers: MapMarker[];
  dotFinds: PlacedFind[];
}

/** Markers for the hunt in progress and for open flags, and dots for the earlier finds in `area`. */
export function useLiveMarkers(area: QueryArea | null): LiveMarkers {
  const findStore = useAccount().stores.find;
  const { areEarlierHuntsVisible, isTrashVisible } = useMapSettings();
  const huntId = useRecordingState((state) => state.huntId);
  const allFinds = useRecords('find');
  const allFlags = useRecords('flag');
  const huntFinds = useVisibleSnapshot(findStore.subscribe, () =>
    huntId ? findStore.getState().getByHuntId(huntId) : NO_FINDS,
  );

  const markers = useMemo(() => {
    const finds = huntFinds.filter((find) => isTrashVisible || !isTrash(find));
    return buildMapMarkers([...finds, ...selectLiveFlags(allFlags, huntId, area)]);
  }, [allFlags, area, huntFinds, huntId, isTrashVisible]);
  const dotFinds = useMemo(
    () =>
      area && areEarlierHuntsVisible
        ? selectEarlierFinds(allFinds, huntId, area, isTrashVisible)
        : [],
    [allFinds, area, areEarlierHuntsVisible, huntId, isTrashVisible],
  );

  return { markers, dotFinds };
}
