import {
  deriveContributionId,
  IDS_PER_CONTRIBUTION_SECRET,
  listContributionIds,
} from '@furrow/core';

import type { PreferencesService } from '../account/preferencesService';
import type { AccountContext } from '../accountContext';
import { openAccountState } from '../storage/storedState';
import type { WithdrawalQueue } from './withdrawalQueue';

export interface ContributionIdContext extends AccountContext {
  preferencesService: PreferencesService;
  withdrawalQueue: WithdrawalQueue;
}

/** Each phone adds its own secret to `contributionSecrets`. Calls must not overlap. */
interface ContributionIdRegistry {
  reserveId(): Promise<string>;
  /** Every id that any phone can have used since the last withdrawal. */
  listCurrentIds(): string[];
  /** Queues the deletion of `extraIds`, and of each withdrawal's ids that are not yet queued. */
  enqueueWithdrawnIds(extraIds: readonly string[]): Promise<void>;
}

export async function openContributionIdRegistry(
  context: ContributionIdContext,
): Promise<ContributionIdRegistry> {
  const { getPreferences, updatePreferences } = context.preferencesService;
  const ownSecret = await openAccountState(context, 'contributionSecret');
  const appliedCounts = await openAccountState(context, 'contributionWithdrawals');

  async function createSecret(): Promise<string> {
    const secret = context.adapters.device.createUuid();
    const contributionSecrets = [...getPreferences().contributionSecrets, secret].sort();
    await updatePreferences({ contributionSecrets });
    return secret;
  }

  function listUnqueuedIds(secret: string, withdrawalCount: number): string[] {
    const ids: string[] = [];
    const appliedCount = appliedCounts.store.getState()[secret] ?? 0;
    for (let count = appliedCount; count < withdrawalCount; count += 1) {
      ids.push(...listContributionIds(secret, count));
    }
    return ids;
  }

  return {
    async reserveId() {
      const state = ownSecret.store.getState();
      const { secret, nextIndex } =
        state && state.nextIndex < IDS_PER_CONTRIBUTION_SECRET
          ? state
          : { secret: await createSecret(), nextIndex: 0 };
      await ownSecret.writeState({ secret, nextIndex: nextIndex + 1 });
      return deriveContributionId(secret, getPreferences().withdrawalCount, nextIndex);
    },

    listCurrentIds() {
      const { contributionSecrets, withdrawalCount } = getPreferences();
      return contributionSecrets.flatMap((secret) => listContributionIds(secret, withdrawalCount));
    },

    async enqueueWithdrawnIds(extraIds) {
      const { contributionSecrets: secrets, withdrawalCount } = getPreferences();
      const derivedIds = secrets.flatMap((secret) => listUnqueuedIds(secret, withdrawalCount));
      const ids = new Set([...extraIds, ...derivedIds]);
      if (ids.size === 0) return;
      await context.withdrawalQueue.enqueueIds([...ids]);
      await appliedCounts.writeState(
        Object.fromEntries(secrets.map((secret) => [secret, withdrawalCount])),
      );
    },
  };
}
