import {
  deleteAccountResponseSchema,
  sessionSchema,
  type DeleteAccountResponse,
  type Session,
  type SignInProof,
} from '@furrow/core';
import { z } from 'zod';

import type { ApiClient } from '../../../adapters/api/apiClient';

/** `signIn` creates a missing account and refuses a deleted one. `restore` does the opposite. */
export const signInIntentSchema = z.enum(['signIn', 'restore']);
export type SignInIntent = z.infer<typeof signInIntentSchema>;

const SIGN_IN_PATHS = { email: '/auth/verify', google: '/auth/google', apple: '/auth/apple' };

export async function requestMagicLink(apiClient: ApiClient, email: string): Promise<void> {
  await apiClient.sendRequest({
    method: 'POST',
    path: '/auth/magic',
    body: { email },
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

export function requestAccountDeletion(
  accountApiClient: ApiClient,
): Promise<DeleteAccountResponse> {
  return accountApiClient.sendRequest({
    method: 'DELETE',
    path: '/account',
    responseSchema: deleteAccountResponseSchema,
  });
}
