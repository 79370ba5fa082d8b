import { useMemo } from 'react';

import {
  listPermissionEntries,
  type PermissionEntry,
} from '../../utils/permissions/permissionList';
import { useLiveValue } from '../hunts/live/useLiveState';
import { useRecords } from '../useRecords';
import { useAdapters } from '../useServices';

/** Midnight falls on a quarter hour of UTC in every time zone. */
const QUARTER_HOUR_MS = 900_000;

/** The current time, rounded down so that it changes only when a permission's status can. */
export function useStatusTimeMs(): number {
  const { clock } = useAdapters();
  return useLiveValue(() => Math.floor(clock.getNowMs() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS);
}

export function usePermissionEntries(): PermissionEntry[] {
  const permissions = useRecords('permission');
  const nowMs = useStatusTimeMs();
  return useMemo(() => listPermissionEntries(permissions, nowMs), [nowMs, permissions]);
}
