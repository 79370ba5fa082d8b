import type { WatchItemType } from '@furrow/core';

/** A change that a watch message made to the open account. */
export interface WatchArrival {
  id: string;
  type: WatchItemType;
  findNumber: number | null;
  outcome: 'saved' | 'unplaced' | 'undone';
}

export type ArrivalSummary =
  | { kind: 'single'; arrival: WatchArrival }
  | { kind: 'added'; findCount: number; flagCount: number; unplacedCount: number }
  | { kind: 'undone'; undoneCount: number };

/** An item that arrives together with its undo is left out. Null when nothing remains. */
export function summarizeArrivals(arrivals: readonly WatchArrival[]): ArrivalSummary | null {
  const arrivalsById = new Map<string, WatchArrival>();
  for (const arrival of arrivals) {
    if (arrivalsById.has(arrival.id)) arrivalsById.delete(arrival.id);
    else arrivalsById.set(arrival.id, arrival);
  }

  const changes = [...arrivalsById.values()];
  const [firstChange] = changes;
  if (!firstChange) return null;
  if (changes.length === 1) return { kind: 'single', arrival: firstChange };

  const additions = changes.filter(({ outcome }) => outcome !== 'undone');
  if (additions.length === 0) return { kind: 'undone', undoneCount: changes.length };
  return {
    kind: 'added',
    findCount: additions.filter(({ type }) => type === 'find').length,
    flagCount: additions.filter(({ type }) => type === 'flag').length,
    unplacedCount: additions.filter(({ outcome }) => outcome === 'unplaced').length,
  };
}
