import { useMemo } from 'react';

import type { MapSource } from '../../adapters/map/mapSource';
import { PERMISSION_STATUS_STYLES } from '../../constants/permissionStatus';
import { buildBoundarySource } from '../../utils/permissions/boundaryMap';
import { useMapSettings } from '../map/useMapSettings';
import { usePermissionEntries } from './usePermissionEntries';

const FILL_OPACITY = 0.04;

/** Every boundary in its status color, unless the layer is off. A granted one draws on top. */
export function useBoundarySources(): MapSource[] {
  const entries = usePermissionEntries();
  const { arePermissionsVisible } = useMapSettings();
  return useMemo(() => {
    const outlines = entries.flatMap(({ permission: { boundary }, status }) =>
      boundary ? [{ boundary, color: PERMISSION_STATUS_STYLES[status].tone }] : [],
    );
    if (!arePermissionsVisible || outlines.length === 0) return [];
    return [buildBoundarySource(outlines.reverse(), FILL_OPACITY)];
  }, [arePermissionsVisible, entries]);
}
