import { API_LIMITS } from '@furrow/core';

import type { Clock } from '../../adapters/clock/clock';

const MIN_BATCH_BYTES = 8 * 1024;
/** Takes about `TARGET_DURATION_MS` at 56 kbit/s. */
const INITIAL_BATCH_BYTES = 64 * 1024;
const TARGET_DURATION_MS = 10_000;
const MAX_GROWTH_FACTOR = 4;

/** Sizes the batches of one direction, so that a lost connection costs only seconds of progress. */
interface BatchSize {
  getMaxBytes(): number;
  /** Runs `sendRequest`, and adapts the size to its failure or, for a full batch, its duration. */
  measureRequest<T>(
    sendRequest: () => Promise<T>,
    isFullBatch: (response: T) => boolean,
  ): Promise<T>;
}

export function createBatchSize(clock: Clock): BatchSize {
  let maxBytes = INITIAL_BATCH_BYTES;

  function setMaxBytes(byteCount: number): void {
    maxBytes = Math.round(
      Math.min(Math.max(byteCount, MIN_BATCH_BYTES), API_LIMITS.syncBatchBytes),
    );
  }

  return {
    getMaxBytes: () => maxBytes,

    async measureRequest(sendRequest, isFullBatch) {
      const startMs = clock.getNowMs();
      const response = await sendRequest().catch((error: unknown) => {
        setMaxBytes(Math.min(maxBytes / 2, INITIAL_BATCH_BYTES));
        throw error;
      });
      if (isFullBatch(response)) {
        const durationMs = Math.max(clock.getNowMs() - startMs, 1);
        setMaxBytes(maxBytes * Math.min(TARGET_DURATION_MS / durationMs, MAX_GROWTH_FACTOR));
      } else {
        // The backlog has ended, and the next one may meet a slower network.
        setMaxBytes(Math.min(maxBytes, INITIAL_BATCH_BYTES));
      }
      return response;
    },
  };
}
