import { createPrivateKey } from 'node:crypto';
import { MS_PER_MINUTE, type AppleSignInRequest } from '@furrow/core';

import { SignJWT } from 'jose';
import { z } from 'zod';

import { ApiError } from '../../http/apiError';
import type { Clock } from '../../time';
import { createIdentityTokenVerifier, type Identity } from './identity';
import { hashToken } from './tokens';

const APPLE_ISSUER = 'https://appleid.apple.com';
const CLIENT_SECRET_LIFETIME_MS = 5 * MS_PER_MINUTE;
const REQUEST_TIMEOUT_MS = 5000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

export interface AppleCredentials {
  bundleId: string;
  teamId: string;
  keyId: string;
  /** The contents of the Sign in with Apple key's .p8 file. */
  privateKey: string;
}

export interface AppleClient {
  verifyIdentity(request: AppleSignInRequest): Promise<Identity>;
  /** Resolves to a refresh token. A code is valid once, for five minutes. */
  exchangeCode(authorizationCode: string): Promise<string>;
  revokeToken(refreshToken: string): Promise<void>;
}

class AppleRequestError extends Error {
  constructor(
    path: string,
    readonly responseCode: number,
  ) {
    super(`Apple answered POST ${path} with status ${responseCode}`);
  }
}

export function createAppleClient(
  { bundleId, teamId, keyId, privateKey }: AppleCredentials,
  clock: Clock,
  baseUrl = APPLE_ISSUER,
): AppleClient {
  const signingKey = createPrivateKey(privateKey);
  const verifyToken = createIdentityTokenVerifier(
    { jwksUrl: `${baseUrl}/auth/keys`, issuers: [APPLE_ISSUER], audiences: [bundleId] },
    clock,
  );

  function signClientSecret(): Promise<string> {
    const nowMs = clock.getNowMs();
    return new SignJWT({ iss: teamId, sub: bundleId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(new Date(nowMs))
      .setExpirationTime(new Date(nowMs + CLIENT_SECRET_LIFETIME_MS))
      .sign(signingKey);
  }

  async function postForm(path: string, fields: Record<string, string>): Promise<string> {
    const clientSecret = await signClientSecret();
    const response = await fetch(`${baseUrl}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ client_id: bundleId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) throw new AppleRequestError(path, response.status);
    return body;
  }

  return {
    async verifyIdentity({ identityToken, nonce }) {
      const claims = await verifyToken(identityToken);
      if (claims.nonce !== hashToken(nonce).toString('hex')) {
        throw new ApiError('identity_invalid', 'identityToken was issued for another nonce');
      }
      const verifiedEmail = claims.email_verified ? claims.email : null;
      return { provider: 'apple', subject: claims.sub, verifiedEmail };
    },

    async exchangeCode(code) {
      const body = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      return tokenResponseSchema.parse(JSON.parse(body)).refresh_token;
    },

    async revokeToken(token) {
      await postForm('/auth/revoke', { token_type_hint: 'refresh_token', token });
    },
  };
}
