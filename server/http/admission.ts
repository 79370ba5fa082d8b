import type { Request, Response } from 'express';

import { getSession } from '../account/auth/authenticator';
import { ApiError } from './apiError';

const RETRY_DETAILS = { retryAfterSeconds: 5 };

interface ConcurrencyLimit {
  perClient: number;
  total: number;
}

type AsyncHandler = (request: Request, response: Response) => Promise<void>;

/** The returned function takes a slot and returns its release function, or throws an `ApiError`. */
export function createSlotCounter({
  perClient,
  total,
}: ConcurrencyLimit): (clientKey: string) => () => void {
  const countByClient = new Map<string, number>();
  let totalCount = 0;

  function addToCounts(clientKey: string, difference: 1 | -1): void {
    const count = (countByClient.get(clientKey) ?? 0) + difference;
    if (count === 0) countByClient.delete(clientKey);
    else countByClient.set(clientKey, count);
    totalCount += difference;
  }

  return (clientKey) => {
    if ((countByClient.get(clientKey) ?? 0) >= perClient) {
      const message = `The limit is ${perClient} concurrent requests per client`;
      throw new ApiError('rate_limited', message, RETRY_DETAILS);
    }
    if (totalCount >= total) {
      const message = `The server is at its limit of ${total} concurrent requests`;
      throw new ApiError('unavailable', message, RETRY_DETAILS);
    }
    addToCounts(clientKey, 1);
    return () => addToCounts(clientKey, -1);
  };
}

/**
 * Returns a wrapper for the handlers that share `limit`. A slot is held until the handler settles,
 * because its memory stays in use after the client has disconnected.
 */
export function createAdmissionControl(
  limit: ConcurrencyLimit,
): (handler: AsyncHandler) => AsyncHandler {
  const acquireSlot = createSlotCounter(limit);
  return (handler) => async (request, response) => {
    const releaseSlot = acquireSlot(getSession(request).user.id);
    await handler(request, response).finally(releaseSlot);
  };
}
