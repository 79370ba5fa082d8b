import { MS_PER_DAY, MS_PER_MINUTE } from '@furrow/core';
import supertest from 'supertest';
import { expect, test, vi } from 'vitest';
import { RATE_LIMITS } from '../../../http/rateLimits';

import { runMaintenance } from '../../../maintenance/maintenance';
import { setUpTestServer } from '../../../test-utils/setUpTestServer';
import { generateTestEmail, postJson, requestLinkToken } from '../../../test-utils/signInRequests';
import { createClient } from '../../../test-utils/testClient';

const { server, clock } = await setUpTestServer({ rateLimits: RATE_LIMITS });

function verifyToken(token: string) {
  return postJson(server, '/auth/verify', { token });
}

function openLink(token: string) {
  return supertest(server.url).get('/auth/open').query({ token });
}

test('exchanges the mailed token for a working session', async () => {
  const token = await requestLinkToken(server, 'first@example.com');

  const { body: session } = await verifyToken(token);

  const { body } = await createClient(server.url, session).http.get('/account');
  expect(body.user).toMatchObject({
    email: 'first@example.com',
    authProvider: 'email',
    isPro: false,
  });
});

test('matches an address whatever its case or padding', async () => {
  const { user } = await server.createSession('mixed@example.com');

  const { body } = await verifyToken(await requestLinkToken(server, '  Mixed@EXAMPLE.com\n'));

  expect(body.user.id).toBe(user.id);
});

test('answers the same for an address with and without an account', async () => {
  const { user } = await server.createSession();

  const known = await postJson(server, '/auth/magic', { email: user.email });
  const unknown = await postJson(server, '/auth/magic', { email: generateTestEmail() });

  expect([known.status, known.text]).toEqual([204, '']);
  expect([unknown.status, unknown.text]).toEqual([204, '']);
});

test.each([
  'name',
  'name@example',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
])('refuses the address %j', async (email) => {
  const { body } = await postJson(server, '/auth/magic', { email });

  expect(body.error).toEqual({
    code: 'invalid_request',
    message: expect.stringMatching(/^email: /),
  });
});

test('gives one session to simultaneous verifications of one link', async () => {
  const token = await requestLinkToken(server, generateTestEmail());

  const responses = await Promise.all([1, 2, 3].map(() => verifyToken(token)));

  const outcomes = responses.map(({ body }) => body.error?.code ?? 'session');
  expect(outcomes.sort()).toEqual(['link_used', 'link_used', 'session']);
});

test('creates one account from simultaneous first sign-ins', async () => {
  const email = generateTestEmail();
  const tokens = [await requestLinkToken(server, email), await requestLinkToken(server, email)];

  const [first, second] = await Promise.all(tokens.map(verifyToken));

  expect(first.body.user.id).toBe(second.body.user.id);
});

test('accepts a link until it is 15 minutes old', async () => {
  const token = await requestLinkToken(server, generateTestEmail());
  clock.advanceBy(15 * MS_PER_MINUTE - 1);

  expect((await verifyToken(token)).status).toBe(200);
});

test('refuses a link that is 15 minutes old', async () => {
  const token = await requestLinkToken(server, generateTestEmail());
  clock.advanceBy(15 * MS_PER_MINUTE);

  expect((await verifyToken(token)).body.error.code).toBe('link_expired');
});

test('deletes a link a day after its expiry', async () => {
  const token = await requestLinkToken(server, generateTestEmail());
  clock.advanceBy(2 * MS_PER_DAY);

  await runMaintenance(server.dependencies);

  expect((await verifyToken(token)).body.error.code).toBe('link_invalid');
});

test('links from the page to the app', async () => {
  const token = await requestLinkToken(server, generateTestEmail());

  expect((await openLink(token)).text).toContain(`href="furrow://verify?token=${token}"`);
});

test('leaves the token usable after its page is opened', async () => {
  const token = await requestLinkToken(server, generateTestEmail());

  await openLink(token).expect(200);

  expect((await verifyToken(token)).status).toBe(200);
});

test('says on the page that a link has expired', async () => {
  const token = await requestLinkToken(server, generateTestEmail());
  clock.advanceBy(15 * MS_PER_MINUTE);

  expect((await openLink(token)).text).toContain('<h1>Link expired</h1>');
});

test('stores link and session tokens as hashes', async () => {
  const token = await requestLinkToken(server, generateTestEmail());
  const { sessionToken } = (await verifyToken(token)).body;

  const { rowCount } = await server.dependencies.pool.query(
    `SELECT FROM magic_links, sessions
     WHERE magic_links.token_hash = sha256($1) AND sessions.token_hash = sha256($2)`,
    [token, sessionToken],
  );

  expect(rowCount).toBe(1);
});

test('refuses a sixth unused link for one address', async () => {
  const email = generateTestEmail();
  for (let count = 0; count < 5; count += 1) await requestLinkToken(server, email);

  const { body } = await postJson(server, '/auth/magic', { email });

  expect(body.error).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 60 });
  expect(server.inbox.listMail(email)).toHaveLength(5);
});

test('reports a mail that could not be sent', async () => {
  vi.spyOn(server.dependencies.mailer, 'sendMail').mockRejectedValueOnce(new Error('Timeout'));

  const { status, body } = await postJson(server, '/auth/magic', { email: generateTestEmail() });

  expect([status, body.error.code]).toEqual([503, 'unavailable']);
});
