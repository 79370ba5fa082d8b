import { doBoundingBoxesIntersect, expandBoundingBox } from '../../geo';
import { findSpanAt } from '../../hunts';
import {
  hasPosition,
  type BoundingBox,
  type Find,
  type Flag,
  type Payload,
  type Position,
} from '../../records';
import type { SiteIndex } from '../../sites';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../time';

/** Holds the center of any six-figure grid square that the trail enters. */
const AREA_MARGIN_M = 75;
/** The local time of day of an imported find that has only a date, and no hunt. */
export const DEFAULT_TIME_OF_DAY_MS = 12 * MS_PER_HOUR;

export interface IndexedHunt {
  hunt: Payload<'hunt'> & { id: string };
  startMs: number;
  endMs: number;
  area: BoundingBox | null;
}

/** `siteId` is resolved, so it is never that of a merged site. */
export interface FindLocation {
  position: Position | null;
  siteId: string | null;
}

export interface HuntIndex {
  addHunt(hunt: IndexedHunt['hunt']): IndexedHunt;
  /** The hunts that started from two days before `timeMs` to one day after. */
  listHuntsNear(timeMs: number): IndexedHunt[];
  findHuntAtTime(timeMs: number, location: FindLocation): IndexedHunt | undefined;
  /** Among the hunts that started on the local date of `localMs`. */
  findHuntOnDate(localMs: number, location: FindLocation): IndexedHunt | undefined;
  findRecordHunt(record: Find | Flag): IndexedHunt | undefined;
}

export function holdsFind(
  { area, hunt }: IndexedHunt,
  { position, siteId }: FindLocation,
): boolean {
  if (!position) return siteId !== null && hunt.siteId === siteId;
  const { lat, lon } = position;
  return area !== null && doBoundingBoxesIntersect(area, [lon, lat, lon, lat]);
}

function getDayNumber(timeMs: number): number {
  return Math.floor(timeMs / MS_PER_DAY);
}

/** Groups the hunts by their local start date, so that a lookup does not grow with the account. */
export function createHuntIndex(
  hunts: readonly IndexedHunt['hunt'][],
  { resolveSite }: SiteIndex,
): HuntIndex {
  const huntsByDay = new Map<number, IndexedHunt[]>();

  const addHunt: HuntIndex['addHunt'] = (hunt) => {
    const { startedAt, endedAt, bbox, utcOffsetMinutes } = hunt;
    const indexed = {
      hunt: { ...hunt, siteId: resolveSite(hunt.siteId)?.id ?? null },
      area: bbox && expandBoundingBox(bbox, AREA_MARGIN_M),
      startMs: Date.parse(startedAt),
      endMs: Date.parse(endedAt ?? startedAt),
    };
    const dayNumber = getDayNumber(indexed.startMs + utcOffsetMinutes * MS_PER_MINUTE);
    const dayHunts = huntsByDay.get(dayNumber) ?? [];
    dayHunts.push(indexed);
    huntsByDay.set(dayNumber, dayHunts);
    return indexed;
  };

  const listHuntsNear: HuntIndex['listHuntsNear'] = (timeMs) =>
    [-2, -1, 0, 1].flatMap((dayOffset) => huntsByDay.get(getDayNumber(timeMs) + dayOffset) ?? []);

  const findHuntAtTime: HuntIndex['findHuntAtTime'] = (timeMs, location) => {
    const candidates = listHuntsNear(timeMs).filter(
      (indexed) => !location.position || !indexed.area || holdsFind(indexed, location),
    );
    return findSpanAt(candidates, timeMs);
  };

  const findHuntOnDate: HuntIndex['findHuntOnDate'] = (localMs, location) =>
    huntsByDay.get(getDayNumber(localMs))?.find((indexed) => holdsFind(indexed, location));

  hunts.forEach(addHunt);

  return {
    addHunt,
    listHuntsNear,
    findHuntAtTime,
    findHuntOnDate,
    findRecordHunt(record) {
      const timeMs = Date.parse(record.createdAt);
      const localMs = timeMs + record.utcOffsetMinutes * MS_PER_MINUTE;
      const position = hasPosition(record) ? record : null;
      const location = { position, siteId: resolveSite(record.siteId)?.id ?? null };
      const hasOnlyDate =
        record.importId !== null && localMs % MS_PER_DAY === DEFAULT_TIME_OF_DAY_MS;
      return hasOnlyDate ? findHuntOnDate(localMs, location) : findHuntAtTime(timeMs, location);
    },
  };
}
