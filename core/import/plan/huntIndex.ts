import { doBoundingBoxesIntersect, expandBoundingBox } from '../../geo';
import type { BoundingBox, Payload, Position } from '../../records';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../time';

/** Holds the center of any six-figure grid square that the trail enters. */
const AREA_MARGIN_M = 75;

export interface IndexedHunt {
  hunt: Payload<'hunt'> & { id: string };
  startMs: number;
  endMs: number;
  area: BoundingBox | null;
}

export interface HuntIndex {
  /** The hunts that started from two days before `timeMs` to one day after. */
  listHuntsNear(timeMs: number): IndexedHunt[];
  /** The hunts that started on the local date of `localMs`. */
  listHuntsOn(localMs: number): IndexedHunt[];
}

export function indexHunt(hunt: IndexedHunt['hunt']): IndexedHunt {
  const { startedAt, endedAt, bbox } = hunt;
  const area = bbox && expandBoundingBox(bbox, AREA_MARGIN_M);
  return { hunt, area, startMs: Date.parse(startedAt), endMs: Date.parse(endedAt ?? startedAt) };
}

export function holdsPosition({ area }: IndexedHunt, { lat, lon }: Position): boolean {
  return area !== null && doBoundingBoxesIntersect(area, [lon, lat, lon, lat]);
}

function getDayNumber(timeMs: number): number {
  return Math.floor(timeMs / MS_PER_DAY);
}

/** Groups the hunts by their local start date, so that a lookup does not grow with the account. */
export function createHuntIndex(hunts: readonly IndexedHunt[]): HuntIndex {
  const huntsByDay = new Map<number, IndexedHunt[]>();
  for (const indexed of hunts) {
    const dayNumber = getDayNumber(indexed.startMs + indexed.hunt.utcOffsetMinutes * MS_PER_MINUTE);
    const dayHunts = huntsByDay.get(dayNumber) ?? [];
    dayHunts.push(indexed);
    huntsByDay.set(dayNumber, dayHunts);
  }

  return {
    listHuntsOn: (localMs) => huntsByDay.get(getDayNumber(localMs)) ?? [],
    listHuntsNear: (timeMs) =>
      [-2, -1, 0, 1].flatMap((dayOffset) => huntsByDay.get(getDayNumber(timeMs) + dayOffset) ?? []),
  };
}
