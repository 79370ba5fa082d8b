import {
  MS_PER_MINUTE,
  formatTimestamp,
  type Find,
  type Hunt,
  type SiteSummary,
} from '@furrow/core';
import dayjs from 'dayjs';

import { ISO_DATE_FORMAT } from '../../adapters/datePicker/datePicker';

/** Inclusive `YYYY-MM-DD` dates. */
export interface ReportPeriod {
  firstDate: string;
  lastDate: string;
}

export type ReportRecords = Pick<SiteSummary, 'visits' | 'finds'>;

/** The date in the field, whatever the phone's time zone is now. */
export function getRecordDate(record: Hunt | Find): string {
  const atMs = Date.parse('startedAt' in record ? record.startedAt : record.createdAt);
  return formatTimestamp(atMs + record.utcOffsetMinutes * MS_PER_MINUTE).slice(0, 10);
}

/**
 * `year` is the 12 months up to the last record, and `latest` starts on the day of the last visit.
 * Null without any visit or find.
 */
export function getPresetPeriods({
  visits,
  finds,
}: ReportRecords): Record<'all' | 'year' | 'latest', ReportPeriod> | null {
  const dates = [...visits, ...finds].map(getRecordDate).sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) return null;
  const lastVisitDate = visits.map(getRecordDate).sort().at(-1) ?? lastDate;
  const yearStartDate = dayjs(lastDate).subtract(1, 'year').add(1, 'day').format(ISO_DATE_FORMAT);
  return {
    all: { firstDate, lastDate },
    year: { firstDate: yearStartDate, lastDate },
    latest: { firstDate: lastVisitDate, lastDate },
  };
}

export function selectReportRecords(
  { visits, finds }: ReportRecords,
  { firstDate, lastDate }: ReportPeriod,
): ReportRecords {
  function isInPeriod(record: Hunt | Find): boolean {
    const date = getRecordDate(record);
    return date >= firstDate && date <= lastDate;
  }
  return { visits: visits.filter(isInPeriod), finds: finds.filter(isInPeriod) };
}
