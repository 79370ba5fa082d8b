import {
  getPermissionStatus,
  isPermissionValid,
  type Permission,
  type PermissionStatus,
} from '@furrow/core';

/** The order of the list and of its filter chips. */
export const STATUS_ORDER: readonly PermissionStatus[] = [
  'granted',
  'requested',
  'draft',
  'expired',
  'declined',
  'revoked',
];

/** Refines `granted`, `requested` and `expired` where the status alone would mislead. */
export type PermissionState = PermissionStatus | 'notStarted' | 'unsent' | 'unanswered';

export interface PermissionEntry {
  permission: Permission;
  status: PermissionStatus;
  state: PermissionState;
}

function buildEntry(permission: Permission, nowMs: number, isUnsent: boolean): PermissionEntry {
  const status = getPermissionStatus(permission, nowMs);
  let state: PermissionState = status;
  if (status === 'granted' && !isPermissionValid(permission, nowMs)) state = 'notStarted';
  if (status === 'requested' && isUnsent) state = 'unsent';
  if (status === 'expired' && permission.answer === null) state = 'unanswered';
  return { permission, status, state };
}

export function sortNewestFirst(permissions: readonly Permission[]): Permission[] {
  return [...permissions].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/** Ordered by `STATUS_ORDER`, then newest first. */
export function listPermissionEntries(
  permissions: readonly Permission[],
  nowMs: number,
  unsentLinkIds: readonly string[],
): PermissionEntry[] {
  const entries = sortNewestFirst(permissions).map((permission) =>
    buildEntry(permission, nowMs, unsentLinkIds.includes(permission.id)),
  );
  return STATUS_ORDER.flatMap((status) => entries.filter((entry) => entry.status === status));
}
