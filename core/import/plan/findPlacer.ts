import { formatTimestamp, type Find } from '../../records';
import type { SiteIndex } from '../../sites';
import { toEpochMs } from '../dateText';
import type { SourceTime } from '../sourceItems';
import {
  createHuntIndex,
  DEFAULT_TIME_OF_DAY_MS,
  holdsFind,
  type FindLocation,
  type IndexedHunt,
} from './huntIndex';
import type { ImportPlan, PlanContext } from './importPlan';

export type Placement = Pick<Find, 'huntId' | 'siteId' | 'createdAt' | 'utcOffsetMinutes'>;

export interface FindPlacer {
  placeAtTime(time: SourceTime, location: FindLocation): Placement;
  /** For a find without a date: in the one hunt of the same file that holds it, or else null. */
  placeInPlannedHunt(location: FindLocation): Placement | null;
}

function buildPlacement(
  timeMs: number,
  utcOffsetMinutes: number,
  { siteId }: FindLocation,
  hunt?: IndexedHunt['hunt'],
): Placement {
  return {
    huntId: hunt?.id ?? null,
    siteId: siteId ?? hunt?.siteId ?? null,
    createdAt: formatTimestamp(timeMs),
    utcOffsetMinutes,
  };
}

/** A find without a time of day takes the hunt's start, so that it lies within the hunt's span. */
function placeAtStart({ hunt, startMs }: IndexedHunt, location: FindLocation): Placement {
  return buildPlacement(startMs, hunt.utcOffsetMinutes, location, hunt);
}

export function createFindPlacer(
  plan: ImportPlan,
  context: PlanContext,
  siteIndex: SiteIndex,
): FindPlacer {
  const huntIndex = createHuntIndex(context.records.hunt, siteIndex);
  const plannedHunts = plan.records.hunt.map(({ id, payload }) =>
    huntIndex.addHunt({ ...payload, id }),
  );

  return {
    placeAtTime({ localMs, hasTimeOfDay, utcOffsetMinutes }, location) {
      const noonMs = localMs + DEFAULT_TIME_OF_DAY_MS;
      const phoneOffsetMinutes = context.getUtcOffsetMinutes(hasTimeOfDay ? localMs : noonMs);
      if (!hasTimeOfDay) {
        const dayHunt = huntIndex.findHuntOnDate(localMs, location);
        if (dayHunt) return placeAtStart(dayHunt, location);
        return buildPlacement(toEpochMs(noonMs, phoneOffsetMinutes), phoneOffsetMinutes, location);
      }
      const timeMs = toEpochMs(localMs, utcOffsetMinutes ?? phoneOffsetMinutes);
      const match = huntIndex.findHuntAtTime(timeMs, location);
      // A time in UTC says nothing of the time zone in which it was recorded.
      return buildPlacement(timeMs, utcOffsetMinutes || phoneOffsetMinutes, location, match?.hunt);
    },

    placeInPlannedHunt(location) {
      const [match, otherMatch] = plannedHunts.filter((indexed) => holdsFind(indexed, location));
      return match && !otherMatch ? placeAtStart(match, location) : null;
    },
  };
}
