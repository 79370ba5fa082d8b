import type { Hunt } from '../records/entities';
import type { WatchItem } from './watchMessage';

type HuntSpan = Pick<Hunt, 'id' | 'startedAt' | 'endedAt'>;

export interface HuntLookup {
  activeHuntId: string | null;
  /** The hunt with `huntId`, or the one that it was joined to. Null when there is neither. */
  resolveHunt(huntId: string): HuntSpan | null;
  /** The hunt whose span holds `atMs`, within `HUNT_SPAN_TOLERANCE_MS`. */
  findHuntAt(atMs: number): Pick<Hunt, 'id'> | null;
}

/** Zero inside the span. An unfinished hunt's span has no end. */
export function getSpanDistanceMs({ startedAt, endedAt }: HuntSpan, atMs: number): number {
  const endedAtMs = endedAt === null ? Infinity : Date.parse(endedAt);
  return Math.max(0, Date.parse(startedAt) - atMs, atMs - endedAtMs);
}

function hasOnlyRequiredFields({ userId, huntId, accuracyM }: WatchItem): boolean {
  return userId === undefined && huntId === undefined && accuracyM === undefined;
}

/** `item.huntId` is stale when that hunt ended on the phone while the watch was out of range. */
export function selectItemHuntId(item: WatchItem, lookup: HuntLookup): string | null {
  const ownHunt = item.huntId ? lookup.resolveHunt(item.huntId) : null;
  if (ownHunt && getSpanDistanceMs(ownHunt, item.at) === 0) return ownHunt.id;

  const hunt = lookup.findHuntAt(item.at);
  if (hunt) return hunt.id;
  return hasOnlyRequiredFields(item) ? lookup.activeHuntId : null;
}
