import { useMemo } from 'react';

import type { MapSource } from '../../adapters/map/mapSource';
import { PERMISSION_STATUS_STYLES } from '../../constants/permissionStatus';
import { buildBoundarySource } from '../../utils/permissions/boundaryMap';
import { useSitePermission } from './useSitePermission';
import { useSite } from './useSites';

const SOURCE_ID = 'site-boundary';

/** The site's outline, in the color of its permission's status. */
export function useSiteBoundarySources(siteId: string | null): MapSource[] {
  const site = useSite(siteId);
  const entry = useSitePermission(site);
  const color = entry ? PERMISSION_STATUS_STYLES[entry.status].tone : 'primary';
  const boundary = site?.boundary;

  return useMemo(() => {
    if (!boundary) return [];
    const source = buildBoundarySource([{ boundary, color }], 0);
    // The ids differ from those of `useBoundarySources`, so that one map can draw both.
    const layers = source.layers.map((layer) => ({ ...layer, id: `site-${layer.id}` }));
    return [{ ...source, id: SOURCE_ID, layers }];
  }, [boundary, color]);
}
