import type { Hunt } from '../records/entities';
import { MS_PER_MINUTE, sortByTime } from '../time';
import type { WatchItem } from './watchMessage';

const HUNT_SPAN_TOLERANCE_MS = 5 * MS_PER_MINUTE;

type HuntSpan = Pick<Hunt, 'id' | 'startedAt' | 'endedAt'>;

export interface HuntCandidates {
  /** Every hunt of the account that is not deleted. */
  hunts: readonly HuntSpan[];
  activeHuntId: string | null;
}

/** Zero inside the span. An unfinished hunt's span has no end. */
export function getSpanDistanceMs({ startedAt, endedAt }: HuntSpan, atMs: number): number {
  const endedAtMs = endedAt === null ? Infinity : Date.parse(endedAt);
  return Math.max(0, Date.parse(startedAt) - atMs, atMs - endedAtMs);
}

/** Ties go to the latest `startedAt`, because an unfinished hunt's span contains every later time. */
function findHuntAt(hunts: readonly HuntSpan[], atMs: number): HuntSpan | undefined {
  const nearHunts = hunts.filter((hunt) => getSpanDistanceMs(hunt, atMs) <= HUNT_SPAN_TOLERANCE_MS);
  return sortByTime(nearHunts, ({ startedAt }) => startedAt, 'newestFirst').sort(
    (first, second) => getSpanDistanceMs(first, atMs) - getSpanDistanceMs(second, atMs),
  )[0];
}

function hasOnlyRequiredFields({ userId, huntId, accuracyM }: WatchItem): boolean {
  return userId === undefined && huntId === undefined && accuracyM === undefined;
}

/**
 * The item's own hunt wins, unless `at` is outside its span and nearer to a later one. That
 * happens when the watch was out of range while one hunt ended and the next one started.
 */
export function selectItemHuntId(item: WatchItem, candidates: HuntCandidates): string | null {
  const ownHunt = candidates.hunts.find(({ id }) => id === item.huntId);
  if (ownHunt && getSpanDistanceMs(ownHunt, item.at) === 0) return ownHunt.id;

  const minStartMs = ownHunt ? Date.parse(ownHunt.startedAt) : 0;
  const hunts = candidates.hunts.filter(({ startedAt }) => Date.parse(startedAt) >= minStartMs);
  const hunt = findHuntAt(hunts, item.at) ?? ownHunt;
  if (hunt) return hunt.id;
  return hasOnlyRequiredFields(item) ? candidates.activeHuntId : null;
}
