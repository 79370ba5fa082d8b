import { MS_PER_MINUTE } from '@furrow/core';
import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '../../../adapters/clock/clock';
import type { Account } from '../../openAccount';
import type { WatchLinkState } from '../linkMonitor';
import { getLiveHunt } from './localHunts';

/** The time that a returning watch is given to deliver its fixes. */
const DELIVERY_TIMEOUT_MS = 2 * MS_PER_MINUTE;

/**
 * Returns a function that tells the recording whether the watch has left with the user, so that a
 * phone in the car raises no reminder. It also runs on each change of the link.
 */
export function createAwayMonitor(
  clock: Clock,
  linkStore: StoreApi<WatchLinkState>,
  getAccount: () => Account | null,
): () => void {
  let returnedAtMs = -Infinity;

  function isWatchAway(account: Account): boolean {
    const hunt = getLiveHunt(account);
    if (!hunt) return false;
    const { status, lastContactAtMs } = linkStore.getState();
    const isRecordingOnWatch =
      account.huntMergeLog.getState(hunt.id).isKnownToWatch ||
      (lastContactAtMs ?? 0) >= Date.parse(hunt.startedAt);
    const isDelivering = clock.getNowMs() - returnedAtMs < DELIVERY_TIMEOUT_MS;
    return isRecordingOnWatch && (status === 'outOfRange' || isDelivering);
  }

  function reportAwayStatus(): void {
    const account = getAccount();
    account?.recordingService.setIsWatchAway(isWatchAway(account));
  }

  linkStore.subscribe(({ status }, previous) => {
    if (previous.status === 'outOfRange' && status === 'linked') {
      returnedAtMs = clock.getNowMs();
      clock.startTimeout(reportAwayStatus, DELIVERY_TIMEOUT_MS);
    }
    reportAwayStatus();
  });
  return reportAwayStatus;
}
