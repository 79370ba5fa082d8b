import { useMemo } from 'react';

import type { MapSource } from '../../adapters/map/mapSource';
import { PERMISSION_STATUS_STYLES } from '../../constants/permissionStatus';
import { buildBoundarySource } from '../../utils/permissions/boundaryMap';
import { useSitePermission } from './useSitePermission';
import { useSite } from './useSites';

/** The site's outline, in the color of its permission's status. */
export function useSiteBoundarySources(siteId: string | null): MapSource[] {
  const site = useSite(siteId);
  const entry = useSitePermission(site);
  const color = entry ? PERMISSION_STATUS_STYLES[entry.status].tone : 'primary';
  const boundary = site?.boundary;

  return useMemo(() => {
    if (!boundary) return [];
    return [buildBoundarySource([{ boundary, color }], 0, 'site-')];
  }, [boundary, color]);
}
