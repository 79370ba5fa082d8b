import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { ServiceAdapters } from '../../adapters/adapters';
import { hasApiErrorCode } from '../../adapters/api/apiError';
import type { ErrorLog } from '../diagnostics/errorLog';

/** Ends sessions on the server. It retries on reconnecting and on returning to the foreground. */
interface TokenRevoker {
  /** Resolves once `sessionToken` is queued in the keychain. It does not wait for the network. */
  enqueueToken(sessionToken: string): Promise<void>;
  /** Never rejects. A token stays queued until the server has answered for it. */
  revokeQueuedTokens(): Promise<void>;
}

export function createTokenRevoker(
  { apiClient, connectivity, device, tokenStore }: ServiceAdapters,
  errorLog: ErrorLog,
): TokenRevoker {
  const queueMutex = new Mutex();

  function updateQueue(getNextTokens: (tokens: string[]) => string[]): Promise<void> {
    return queueMutex.runExclusive(async () =>
      tokenStore.writeRevocationQueue(getNextTokens(await tokenStore.readRevocationQueue())),
    );
  }

  async function revokeToken(sessionToken: string): Promise<void> {
    try {
      const path = '/auth/sign-out';
      await apiClient.sendRequest({
        method: 'POST',
        path,
        sessionToken,
        responseSchema: z.unknown(),
      });
    } catch (error) {
      if (!hasApiErrorCode(error, 'unauthorized')) throw error;
    }
    await updateQueue((tokens) => tokens.filter((token) => token !== sessionToken));
  }

  async function revokeQueuedTokens(): Promise<void> {
    try {
      for (const token of await tokenStore.readRevocationQueue()) await revokeToken(token);
    } catch (error) {
      if (!hasApiErrorCode(error, 'offline')) errorLog.logError('revokeQueuedTokens', error);
    }
  }

  connectivity.onConnectivityChange((isOnline) => {
    if (isOnline) void revokeQueuedTokens();
  });
  device.onForegroundChange((isInForeground) => {
    if (isInForeground) void revokeQueuedTokens();
  });

  return {
    revokeQueuedTokens,
    async enqueueToken(sessionToken) {
      await updateQueue((tokens) => [...tokens, sessionToken]);
      void revokeQueuedTokens();
    },
  };
}
