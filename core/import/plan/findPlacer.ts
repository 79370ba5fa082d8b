import { findSpanAt } from '../../hunts';
import { formatTimestamp, type Find, type Position } from '../../records';
import { MS_PER_HOUR } from '../../time';
import { toEpochMs } from '../dateText';
import type { SourceTime } from '../sourceItems';
import { createHuntIndex, holdsPosition, indexHunt, type IndexedHunt } from './huntIndex';
import type { ImportPlan, PlanContext } from './importPlan';

export type Placement = Pick<Find, 'huntId' | 'siteId' | 'createdAt' | 'utcOffsetMinutes'>;

interface FindLocation {
  position: Position | null;
  siteId: string | null;
}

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

function holdsFind(indexed: IndexedHunt, { position, siteId }: FindLocation): boolean {
  return position
    ? holdsPosition(indexed, position)
    : siteId !== null && indexed.hunt.siteId === siteId;
}

export function createFindPlacer(plan: ImportPlan, context: PlanContext): FindPlacer {
  const plannedHunts = plan.records.hunt.map(({ id, payload }) => indexHunt({ ...payload, id }));
  const huntIndex = createHuntIndex([...context.records.hunt.map(indexHunt), ...plannedHunts]);

  return {
    placeAtTime({ localMs, hasTimeOfDay, utcOffsetMinutes }, location) {
      const noonMs = localMs + 12 * MS_PER_HOUR;
      const phoneOffsetMinutes = context.getUtcOffsetMinutes(hasTimeOfDay ? localMs : noonMs);
      if (!hasTimeOfDay) {
        const dayHunt = huntIndex
          .listHuntsOn(localMs)
          .find((indexed) => holdsFind(indexed, location));
        if (dayHunt) return placeAtStart(dayHunt, location);
        return buildPlacement(toEpochMs(noonMs, phoneOffsetMinutes), phoneOffsetMinutes, location);
      }
      const timeMs = toEpochMs(localMs, utcOffsetMinutes ?? phoneOffsetMinutes);
      const candidates = huntIndex
        .listHuntsNear(timeMs)
        .filter((indexed) => !location.position || !indexed.area || holdsFind(indexed, location));
      const match = findSpanAt(candidates, timeMs);
      // A time in UTC says nothing of the time zone in which it was recorded.
      return buildPlacement(timeMs, utcOffsetMinutes || phoneOffsetMinutes, location, match?.hunt);
    },

    placeInPlannedHunt(location) {
      const [match, otherMatch] = plannedHunts.filter((indexed) => holdsFind(indexed, location));
      return match && !otherMatch ? placeAtStart(match, location) : null;
    },
  };
}
