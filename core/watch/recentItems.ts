import { getPendingMessages, type Outbox } from './outbox';
import type { WatchRecentItem } from './phoneMessage';
import { isWatchItem, type WatchItem } from './watchMessage';

export interface RecentItem extends WatchRecentItem {
  /** `queued` awaits its acknowledgement, and `removing` that of its undo. */
  status: 'queued' | 'stored' | 'removing';
}

function describeQueuedItem(item: WatchItem): RecentItem {
  const itemNumber = item.findNumber ?? item.flagNumber;
  return {
    id: item.id,
    type: item.type,
    atMs: item.at,
    huntId: item.huntId ?? null,
    numberLabel: itemNumber ? String(itemNumber) : null,
    hasPosition: item.lat !== null,
    status: 'queued',
  };
}

/** The phone's `recentItems` and the queued items, newest first. */
export function getRecentItems(outbox: Outbox): RecentItem[] {
  const messages = getPendingMessages(outbox);
  const storedItems = (outbox.huntState?.recentItems ?? []).map((item): RecentItem => {
    const hasUndo = messages.some((undo) => undo.type === 'undo' && undo.itemId === item.id);
    return { ...item, status: hasUndo ? 'removing' : 'stored' };
  });
  const queuedItems = messages
    .filter(isWatchItem)
    .filter((item) => !storedItems.some(({ id }) => id === item.id))
    .map(describeQueuedItem);
  return [...queuedItems.reverse(), ...storedItems].sort(
    (first, second) => second.atMs - first.atMs,
  );
}
