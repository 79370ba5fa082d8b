import { generateKeyPair, randomUUID, type KeyPairKeyObjectResult } from 'node:crypto';
import { promisify } from 'node:util';
import { MS_PER_MINUTE } from '@furrow/core';

import type { Clock } from '@furrow/server/time';
import { exportJWK, SignJWT, type JSONWebKeySet, type JWTPayload } from 'jose';

const TOKEN_LIFETIME_MS = 10 * MS_PER_MINUTE;

/** Signs identity tokens. `keyPair` is generated lazily, because RSA key generation is slow. */
export class FakeTokenSigner {
  private readonly header = { alg: 'RS256', kid: randomUUID() };
  private keyPair: Promise<KeyPairKeyObjectResult> | undefined;

  constructor(private readonly clock: Clock) {}

  async getKeySet(): Promise<JSONWebKeySet> {
    const { publicKey } = await this.getKeyPair();
    return { keys: [{ ...(await exportJWK(publicKey)), ...this.header, use: 'sig' }] };
  }

  async signToken(claims: JWTPayload): Promise<string> {
    const { privateKey } = await this.getKeyPair();
    const nowMs = this.clock.getNowMs();
    return new SignJWT(claims)
      .setProtectedHeader(this.header)
      .setIssuedAt(new Date(nowMs))
      .setExpirationTime(new Date(nowMs + TOKEN_LIFETIME_MS))
      .sign(privateKey);
  }

  private getKeyPair(): Promise<KeyPairKeyObjectResult> {
    this.keyPair ??= promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
    return this.keyPair;
  }
}
