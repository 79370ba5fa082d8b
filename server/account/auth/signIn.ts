import type { GoogleSignInRequest, Session, SignInIntent, SignInProof, User } from '@furrow/core';
import type { PoolClient } from 'pg';

import { runTransaction } from '../../database/pool';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { linkIdentity, resolveUser } from '../users';
import { storeAppleRefreshToken } from './appleRefreshTokens';
import { getEmailIdentity, type Identity } from './identity';
import { consumeMagicLink } from './magicLinks';
import { createSession, type Audience } from './sessions';

function requireProvider<T>(providerClient: T | null, providerName: string): T {
  if (providerClient) return providerClient;
  throw new ApiError('provider_disabled', `Sign-in with ${providerName} is not configured`);
}

/** A proof is consumed only together with a new session, so a refused one can be sent again. */
export async function exchangeProofForSession(
  dependencies: Dependencies,
  proof: SignInProof,
  intent: SignInIntent,
): Promise<Session> {
  const { pool, clock, googleClient, appleClient } = dependencies;
  const nowMs = clock.getNowMs();

  async function openSession(
    client: PoolClient,
    identity: Identity,
    audience: Audience = 'app',
  ): Promise<Session> {
    const user = await resolveUser(client, identity, intent, nowMs);
    return createSession(client, user, audience, nowMs);
  }

  switch (proof.provider) {
    case 'email':
      return runTransaction(pool, async (client) => {
        const { email, audience } = await consumeMagicLink(client, proof.token, nowMs);
        return openSession(client, getEmailIdentity(email), audience);
      });
    case 'google': {
      const identity = await requireProvider(googleClient, 'Google').verifyIdentity(proof);
      return runTransaction(pool, (client) => openSession(client, identity));
    }
    case 'apple': {
      const identity = await requireProvider(appleClient, 'Apple').verifyIdentity(proof);
      const session = await runTransaction(pool, (client) => openSession(client, identity));
      await storeAppleRefreshToken(dependencies, session.user.id, proof.authorizationCode);
      return session;
    }
  }
}

/** The session of `user` proves the address that Google can only claim. */
export async function linkGoogleAccount(
  { pool, googleClient }: Dependencies,
  user: User,
  request: GoogleSignInRequest,
): Promise<void> {
  const identity = await requireProvider(googleClient, 'Google').verifyIdentity(request);
  if (user.email === null || identity.claimedEmail !== user.email) {
    throw new ApiError('identity_invalid', "identityToken does not claim the account's email");
  }
  await linkIdentity(pool, identity, user.id);
}
