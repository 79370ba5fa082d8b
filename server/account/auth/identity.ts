import { emailSchema, type User } from '@furrow/core';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { ApiError } from '../../http/apiError';
import type { Clock } from '../../time';

const CLOCK_TOLERANCE_SECONDS = 30;

/** Who a valid sign-in proof belongs to. */
export interface Identity {
  provider: User['authProvider'];
  /** The provider's stable identifier of the person. */
  subject: string;
  /** Null unless the provider guarantees that the person owns the address. */
  verifiedEmail: string | null;
  /** An address that the provider verified once, and that can since have changed owner. */
  claimedEmail?: string | null;
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: emailSchema.nullable().catch(null),
  /** Apple sends a boolean or a string, including "false". */
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  /** Google's hosted domain, present for Workspace accounts. */
  hd: z.string().optional(),
  nonce: z.string().optional(),
});

interface TokenIssuer {
  jwksUrl: string;
  issuers: string[];
  audiences: string[];
}

/** Returns a function that checks an OpenID Connect token and resolves to its claims. */
export function createIdentityTokenVerifier(
  { jwksUrl, issuers, audiences }: TokenIssuer,
  clock: Clock,
): (identityToken: string) => Promise<z.infer<typeof claimsSchema>> {
  const getRemoteKey = createRemoteJWKSet(new URL(jwksUrl));
  const getKey: JWTVerifyGetKey = (header, token) =>
    getRemoteKey(header, token).catch((cause: unknown) => {
      const isTokenInvalid =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      if (isTokenInvalid) throw cause;
      throw new ApiError('unavailable', "The provider's signing keys are unreachable", { cause });
    });

  return async (identityToken) => {
    try {
      const { payload } = await jwtVerify(identityToken, getKey, {
        issuer: issuers,
        audience: audiences,
        algorithms: ['RS256'],
        requiredClaims: ['exp'],
        currentDate: new Date(clock.getNowMs()),
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return claimsSchema.parse(payload);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError('identity_invalid', 'identityToken is invalid or expired');
    }
  };
}

export function getEmailIdentity(email: string): Identity {
  return { provider: 'email', subject: email, verifiedEmail: email };
}
