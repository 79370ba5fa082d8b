import { accountResponseSchema, hasProAccess, PORTAL_PATH, sessionSchema } from '@furrow/core';
import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import { storeSession } from '../store/sessionStore';
import { sendRequest } from './httpClient';

export const accountQuery = queryOptions({
  queryKey: ['account'],
  queryFn: async () => (await sendRequest({ url: '/account' }, accountResponseSchema)).user,
  // Notices a purchase in the app. A lapse must not close an editor with unsaved changes.
  refetchOnWindowFocus: ({ state }) => !hasProAccess(state.data ?? null),
});

export async function requestMagicLink(email: string): Promise<void> {
  await sendRequest(
    { method: 'POST', url: `${PORTAL_PATH}/api/magic`, data: { email } },
    z.unknown(),
  );
}

export async function startSession(token: string): Promise<void> {
  storeSession(
    await sendRequest({ method: 'POST', url: '/auth/verify', data: { token } }, sessionSchema),
  );
}

/** The browser forgets the token even when the server cannot be reached. */
export async function endSession(): Promise<void> {
  await sendRequest({ method: 'POST', url: '/auth/sign-out' }, z.unknown()).finally(() =>
    storeSession(null),
  );
}
