import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

/** Returns an unguessable, URL-safe token. */
export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** A token has 256 random bits, so an unsalted, fast hash cannot be reversed. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
