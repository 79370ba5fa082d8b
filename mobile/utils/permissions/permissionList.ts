import {
  getPermissionStatus,
  getUnsignedAgreementType,
  isAnswerCopy,
  isPermissionValid,
  isUnansweredRequest,
  sortByTime,
  type Permission,
  type PermissionStatus,
  type UnsignedAgreementType,
} from '@furrow/core';

/** Only a signed permission is displayed as `granted`. */
export type DisplayStatus = PermissionStatus | UnsignedAgreementType | 'copy';

/** The order of the list and of its filter chips. */
export const STATUS_ORDER: readonly DisplayStatus[] = [
  'granted',
  'copy',
  'paper',
  'verbal',
  'requested',
  'draft',
  'expired',
  'declined',
  'revoked',
];

/** Refines `granted`, `requested`, `expired` and `revoked` where the status alone would mislead. */
export type PermissionState =
  PermissionStatus | 'notStarted' | 'unsent' | 'unanswered' | 'withdrawn';

export interface PermissionEntry {
  permission: Permission;
  status: DisplayStatus;
  state: PermissionState;
}

function buildEntry(permission: Permission, nowMs: number): PermissionEntry {
  const status = getPermissionStatus(permission, nowMs);
  let state: PermissionState = status;
  if (status === 'granted' && !isPermissionValid(permission, nowMs)) state = 'notStarted';
  if (status === 'requested' && permission.isLinkUnsent) state = 'unsent';
  if (status === 'expired' && isUnansweredRequest(permission)) state = 'unanswered';
  if (status === 'revoked' && isUnansweredRequest(permission)) state = 'withdrawn';
  if (status !== 'granted') return { permission, status, state };
  const unsignedType = isAnswerCopy(permission) ? 'copy' : getUnsignedAgreementType(permission);
  return { permission, status: unsignedType ?? status, state };
}

export function sortNewestFirst(permissions: readonly Permission[]): Permission[] {
  return sortByTime(permissions, ({ createdAt }) => createdAt, 'newestFirst');
}

/** Ordered by `STATUS_ORDER`, then newest first. */
export function listPermissionEntries(
  permissions: readonly Permission[],
  nowMs: number,
): PermissionEntry[] {
  const entries = sortNewestFirst(permissions).map((permission) => buildEntry(permission, nowMs));
  return STATUS_ORDER.flatMap((status) => entries.filter((entry) => entry.status === status));
}
