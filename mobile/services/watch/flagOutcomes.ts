import type { WatchFlagOutcome } from '@furrow/core';

import type { AccountContext } from '../accountContext';
import type { FlagService } from '../flags/flagService';
import { openAccountState } from '../storage/storedState';

const MAX_OUTCOME_COUNT = 200;

type Outcome = Pick<WatchFlagOutcome, 'id' | 'at' | 'flagId' | 'outcome'>;

export interface FlagOutcomes {
  /** Ignores a duplicate, and a message that is older than the flag's latest outcome. */
  applyFlagOutcome(message: Outcome): Promise<void>;
  /** Applies the outcome that arrived before the flag, if there is one. */
  applyEarlyOutcome(flagId: string): Promise<void>;
}

export async function openFlagOutcomes(
  context: AccountContext,
  flagService: FlagService,
): Promise<FlagOutcomes> {
  const { store, updateState } = await openAccountState(context, 'watchFlagOutcomes');

  async function writeOutcome({ id, at, flagId, outcome }: Outcome): Promise<void> {
    const flag = context.stores.flag.getState().getById(flagId);
    const isClosedLater = flag?.closedAt && Date.parse(flag.closedAt) > at;
    if (flag && !isClosedLater) {
      if (outcome) await flagService.closeFlag(flagId, outcome, at);
      else if (flag.closedAt) await flagService.reopenFlag(flagId);
    }
    const received = { id, at, flagId, outcome, isPending: !flag };
    await updateState((outcomes) =>
      [...outcomes.filter((other) => other.id !== id), received].slice(-MAX_OUTCOME_COUNT),
    );
  }

  return {
    async applyFlagOutcome(message) {
      const isObsolete = store
        .getState()
        .some(
          ({ id, at, flagId }) =>
            id === message.id || (flagId === message.flagId && at > message.at),
        );
      if (!isObsolete) await writeOutcome(message);
    },

    async applyEarlyOutcome(flagId) {
      const latest = store.getState().findLast((received) => received.flagId === flagId);
      if (latest?.isPending) await writeOutcome(latest);
    },
  };
}
