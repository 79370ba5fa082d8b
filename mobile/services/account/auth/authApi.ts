import {
  ApiError,
  deleteAccountResponseSchema,
  hasApiErrorCode,
  sessionSchema,
  type DeleteAccountResponse,
  type Session,
  type SignInIntent,
  type SignInProof,
} from '@furrow/core';
import { z } from 'zod';

import type { ApiClient } from '../../../adapters/api/apiClient';

const SIGN_IN_PATHS = { email: '/auth/verify', google: '/auth/google', apple: '/auth/apple' };

export async function requestMagicLink(
  apiClient: ApiClient,
  email: string,
  intent: SignInIntent,
): Promise<void> {
  await apiClient.sendRequest({
    method: 'POST',
    path: '/auth/magic',
    body: { email, intent },
    responseSchema: z.unknown(),
  });
}

export function requestSession(
  apiClient: ApiClient,
  proof: SignInProof,
  intent: SignInIntent,
): Promise<Session> {
  return apiClient.sendRequest({
    method: 'POST',
    path: intent === 'restore' ? '/auth/restore' : SIGN_IN_PATHS[proof.provider],
    body: proof,
    responseSchema: sessionSchema,
  });
}

export async function linkGoogleAccount(
  apiClient: ApiClient,
  { sessionToken }: Session,
  proof: SignInProof,
): Promise<void> {
  await apiClient.sendRequest({
    method: 'POST',
    path: '/account/google',
    sessionToken,
    body: proof,
    responseSchema: z.unknown(),
  });
}

async function sendDeletion(accountApiClient: ApiClient): Promise<DeleteAccountResponse> {
  try {
    return await accountApiClient.sendRequest({
      method: 'DELETE',
      path: '/account',
      responseSchema: deleteAccountResponseSchema,
    });
  } catch (error) {
    // A 401 with `restorableUntil` means that the account is already deleted.
    const restorableUntil = error instanceof ApiError && error.details.restorableUntil;
    if (restorableUntil) return { restorableUntil };
    throw error;
  }
}

/** Repeats the request once when its response is lost, since the server may have acted on it. */
export function requestAccountDeletion(
  accountApiClient: ApiClient,
): Promise<DeleteAccountResponse> {
  return sendDeletion(accountApiClient).catch((error: unknown) => {
    if (!hasApiErrorCode(error, 'offline', 'invalid_response')) throw error;
    return sendDeletion(accountApiClient);
  });
}
