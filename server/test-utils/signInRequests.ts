import { createHash } from 'node:crypto';

import supertest from 'supertest';

import type { DevServer } from '../../dev/server/startDevServer';

export { generateTestEmail } from '../../dev/server/testLogin';

export function postJson(server: Pick<DevServer, 'url'>, path: string, body: object) {
  return supertest(server.url).post(path).send(body);
}

/** Requests a magic link and reads its token from the received mail. */
export async function requestLinkToken(
  server: Pick<DevServer, 'url' | 'inbox'>,
  email: string,
  requestPath = '/auth/magic',
) {
  await postJson(server, requestPath, { email }).expect(204);
  const [mail] = server.inbox.listMail();
  return new URL(mail.linkUrl).searchParams.get('token');
}

export async function buildAppleProof(server: DevServer, email: string, claims = {}) {
  const nonce = 'random-nonce';
  const digest = createHash('sha256').update(nonce).digest('hex');
  return { ...(await server.apple.issueCredential(email, digest, claims)), nonce };
}
