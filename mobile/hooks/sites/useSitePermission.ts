import { coversBoundary, type Site } from '@furrow/core';
import { useMemo } from 'react';

import type { PermissionEntry } from '../../utils/permissions/permissionList';
import { usePermissionEntries } from '../permissions/usePermissionEntries';

/** The valid permission whose boundary covers that of `site`. */
export function useCoveringPermission(site: Site | null): PermissionEntry | undefined {
  const entries = usePermissionEntries();
  const siteBoundary = site?.boundary;
  return useMemo(
    () =>
      entries.find(
        ({ state, permission: { boundary } }) =>
          state === 'granted' && boundary && siteBoundary && coversBoundary(boundary, siteBoundary),
      ),
    [entries, siteBoundary],
  );
}

/** The linked permission. A covering one, such as a renewal, replaces one that is not valid. */
export function useSitePermission(site: Site | null): PermissionEntry | undefined {
  const linkedEntry = usePermissionEntries().find(
    ({ permission }) => permission.id === site?.permissionId,
  );
  const coveringEntry = useCoveringPermission(site);
  return linkedEntry?.state === 'granted' ? linkedEntry : (coveringEntry ?? linkedEntry);
}
