import { isTrash, type Find, type SyncRecord } from '@furrow/core';
import { useEffect, useMemo, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import type { RecordQueries } from '../../../store/recordStore';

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

function isFindOutsideHunt(record: SyncRecord | undefined, huntId: string | null): boolean {
  if (record?.entity !== 'find' || !record.payload) return false;
  return huntId === null || record.payload.huntId !== huntId;
}

/** Keeps its reference through writes in hunt `huntId`, so that saving a find reads no earlier one. */
function useEarlierFindQueries(huntId: string | null): RecordQueries<Find> {
  const { storageStatus, stores } = useAccount();
  const [store] = useState(() => createStore(() => stores.find.getState()));

  useEffect(
    () =>
      storageStatus.onWrite((writes) => {
        const records = writes.flatMap(({ previous, next }) => [previous?.record, next.record]);
        if (records.some((record) => isFindOutsideHunt(record, huntId))) {
          store.setState(stores.find.getState());
        }
      }),
    [huntId, storageStatus, store, stores],
  );

  return useVisibleSnapshot(store.subscribe, store.getState);
}

/** Markers for the hunt in progress and for open flags, and dots for the earlier finds in `area`. */
export function useLiveMarkers(area: QueryArea | null): LiveMarkers {
  const findStore = useAccount().stores.find;
  const { areEarlierHuntsVisible, isTrashVisible } = useMapSettings();
  const huntId = useRecordingState((state) => state.huntId);
  const earlierFinds = useEarlierFindQueries(huntId);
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
        ? selectEarlierFinds(earlierFinds.getAll(), huntId, area, isTrashVisible)
        : [],
    [area, areEarlierHuntsVisible, earlierFinds, huntId, isTrashVisible],
  );

  return { markers, dotFinds };
}
