import { getBoundaryPolygons, type Boundary, type PermissionTerms } from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import { formatLocalTime } from '../timeFormatters';
import type { PermissionEntry, PermissionState } from './permissionList';

export function getPermissionTitle({ siteName }: PermissionTerms): string {
  return siteName || i18n.t('permissions.untitled');
}

/** Formats a `YYYY-MM-DD` date as the same day in every time zone. */
export function formatCalendarDate(date: string): string {
  return formatLocalTime(date, 0, 'date');
}

/** A date that is not set becomes an empty string. */
export function formatPeriod({
  validFrom,
  validTo,
}: PermissionTerms): Record<'validFrom' | 'validTo', string> {
  return {
    validFrom: validFrom ? formatCalendarDate(validFrom) : '',
    validTo: validTo ? formatCalendarDate(validTo) : '',
  };
}

/** "1 Jan 2027 – 30 Sep 2027", or "From 1 Jan 2027, until further notice" */
export function describePeriod(terms: PermissionTerms): string {
  const key = terms.validTo ? 'dateRange' : 'openRange';
  return i18n.t(`permissions.detail.${key}`, formatPeriod(terms));
}

/** "3 fields". Null for a single one. */
export function formatFieldCount(boundary: Boundary): string | null {
  const count = getBoundaryPolygons(boundary).length;
  return count > 1 ? i18n.t('permissions.boundary.fieldCount', { count }) : null;
}

/** "Until 30 Sep 2027" */
export function describePermissionState({ permission, state }: PermissionEntry): string {
  if (state === 'granted' && !permission.validTo) return i18n.t('permissions.form.openEnded');
  return i18n.t(`permissions.state.${state}`, formatPeriod(permission));
}

/** "1 granted, 1 waiting" */
export function summarizePermissions(entries: readonly PermissionEntry[]): string {
  function formatCount(key: 'granted' | 'waiting' | 'unsent', states: PermissionState[]): string[] {
    const count = entries.filter(({ state }) => states.includes(state)).length;
    return count > 0 ? [i18n.t(`permissions.tile.${key}`, { count })] : [];
  }

  if (entries.length === 0) return i18n.t('permissions.tile.empty');
  const counts = [
    ...formatCount('granted', ['granted', 'notStarted']),
    ...formatCount('waiting', ['requested']),
    ...formatCount('unsent', ['draft', 'unsent']),
  ];
  return counts.join(', ') || i18n.t('permissions.tile.noneCurrent');
}
