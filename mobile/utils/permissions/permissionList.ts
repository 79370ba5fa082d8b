import {
  getPermissionStatus,
  isPermissionValid,
  sortByTime,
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
  return sortByTime(permissions, ({ createdAt }) => createdAt, 'newestFirst');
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
