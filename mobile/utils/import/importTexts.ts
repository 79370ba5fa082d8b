import { sortByTime } from '@furrow/core';
import {
  countLinkedRecords,
  IMPORT_LIMITS,
  type ImportError,
  type ImportPlan,
  type ImportProblem,
  type ItemLabel,
} from '@furrow/core/import';

import { i18n } from '../../i18n/i18n';
import { formatNumber, joinCaption } from '../measureFormatters';
import { formatLocalTime } from '../timeFormatters';

const COUNT_NAMES = ['hunt', 'find', 'flag', 'site', 'permission', 'photo'] as const;

/** "3 hunts", "412 finds" and so on, without the counts that are 0. */
export function listCountTexts(counts: Record<(typeof COUNT_NAMES)[number], number>): string[] {
  return COUNT_NAMES.filter((name) => counts[name] > 0).map((name) =>
    i18n.t(`import.counts.${name}`, { count: counts[name], amount: formatNumber(counts[name]) }),
  );
}

/** Null when `plan` changes none of the account's records. */
export function describeLinks(plan: ImportPlan): string | null {
  const countTexts = listCountTexts({
    hunt: countLinkedRecords(plan, 'hunt'),
    find: countLinkedRecords(plan, 'find'),
    flag: countLinkedRecords(plan, 'flag'),
    site: countLinkedRecords(plan, 'site'),
    permission: 0,
    photo: 0,
  });
  return countTexts.length > 0
    ? i18n.t('import.notices.links', { counts: countTexts.join(', ') })
    : null;
}

export function formatItemLabel({ rowNumber, name }: ItemLabel): string {
  const row = rowNumber !== undefined && i18n.t('import.row', { rowNumber });
  return joinCaption([row, name]) || i18n.t('import.unnamed');
}

export function describeProblem({ reason, value = '' }: ImportProblem): string {
  return i18n.t(`import.reasons.${reason}`, { value, maxKm: IMPORT_LIMITS.huntLengthM / 1000 });
}

export function describeImportError({ code, lineNumber = 0 }: ImportError): string {
  return i18n.t(`import.errors.${code}`, {
    lineNumber,
    maxMb: IMPORT_LIMITS.textSizeBytes / 1e6,
    maxGb: IMPORT_LIMITS.archiveSizeBytes / 1e9,
    maxItemCount: formatNumber(IMPORT_LIMITS.itemCount),
    maxColumnCount: IMPORT_LIMITS.columnCount,
  });
}

/** "Mar 2016 to Dec 2026", from the dates that the file itself gives. */
export function formatPlanDates({ records, undatedHunts }: ImportPlan): string | null {
  const undatedKeys = new Set<string | null>(undatedHunts.map(({ importKey }) => importKey));
  const hunts = records.hunt
    .filter(({ payload }) => !undatedKeys.has(payload.importKey))
    .map(({ payload }) => ({ ...payload, createdAt: payload.startedAt }));
  const finds = records.find.filter(({ isDated }) => isDated).map(({ payload }) => payload);
  const events = sortByTime([...hunts, ...finds], ({ createdAt }) => createdAt);
  const [start, end] = [events[0], events.at(-1)].map(
    (event) => event && formatLocalTime(event.createdAt, event.utcOffsetMinutes, 'shortMonth'),
  );
  if (!start || !end || start === end) return start ?? null;
  return i18n.t('import.preview.dateRange', { start, end });
}
