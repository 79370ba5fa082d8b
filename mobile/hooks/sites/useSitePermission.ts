import { findValidSitePermission, type Site } from '@furrow/core';
import { useMemo } from 'react';

import type { PermissionEntry } from '../../utils/permissions/permissionList';
import { usePermissionEntries, useStatusTimeMs } from '../permissions/usePermissionEntries';
import { useRecords } from '../useRecords';

/** The valid permission of `site`, or else the linked one. */
export function useSitePermission(site: Site | null): PermissionEntry | undefined {
  const permissions = useRecords('permission');
  const nowMs = useStatusTimeMs();
  const { boundary = null, permissionId = null } = site ?? {};
  const id = useMemo(
    () =>
      findValidSitePermission({ boundary, permissionId }, permissions, nowMs)?.id ?? permissionId,
    [boundary, nowMs, permissionId, permissions],
  );
  return usePermissionEntries().find(({ permission }) => permission.id === id);
}
