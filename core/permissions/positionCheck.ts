import type { Permission } from '../records/entities';
import type { Position } from '../records/fields';
import { sortByTime } from '../time';
import { isInsideBoundary } from './boundary';
import { getPermissionStatus, isPermissionValid, isUnansweredRequest } from './permissionStatus';

export interface PermissionWarning {
  permission: Permission;
  /** `notStarted`: granted, with a `validFrom` in the future. */
  reason: 'expired' | 'revoked' | 'declined' | 'notStarted' | 'unanswered';
}

/** At most one of the two is set. */
export interface PositionCheck {
  /** The valid permission to link to a hunt that starts at the position. */
  suggestion: Permission | null;
  warning: PermissionWarning | null;
}

/** Null for a valid permission and for a draft. */
export function getPermissionWarning(
  permission: Permission,
  nowMs: number,
): PermissionWarning | null {
  const status = getPermissionStatus(permission, nowMs);
  if (status === 'draft' || isPermissionValid(permission, nowMs)) return null;
  if (status === 'requested' || isUnansweredRequest(permission)) {
    return { permission, reason: 'unanswered' };
  }
  return { permission, reason: status === 'granted' ? 'notStarted' : status };
}

/**
 * A valid permission at `position` suppresses `warning`. The latest `createdAt` takes precedence.
 */
export function checkPermissionsAt(
  permissions: readonly Permission[],
  position: Position,
  nowMs: number,
): PositionCheck {
  const coveringPermissions = sortByTime(
    permissions.filter(({ boundary }) => boundary !== null && isInsideBoundary(position, boundary)),
    ({ createdAt }) => createdAt,
    'newestFirst',
  );

  const suggestion = coveringPermissions.find((permission) => isPermissionValid(permission, nowMs));
  if (suggestion) return { suggestion, warning: null };

  const warnings = coveringPermissions.flatMap(
    (permission) => getPermissionWarning(permission, nowMs) ?? [],
  );
  return { suggestion: null, warning: warnings[0] ?? null };
}
