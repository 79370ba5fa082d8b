import { CONTRIBUTION_PRECISION, type Contribution } from '../api';
import { computeTrashTotals, countFinds } from '../finds';
import { wrapLongitude } from '../geo/longitude';
import { formatLocalMonth, getStartTime } from '../progress';
import type { Find, Hunt } from '../records';
import { roundToDigits } from '../units';

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** Returns null for a hunt without a trail. */
export function buildContribution(
  id: string,
  hunt: Hunt,
  huntFinds: readonly Find[],
): Contribution | null {
  if (!hunt.bbox) return null;
  const [west, south, east, north] = hunt.bbox;
  const { coordinateDigits, activeMinutesStep, areaStepM2 } = CONTRIBUTION_PRECISION;
  const trashCount = computeTrashTotals(huntFinds).itemCount;

  return {
    id,
    lat: roundToDigits((south + north) / 2, coordinateDigits),
    lon: roundToDigits(wrapLongitude(west + wrapLongitude(east - west) / 2), coordinateDigits),
    month: formatLocalMonth(getStartTime(hunt)),
    activeMinutes: roundToStep(hunt.activeSeconds / 60, activeMinutesStep),
    areaM2: roundToStep(hunt.areaM2, areaStepM2),
    findCount: countFinds(huntFinds),
    trashCount,
  };
}
