import { hasApiErrorCode } from '@furrow/core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { ServiceAdapters } from '../../../adapters/adapters';
import type { ErrorLog } from '../../diagnostics/errorLog';
import { createRetryingTask } from '../../retryingTask';

/** Ends sessions on the server, and retries until that succeeds. */
interface TokenRevoker {
  /** Resolves once `sessionToken` is queued in the keychain. It does not wait for the network. */
  enqueueToken(sessionToken: string): Promise<void>;
  /** Never rejects. A token stays queued until the server has answered for it. */
  revokeQueuedTokens(): Promise<void>;
}

export function createTokenRevoker(adapters: ServiceAdapters, errorLog: ErrorLog): TokenRevoker {
  const { apiClient, tokenStore } = adapters;
  const queueMutex = new Mutex();

  function updateQueue(getNextTokens: (tokens: string[]) => string[]): Promise<void> {
    return queueMutex.runExclusive(async () =>
      tokenStore.writeRevocationQueue(getNextTokens(await tokenStore.readRevocationQueue())),
    );
  }

  async function revokeToken(sessionToken: string): Promise<void> {
    try {
      await apiClient.sendRequest({
        method: 'POST',
        path: '/auth/sign-out',
        sessionToken,
        responseSchema: z.unknown(),
      });
    } catch (error) {
      if (!hasApiErrorCode(error, 'unauthorized')) throw error;
    }
    await updateQueue((tokens) => tokens.filter((token) => token !== sessionToken));
  }

  const revokeQueuedTokens = createRetryingTask(
    { adapters, errorLog },
    'revokeTokens',
    async () => {
      for (const token of await tokenStore.readRevocationQueue()) await revokeToken(token);
    },
  );

  return {
    revokeQueuedTokens,
    async enqueueToken(sessionToken) {
      await updateQueue((tokens) => [...tokens, sessionToken]);
      void revokeQueuedTokens();
    },
  };
}
