import { getDistanceM } from '../geo/distance';
import { createLocalProjection } from '../geo/localProjection';
import type { AccurateFix } from '../hunts/track/locationFix';
import { hasPosition, type Position } from '../records/fields';
import { getPendingMessages, type Outbox } from './outbox';
import type { WatchOpenFlag } from './phoneMessage';

const MAX_FLAG_DISTANCE_M = 2000;
const MIN_ARRIVAL_RADIUS_M = 3;
/** GPS drift during the dig must not replace Find, Trash and Nothing with the arrow. */
const DEPARTURE_RADIUS_FACTOR = 2;
const MIN_COURSE_DISTANCE_M = 5;

/** With a `position`, only the flags within 2 km of it, nearest first. */
export function getOpenFlags(outbox: Outbox, position: Position | null): WatchOpenFlag[] {
  const flagsById = new Map(outbox.huntState?.openFlags.map((flag) => [flag.id, flag]));
  const closedIds = new Set<string>();
  for (const message of getPendingMessages(outbox)) {
    if (message.type === 'flag' && message.flagNumber && hasPosition(message)) {
      const { id, flagNumber, lat, lon } = message;
      flagsById.set(id, { id, flagNumber, lat, lon });
    } else if (message.type === 'undo') {
      flagsById.delete(message.itemId);
    } else if (message.type === 'flagOutcome') {
      if (message.outcome) closedIds.add(message.flagId);
      else closedIds.delete(message.flagId);
    }
  }

  const flags = [...flagsById.values()].filter(({ id }) => !closedIds.has(id));
  if (!position) return flags;
  return flags
    .filter((flag) => getDistanceM(position, flag) <= MAX_FLAG_DISTANCE_M)
    .sort((first, second) => getDistanceM(position, first) - getDistanceM(position, second));
}

export function getArrivalRadiusM({ accuracyM }: AccurateFix): number {
  return Math.max(MIN_ARRIVAL_RADIUS_M, accuracyM);
}

export function isAtFlag(flag: Position, fix: AccurateFix, wasAtFlag: boolean): boolean {
  const radiusM = getArrivalRadiusM(fix) * (wasAtFlag ? DEPARTURE_RADIUS_FACTOR : 1);
  return getDistanceM(fix, flag) <= radiusM;
}

function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Clockwise from true north. */
function getBearingDeg(from: Position, to: Position): number {
  const { eastM, northM } = createLocalProjection(from).toLocalPoint(to);
  return normalizeDegrees((Math.atan2(eastM, northM) * 180) / Math.PI);
}

/** The direction of travel. */
export interface Course {
  /** Where `bearingDeg` was last measured. */
  origin: Position;
  /** Null until the wearer has moved `MIN_COURSE_DISTANCE_M`. */
  bearingDeg: number | null;
}

export function updateCourse(course: Course | null, position: Position): Course {
  if (!course) return { origin: position, bearingDeg: null };
  if (getDistanceM(course.origin, position) < MIN_COURSE_DISTANCE_M) return course;
  return { origin: position, bearingDeg: getBearingDeg(course.origin, position) };
}

/** Clockwise from the top of the display. Null when `compassDeg` and `courseDeg` are both null. */
export function getArrowDeg(
  position: Position,
  flag: Position,
  { compassDeg, courseDeg }: { compassDeg: number | null; courseDeg: number | null },
): number | null {
  const headingDeg = compassDeg ?? courseDeg;
  return headingDeg === null ? null : normalizeDegrees(getBearingDeg(position, flag) - headingDeg);
}
