import {
  getLocalDayIndex,
  TREASURE_ACT,
  type ComplianceRegion,
  type Find,
  type TreasureReason,
} from '@furrow/core';
import type { Tone } from '@furrow/theme';

import { i18n } from '../../i18n/i18n';
import type { FindReport } from '../../services/compliance/complianceResult';
import { joinCaption } from '../measureFormatters';
import { formatLocalTime } from '../timeFormatters';

export interface ReportBadge {
  label: string;
  tone: Tone;
}

/** "Sat 16 Jan", with the time for a period in hours. Empty without a deadline. */
export function formatDeadline(find: Find, { deadlineMs, period }: FindReport): string {
  if (deadlineMs === null) return '';
  return joinCaption([
    formatLocalTime(deadlineMs, find.utcOffsetMinutes, 'day'),
    period?.unit === 'hour' && formatLocalTime(deadlineMs, find.utcOffsetMinutes, 'time'),
  ]);
}

/** "Report by Sat 16 Jan" */
export function formatReportTitle(find: Find, report: FindReport, nowMs: number): string {
  if (report.deadlineMs === null || report.deadlineMs < nowMs) {
    return i18n.t('compliance.report.undatedTitle');
  }
  return i18n.t('compliance.report.datedTitle', { deadline: formatDeadline(find, report) });
}

/** Says which test of the Treasure Act the find passes. */
export function describeTreasure({ material }: Find, reason: TreasureReason): string {
  const metal = i18n.t(`finds.materials.${material ?? 'other'}`).toLowerCase();
  return i18n.t(`compliance.treasure.reasons.${reason}`, { metal });
}

/** For a find that matches a rule but passes no test of the Treasure Act. */
export function describePossibleReport({ material }: Find, { id, name }: ComplianceRegion): string {
  if (!TREASURE_ACT.regionIds.includes(id)) {
    return i18n.t('compliance.reportable.hint', { regionName: name });
  }
  return i18n.t(material ? 'compliance.reportable.notTreasure' : 'compliance.reportable.askMetal');
}

/** "8 days", "Overdue" or the name of the status. */
export function getReportBadge(
  { utcOffsetMinutes }: Find,
  { status, deadlineMs }: FindReport,
  nowMs: number,
): ReportBadge {
  const label = i18n.t(`compliance.report.statuses.${status}`);
  if (status !== 'to_report') return { label, tone: status === 'reported' ? 'info' : 'success' };
  if (deadlineMs === null) return { label, tone: 'warning' };
  if (deadlineMs < nowMs) return { label: i18n.t('compliance.report.overdue'), tone: 'error' };

  const count =
    getLocalDayIndex(deadlineMs, utcOffsetMinutes) - getLocalDayIndex(nowMs, utcOffsetMinutes);
  return { label: i18n.t('compliance.report.daysLeft', { count }), tone: 'warning' };
}
