import type { WatchItemType } from '@furrow/core';

export interface ItemArrival {
  id: string;
  type: WatchItemType;
  findNumber: number | null;
  outcome: 'saved' | 'unplaced' | 'undone';
}

/** A change that a watch message made to the open account. A `hunt` has been finished. */
export type WatchArrival = ItemArrival | { id: string; type: 'hunt' };

export type ArrivalSummary =
  | { kind: 'hunt'; huntId: string }
  | { kind: 'single'; arrival: ItemArrival }
  | { kind: 'added'; counts: Record<WatchItemType, number>; unplacedCount: number }
  | { kind: 'undone'; undoneCount: number };

/**
 * A finished hunt stands for its items. An item that arrives together with its undo is left out.
 * Null when nothing remains.
 */
export function summarizeArrivals(arrivals: readonly WatchArrival[]): ArrivalSummary | null {
  const hunt = arrivals.findLast(({ type }) => type === 'hunt');
  if (hunt) return { kind: 'hunt', huntId: hunt.id };

  const arrivalsById = new Map<string, ItemArrival>();
  for (const arrival of arrivals.filter((candidate) => candidate.type !== 'hunt')) {
    if (arrivalsById.has(arrival.id)) arrivalsById.delete(arrival.id);
    else arrivalsById.set(arrival.id, arrival);
  }

  const changes = [...arrivalsById.values()];
  const [firstChange] = changes;
  if (!firstChange) return null;
  if (changes.length === 1) return { kind: 'single', arrival: firstChange };

  const additions = changes.filter(({ outcome }) => outcome !== 'undone');
  if (additions.length === 0) return { kind: 'undone', undoneCount: changes.length };
  const counts = { flag: 0, find: 0, trash: 0 };
  for (const { type } of additions) counts[type] += 1;
  const unplacedCount = additions.filter(({ outcome }) => outcome === 'unplaced').length;
  return { kind: 'added', counts, unplacedCount };
}
