import { MAX_WITHDRAWAL_ID_COUNT } from '@furrow/core';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { ServiceAdapters } from '../../adapters/adapters';
import type { ErrorLog } from '../diagnostics/errorLog';
import { createRetryingTask } from '../retryingTask';
import { createDeviceState, type DeviceStates } from '../storage/storedState';

/** Deletes contributions on the server. It outlasts a sign-out and the deletion of the account. */
export interface WithdrawalQueue {
  store: StoreApi<DeviceStates['withdrawalQueue']>;
  /** Resolves once `contributionIds` are stored. It does not wait for the network. */
  enqueueIds(contributionIds: readonly string[]): Promise<void>;
}

export function createWithdrawalQueue(
  adapters: ServiceAdapters,
  errorLog: ErrorLog,
): WithdrawalQueue {
  const { store, loadState, updateState } = createDeviceState(
    adapters.keyValueStore,
    'withdrawalQueue',
  );

  async function sendQueuedIds(): Promise<void> {
    const ids = (await loadState()).queuedIds.slice(0, MAX_WITHDRAWAL_ID_COUNT);
    if (ids.length === 0) return;
    await adapters.apiClient.sendRequest({
      method: 'POST',
      path: '/contrib/withdraw',
      body: { ids },
      responseSchema: z.unknown(),
    });
    await updateState(({ queuedIds }) => ({
      queuedIds: queuedIds.filter((id) => !ids.includes(id)),
    }));
    return sendQueuedIds();
  }

  const runWithdrawal = createRetryingTask({ adapters, errorLog }, 'sendWithdrawal', sendQueuedIds);
  void runWithdrawal();

  return {
    store,
    async enqueueIds(contributionIds) {
      await updateState(({ queuedIds }) => ({ queuedIds: [...queuedIds, ...contributionIds] }));
      void runWithdrawal();
    },
  };
}
