import { listSearchedHunts, type FillPolygon, type Hunt } from '@furrow/core';
import { useEffect, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { MapSource } from '../../adapters/map/mapSource';
import { createFillLoader } from '../../services/sites/searchedGround';
import type { QueryArea } from '../../utils/map/queryArea';
import { buildSearchedGroundSource } from '../../utils/sites/searchedGroundSource';
import { useRecords } from '../useRecords';
import { useAdapters, useServices } from '../useServices';
import { useSiteIndex } from './useSites';

/** One fill of the ground searched in `area`: by `siteHunts`, or else by every finished hunt. */
export function useSearchedGroundSources(
  area: Pick<QueryArea, 'bbox'> | null,
  siteHunts?: readonly Hunt[],
): MapSource[] {
  const { device } = useAdapters();
  const { errorLog } = useServices();
  const allHunts = useRecords('hunt');
  const siteIndex = useSiteIndex();
  const candidates = siteHunts ?? allHunts;
  const hunts = useMemo(() => listSearchedHunts(candidates, siteIndex), [candidates, siteIndex]);
  const [loadFill] = useState(() => createFillLoader(device.yieldToUi));
  const [polygons, setPolygons] = useState<FillPolygon[]>([]);
  const source = useMemo(() => buildSearchedGroundSource(polygons), [polygons]);
  const bbox = area?.bbox;

  useEffect(() => {
    if (!bbox) return;
    const controller = new AbortController();
    loadFill({
      hunts,
      bbox,
      signal: controller.signal,
      // An unchanged fill keeps its identity, so that it is not sent to the map again.
      onFill: (next) => setPolygons((previous) => (shallow(previous, next) ? previous : next)),
    }).catch((error: unknown) => errorLog.logError('loadSearchedGround', error));
    return () => controller.abort();
  }, [bbox, errorLog, hunts, loadFill]);

  return bbox && polygons.length > 0 ? [source] : [];
}
