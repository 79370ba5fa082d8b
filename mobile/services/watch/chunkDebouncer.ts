import { MAX_CHUNK_FIX_COUNT, type WatchFixChunk } from '@furrow/core';

import type { CancelTimeout, Clock } from '../../adapters/clock/clock';
import type { RoutedEntry } from './mergeEntries';

const DEBOUNCE_DELAY_MS = 5000;

function getChunk(entry: RoutedEntry): WatchFixChunk | null {
  return entry.action === 'merge' && entry.message.type === 'fixes' ? entry.message : null;
}

function getFirstFixMs({ fixes }: WatchFixChunk): number {
  return fixes[0]?.[0] ?? 0;
}

/**
 * The platform delivers a backlog one chunk at a time, and each merge analyzes the whole track. The
 * returned filter leaves chunks in the inbox while the newest is full, because more then follow.
 */
export function createChunkDebouncer(
  clock: Clock,
  onDelayEnd: () => void,
): (entries: RoutedEntry[]) => RoutedEntry[] {
  let waitingCount = 0;
  let lastArrivalMs = 0;
  let cancelTimeout: CancelTimeout | null = null;

  return (entries) => {
    const chunks = entries
      .flatMap((entry) => getChunk(entry) ?? [])
      .sort((first, second) => getFirstFixMs(first) - getFirstFixMs(second));
    if (chunks.length > waitingCount) lastArrivalMs = clock.getNowMs();
    const remainingMs = DEBOUNCE_DELAY_MS - Math.abs(clock.getNowMs() - lastArrivalMs);
    const isWaiting = chunks.at(-1)?.fixes.length === MAX_CHUNK_FIX_COUNT && remainingMs > 0;

    waitingCount = isWaiting ? chunks.length : 0;
    cancelTimeout?.();
    cancelTimeout = isWaiting ? clock.startTimeout(onDelayEnd, remainingMs) : null;
    return isWaiting ? entries.filter((entry) => !getChunk(entry)) : entries;
  };
}
