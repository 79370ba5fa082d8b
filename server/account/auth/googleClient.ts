import type { GoogleSignInRequest } from '@furrow/core';

import type { Clock } from '../../time';
import { createIdentityTokenVerifier, type Identity } from './identity';

export interface GoogleClient {
  verifyIdentity(request: GoogleSignInRequest): Promise<Identity>;
}

export function createGoogleClient(
  clientIds: string[],
  clock: Clock,
  jwksUrl = 'https://www.googleapis.com/oauth2/v3/certs',
): GoogleClient {
  const issuers = ['https://accounts.google.com', 'accounts.google.com'];
  const verifyToken = createIdentityTokenVerifier(
    { jwksUrl, issuers, audiences: clientIds },
    clock,
  );

  return {
    async verifyIdentity({ identityToken }) {
      const claims = await verifyToken(identityToken);
      // For a mailbox that Google does not host, `email_verified` stays true after the address
      // passes to another person.
      const isHostedByGoogle = Boolean(claims.hd) || claims.email?.endsWith('@gmail.com');
      const email = claims.email_verified ? claims.email : null;
      return {
        provider: 'google',
        subject: claims.sub,
        verifiedEmail: isHostedByGoogle ? email : null,
        claimedEmail: isHostedByGoogle ? null : email,
      };
    },
  };
}
