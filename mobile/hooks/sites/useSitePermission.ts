import type { Site } from '@furrow/core';

import type { PermissionEntry } from '../../utils/permissions/permissionList';
import { usePermissionEntries } from '../permissions/usePermissionEntries';

export function useSitePermission(site: Site | null): PermissionEntry | undefined {
  return usePermissionEntries().find(({ permission }) => permission.id === site?.permissionId);
}
