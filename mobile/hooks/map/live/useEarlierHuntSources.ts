import { decodeSimplifiedTrack } from '@furrow/core';
import { useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { MapSource } from '../../../adapters/map/mapSource';
import type { QueryArea } from '../../../utils/map/queryArea';
import { buildFaintTrailSource } from '../../../utils/map/trailSources';
import { useRecords } from '../../useRecords';
import { useAccount } from '../../useServices';

/** The faint trails of the finished hunts in `area`. */
export function useEarlierHuntSources(area: QueryArea | null): MapSource[] {
  const { huntService } = useAccount();
  const allHunts = useRecords('hunt');
  // Not a store selector, which would search every hunt again on each fix.
  const nearbyHunts = useMemo(
    () => (area && allHunts.length > 0 ? huntService.getFinishedHuntsNear(area.bbox) : []),
    [allHunts, area, huntService],
  );
  // Keeps the array's identity for the same hunts, so that the map does not reload their trails.
  const [hunts, setHunts] = useState(nearbyHunts);
  if (!shallow(hunts, nearbyHunts)) setHunts(nearbyHunts);

  const trailSource = useMemo(() => {
    const segments = hunts.flatMap(({ simplifiedTrack }) => decodeSimplifiedTrack(simplifiedTrack));
    return buildFaintTrailSource('earlier-trails', segments);
  }, [hunts]);

  return hunts.length > 0 ? [trailSource] : [];
}
