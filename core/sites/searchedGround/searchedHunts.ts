import { formatLocalDate, getStartTime, isFinishedHunt } from '../../progress';
import type { Hunt } from '../../records';
import type { SiteIndex } from '../siteIndex';

/** The finished hunts that covered ground, except those before their site's `coverageStartDate`. */
export function listSearchedHunts(hunts: readonly Hunt[], { resolveSite }: SiteIndex): Hunt[] {
  return hunts.filter((hunt) => {
    if (!isFinishedHunt(hunt) || !hunt.bbox || hunt.areaM2 === 0) return false;
    const startDate = resolveSite(hunt.siteId)?.coverageStartDate;
    return !startDate || formatLocalDate(getStartTime(hunt)) >= startDate;
  });
}
