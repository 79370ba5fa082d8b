import type { Session } from '@furrow/core';

/** A session that no server issued, for running the services without one. */
export function buildFakeSession(userId = '00000000-0000-4000-8000-000000000001'): Session {
  return {
    sessionToken: `token-${userId}`,
    user: {
      id: userId,
      email: 'detectorist@example.com',
      authProvider: 'email',
      isPro: false,
      proExpiresAt: null,
      createdAt: '2026-01-01T00:00:00.000Z',
    },
  };
}
