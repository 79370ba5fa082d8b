import type { WatchAcknowledgement, WatchInboxEntry } from '@furrow/core';

import type { Account } from '../openAccount';
import type { WatchArrival } from './arrivals';
import { createMessageMerger } from './messageMerger';

interface MergedBatch {
  /** The entries whose effect is durable. The others must be merged again. */
  mergedKeys: string[];
  acknowledgements: WatchAcknowledgement[];
  arrivals: WatchArrival[];
}

/** An entry that fails is logged, and blocks no other. */
export async function mergeEntries(
  account: Account,
  entries: readonly WatchInboxEntry[],
): Promise<MergedBatch> {
  const mergeMessage = createMessageMerger(account);
  const batch: MergedBatch = { mergedKeys: [], acknowledgements: [], arrivals: [] };

  for (const { key, json } of entries) {
    if (account.closeSignal.aborted) break;
    try {
      const { acknowledgement, arrival } = await mergeMessage(json);
      batch.mergedKeys.push(key);
      if (acknowledgement) batch.acknowledgements.push(acknowledgement);
      if (arrival) batch.arrivals.push(arrival);
    } catch (error) {
      account.errorLog.logError('mergeWatchMessage', error);
    }
  }
  return batch;
}
