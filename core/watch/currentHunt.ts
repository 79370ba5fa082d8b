import { getPendingMessages, type Outbox } from './outbox';
import type { WatchHunt } from './phoneMessage';
import {
  isWatchHuntEvent,
  isWatchItem,
  type WatchHuntEvent,
  type WatchItemType,
} from './watchMessage';

export interface CurrentHunt extends WatchHunt {
  /** The instant at which the timer read `elapsedMs`. */
  elapsedAtMs: number;
}

const EVENT_STATUSES = { pause: 'paused', resume: 'recording', end: 'finished' } as const;

export function getHuntElapsedMs(hunt: CurrentHunt, atMs: number): number {
  const advanceMs = hunt.status === 'recording' ? atMs - hunt.elapsedAtMs : 0;
  return Math.max(0, hunt.elapsedMs + advanceMs);
}

function buildStartedHunt({ huntId, at }: WatchHuntEvent): CurrentHunt {
  return {
    id: huntId,
    siteName: null,
    status: 'recording',
    startedAtMs: at,
    statusChangedAtMs: at,
    elapsedMs: 0,
    elapsedAtMs: at,
    flagCount: 0,
    findCount: 0,
    trashCount: 0,
    nextFlagNumber: 1,
  };
}

function applyHuntEvent(hunt: CurrentHunt | null, event: WatchHuntEvent): CurrentHunt | null {
  if (event.type === 'start') {
    // The phone joins a `start` to its own unfinished hunt.
    const isKnown = hunt && (hunt.status !== 'finished' || hunt.id === event.huntId);
    return isKnown ? hunt : buildStartedHunt(event);
  }

  const status = EVENT_STATUSES[event.type];
  if (!hunt || hunt.status === 'finished' || hunt.status === status) return hunt;
  // A later pause or resume on the phone outranks the watch's, but not its `end`.
  if (event.at < (event.type === 'end' ? hunt.startedAtMs : hunt.statusChangedAtMs)) return hunt;

  const elapsedMs = getHuntElapsedMs(hunt, event.at);
  return { ...hunt, status, statusChangedAtMs: event.at, elapsedMs, elapsedAtMs: event.at };
}

/** The phone's hunt with the watch's unacknowledged events applied, each at its own time. */
export function getCurrentHunt(outbox: Outbox): CurrentHunt | null {
  const { huntState } = outbox;
  const phoneHunt = huntState?.hunt
    ? { ...huntState.hunt, elapsedAtMs: huntState.publishedAtMs }
    : null;
  return getPendingMessages(outbox).filter(isWatchHuntEvent).reduce(applyHuntEvent, phoneHunt);
}

export interface OutboxCounts {
  flagCount: number;
  findCount: number;
  trashCount: number;
  /** The queued items and undos of any hunt. An item and its own undo cancel out. */
  waitingCount: number;
}

/** The current hunt's counts as they will be once the phone has merged the outbox. */
export function getOutboxCounts(outbox: Outbox): OutboxCounts {
  const hunt = getCurrentHunt(outbox);
  const queuedIds = new Set(outbox.entries.map(({ message }) => message.id));
  const changes = getPendingMessages(outbox)
    .filter((message) => message.type === 'undo' || isWatchItem(message))
    .filter((message) => message.type !== 'undo' || !queuedIds.has(message.itemId));

  const counts: Record<WatchItemType, number> = {
    flag: hunt?.flagCount ?? 0,
    find: hunt?.findCount ?? 0,
    trash: hunt?.trashCount ?? 0,
  };
  for (const change of changes) {
    if ((change.huntId ?? null) !== (hunt?.id ?? null)) continue;
    if (change.type === 'undo') counts[change.itemType] -= 1;
    else counts[change.type] += 1;
  }

  return {
    flagCount: Math.max(0, counts.flag),
    findCount: Math.max(0, counts.find),
    trashCount: Math.max(0, counts.trash),
    waitingCount: changes.length,
  };
}
