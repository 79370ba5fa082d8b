import { feedbackSchema, type Feedback } from '@furrow/core';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '../accountContext';
import { createRetryingTask } from '../retryingTask';
import { openAccountState, type AccountStates } from '../storage/storedState';
import { assertAccountOpen } from '../sync/syncFailure';

export interface FeedbackService {
  store: StoreApi<AccountStates['feedbackQueue']>;
  /** Resolves to the id of the feedback once it is stored. It does not wait for the network. */
  enqueueFeedback(input: Omit<Feedback, 'id'>): Promise<string>;
  /** Resolves after one attempt, and never rejects. What fails stays queued and is retried. */
  sendQueuedFeedback(): Promise<void>;
}

export async function openFeedbackService(context: AccountContext): Promise<FeedbackService> {
  const { adapters, apiClient } = context;
  const { store, updateState } = await openAccountState(context, 'feedbackQueue');

  async function sendFeedback(body: Feedback): Promise<void> {
    const path = '/feedback';
    await apiClient.sendRequest({ method: 'POST', path, body, responseSchema: z.unknown() });
    assertAccountOpen(context);
    await updateState(({ queuedFeedback }) => ({
      queuedFeedback: queuedFeedback.filter(({ id }) => id !== body.id),
    }));
  }

  // The requests are concurrent, so that a refused message does not block a later one.
  const sendQueuedFeedback = createRetryingTask(context, 'sendFeedback', async () => {
    const requests = store.getState().queuedFeedback.map(sendFeedback);
    await Promise.all(requests).finally(() => Promise.allSettled(requests));
  });
  void sendQueuedFeedback();

  return {
    store,
    sendQueuedFeedback,
    async enqueueFeedback(input) {
      const feedback = feedbackSchema.parse({ ...input, id: adapters.device.createUuid() });
      await updateState(({ queuedFeedback }) => ({
        queuedFeedback: [...queuedFeedback, feedback],
      }));
      void sendQueuedFeedback();
      return feedback.id;
    },
  };
}
