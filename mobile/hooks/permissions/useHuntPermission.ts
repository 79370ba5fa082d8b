import { checkPermissionsAt, type Permission, type PositionCheck } from '@furrow/core';
import { useState } from 'react';

import { useLocationState } from '../hunts/live/useLiveState';
import { useAccount } from '../useServices';
import { usePermissionEntries, useStatusTimeMs } from './usePermissionEntries';

export interface HuntPermission extends PositionCheck {
  /** The permissions that are valid now, with `suggestion` first. */
  validPermissions: Permission[];
  /** The user's selection, or else the site's permission if it is valid, or else `suggestion`. */
  linkedPermission: Permission | null;
  selectPermission: (permissionId: string | null) => void;
  resetSelection: () => void;
}

/** The permission to link to a hunt that starts at the current position. */
export function useHuntPermission(sitePermissionId: string | null): HuntPermission {
  const entries = usePermissionEntries();
  const nowMs = useStatusTimeMs();
  const currentFix = useLocationState(useAccount().locationService.getCurrentFix);
  const [selection, setSelection] = useState<{ id: string | null } | null>(null);

  const permissions = entries.map(({ permission }) => permission);
  const { suggestion, warning } = currentFix
    ? checkPermissionsAt(permissions, currentFix, nowMs)
    : { suggestion: null, warning: null };
  const otherPermissions = entries
    .filter(({ permission, state }) => state === 'granted' && permission !== suggestion)
    .map(({ permission }) => permission);
  const validPermissions = suggestion ? [suggestion, ...otherPermissions] : otherPermissions;
  const sitePermission = validPermissions.find(({ id }) => id === sitePermissionId);
  const linkedId = (selection ?? sitePermission ?? suggestion)?.id;

  return {
    suggestion,
    warning,
    validPermissions,
    linkedPermission: validPermissions.find(({ id }) => id === linkedId) ?? null,
    selectPermission: (id) => setSelection({ id }),
    resetSelection: () => setSelection(null),
  };
}
