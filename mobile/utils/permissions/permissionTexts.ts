import type { PermissionTerms } from '@furrow/core';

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

/** "Until 30 Sep 2027" */
export function describePermissionState({ permission, state }: PermissionEntry): string {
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
