import { generateKeyPairSync, randomUUID } from 'node:crypto';

import type { AppleSignInRequest } from '@furrow/core';
import type { AppleCredentials } from '@furrow/server/account/auth/appleClient';
import { parseInput } from '@furrow/server/http/parseInput';
import type { Clock } from '@furrow/server/time';
import express, { Router, type RequestHandler } from 'express';
import { jwtVerify, type JWTPayload } from 'jose';

import { appleCredentialRequestSchema } from './devApi';
import { FakeTokenSigner } from './FakeTokenSigner';

const ISSUER = 'https://appleid.apple.com';

/** Serves the key, token and revocation endpoints of Sign in with Apple. */
export class FakeAppleIssuer {
  /** While false, every endpoint answers 503. */
  isAvailable = true;

  private readonly signer: FakeTokenSigner;
  private readonly clientKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly emailByCode = new Map<string, string>();
  private readonly emailByRefreshToken = new Map<string, string>();

  readonly clientCredentials: AppleCredentials = {
    bundleId: 'app.furrow.dev',
    teamId: 'DEVTEAM001',
    keyId: 'DEVKEY0001',
    privateKey: this.clientKeyPair.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };

  constructor(private readonly clock: Clock) {
    this.signer = new FakeTokenSigner(clock);
  }

  /** `nonce` is copied into the token unchanged. `claims` override the token's claims. */
  async issueCredential(
    email: string,
    nonce: string,
    claims: JWTPayload = {},
  ): Promise<Omit<AppleSignInRequest, 'nonce'>> {
    const authorizationCode = randomUUID();
    this.emailByCode.set(authorizationCode, email);
    const identityToken = await this.signer.signToken({
      iss: ISSUER,
      aud: this.clientCredentials.bundleId,
      sub: `apple-${email}`,
      email,
      email_verified: 'true',
      nonce,
      ...claims,
    });
    return { identityToken, authorizationCode };
  }

  /** True from the exchange of a code of `email` until the revocation of its token. */
  hasRefreshToken(email: string): boolean {
    return [...this.emailByRefreshToken.values()].includes(email);
  }

  createRoutes(): Router {
    return Router()
      .post('/credentials', async (request, response) => {
        const { email, nonce } = parseInput(appleCredentialRequestSchema, request.body);
        response.json(await this.issueCredential(email, nonce));
      })
      .use(express.urlencoded(), (_request, response, next) => {
        if (this.isAvailable) next();
        else response.sendStatus(503);
      })
      .get('/auth/keys', async (_request, response) => {
        response.json(await this.signer.getKeySet());
      })
      .post('/auth/token', this.authenticateClient, ({ body }, response) => {
        const email = this.emailByCode.get(body.code);
        if (!email || body.grant_type !== 'authorization_code') {
          response.status(400).json({ error: 'invalid_grant' });
          return;
        }
        const refreshToken = randomUUID();
        this.emailByCode.delete(body.code);
        this.emailByRefreshToken.set(refreshToken, email);
        response.json({ token_type: 'Bearer', refresh_token: refreshToken });
      })
      .post('/auth/revoke', this.authenticateClient, ({ body }, response) => {
        this.emailByRefreshToken.delete(body.token);
        response.end();
      });
  }

  private readonly authenticateClient: RequestHandler = ({ body }, response, next) =>
    jwtVerify(body.client_secret, this.clientKeyPair.publicKey, {
      issuer: this.clientCredentials.teamId,
      subject: String(body.client_id),
      audience: ISSUER,
      currentDate: new Date(this.clock.getNowMs()),
    }).then(
      () => next(),
      () => response.status(400).json({ error: 'invalid_client' }),
    );
}
