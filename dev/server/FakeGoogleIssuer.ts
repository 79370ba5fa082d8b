import type { GoogleSignInRequest } from '@furrow/core';
import { parseInput } from '@furrow/server/http/parseInput';
import type { Clock } from '@furrow/server/time';
import { Router } from 'express';
import type { JWTPayload } from 'jose';

import { googleCredentialRequestSchema } from './devApi';
import { FakeTokenSigner } from './FakeTokenSigner';

export class FakeGoogleIssuer {
  readonly clientId = 'furrow-dev.apps.googleusercontent.com';
  private readonly signer: FakeTokenSigner;

  constructor(clock: Clock) {
    this.signer = new FakeTokenSigner(clock);
  }

  /** Issues the token of a Gmail or Workspace account. `claims` override its claims. */
  async issueCredential(email: string, claims: JWTPayload = {}): Promise<GoogleSignInRequest> {
    const [, domain] = email.split('@');
    const identityToken = await this.signer.signToken({
      iss: 'https://accounts.google.com',
      aud: this.clientId,
      sub: `google-${email}`,
      email,
      email_verified: true,
      hd: domain === 'gmail.com' ? undefined : domain,
      ...claims,
    });
    return { identityToken };
  }

  createRoutes(): Router {
    return Router()
      .get('/certs', async (_request, response) => {
        response.json(await this.signer.getKeySet());
      })
      .post('/credentials', async (request, response) => {
        const { email } = parseInput(googleCredentialRequestSchema, request.body);
        response.json(await this.issueCredential(email));
      });
  }
}
