import { isFinishedHunt, sortByTime, type Hunt } from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import { formatLocalTime } from '../timeFormatters';

export interface HuntSection {
  /** Also the section's heading. */
  key: string;
  data: Hunt[];
}

function getSectionKey({ status, startedAt, utcOffsetMinutes }: Hunt): string {
  if (status !== 'finished') return i18n.t('history.inProgress');
  return formatLocalTime(startedAt, utcOffsetMinutes, 'month');
}

/** Unfinished hunts, then one section per month at each hunt's `utcOffsetMinutes`. Newest first. */
export function buildHuntSections(hunts: readonly Hunt[]): HuntSection[] {
  const sortedHunts = sortByTime(hunts, (hunt) => hunt.startedAt).reverse();
  const unfinishedHunts = sortedHunts.filter((hunt) => !isFinishedHunt(hunt));
  const finishedHunts = sortedHunts.filter(isFinishedHunt);

  const sectionsByKey = new Map<string, HuntSection>();
  for (const hunt of [...unfinishedHunts, ...finishedHunts]) {
    const key = getSectionKey(hunt);
    const section = sectionsByKey.get(key) ?? { key, data: [] };
    section.data.push(hunt);
    sectionsByKey.set(key, section);
  }
  return [...sectionsByKey.values()];
}
