import { MS_PER_HOUR } from '@furrow/core';
import { describe, expect, onTestFinished, test } from 'vitest';

import { FakeGoogleIssuer } from '../../../../dev/server/FakeGoogleIssuer';
import { runMaintenance } from '../../../maintenance/maintenance';
import { setUpTestServer } from '../../../test-utils/setUpTestServer';
import { buildAppleProof, generateTestEmail, postJson } from '../../../test-utils/signInRequests';
import { createClient } from '../../../test-utils/testClient';
import { createAppleClient } from '../appleClient';

const { server, clock } = await setUpTestServer();

async function signInWithGoogle(email: string, claims = {}) {
  const proof = await server.google.issueCredential(email, claims);
  return (await postJson(server, '/auth/google', proof)).body;
}

async function signInWithApple(email: string, claims = {}) {
  return (await postJson(server, '/auth/apple', await buildAppleProof(server, email, claims))).body;
}

function startAppleOutage() {
  server.apple.isAvailable = false;
  onTestFinished(() => {
    server.apple.isAvailable = true;
  });
}

describe.each([
  { provider: 'google', signInUser: signInWithGoogle },
  { provider: 'apple', signInUser: signInWithApple },
])('$provider', ({ provider, signInUser }) => {
  test('creates an account', async () => {
    const email = generateTestEmail();

    expect((await signInUser(email)).user).toMatchObject({ email, authProvider: provider });
  });

  test('links to the account that has the verified address', async () => {
    const { user } = await server.createSession();

    expect((await signInUser(user.email.toUpperCase())).user.id).toBe(user.id);
  });

  test.each([false, 'false', undefined])(
    'does not link when email_verified is %j',
    async (value) => {
      const { user } = await server.createSession();

      const session = await signInUser(user.email, { email_verified: value });

      expect(session.user.id).not.toBe(user.id);
      expect(session.user.email).toBeNull();
    },
  );

  test('keeps the account when the address changes at the provider', async () => {
    const { user } = await signInUser(generateTestEmail(), { sub: 'stable-subject' });

    const session = await signInUser(generateTestEmail(), { sub: 'stable-subject' });

    expect(session.user.id).toBe(user.id);
  });

  test.each([{ aud: 'another-app' }, { iss: 'another-issuer' }, { sub: undefined }])(
    'refuses a token with the claim %o',
    async (claims) => {
      expect((await signInUser(generateTestEmail(), claims)).error.code).toBe('identity_invalid');
    },
  );
});

test('refuses a token signed with another key', async () => {
  const proof = await new FakeGoogleIssuer(clock).issueCredential(generateTestEmail());

  expect((await postJson(server, '/auth/google', proof)).body.error.code).toBe('identity_invalid');
});

test('refuses an expired token', async () => {
  const proof = await server.google.issueCredential(generateTestEmail());
  clock.advanceBy(MS_PER_HOUR);

  expect((await postJson(server, '/auth/google', proof)).body.error.code).toBe('identity_invalid');
});

test('links a Gmail address, which has no hosted domain', async () => {
  const { user } = await server.createSession('furrow.test@gmail.com');

  expect((await signInWithGoogle('furrow.test@gmail.com')).user.id).toBe(user.id);
});

describe('a mailbox that Google does not host', () => {
  const UNHOSTED = { hd: undefined };

  async function linkGoogleAccount(session, email: string, claims = {}) {
    const proof = await server.google.issueCredential(email, { ...UNHOSTED, ...claims });
    return createClient(server.url, session).http.post('/account/google').send(proof);
  }

  test('does not open the account that has its address', async () => {
    const { user } = await server.createSession();

    const { error } = await signInWithGoogle(user.email, UNHOSTED);

    expect(error).toMatchObject({ code: 'email_unconfirmed', email: user.email });
  });

  test('does not start an account', async () => {
    const email = generateTestEmail();

    const { error } = await signInWithGoogle(email, UNHOSTED);

    expect(error).toMatchObject({ code: 'email_unconfirmed', email });
  });

  test('opens the account that has linked it', async () => {
    const session = await server.createSession();

    await linkGoogleAccount(session, session.user.email);

    expect((await signInWithGoogle(session.user.email, UNHOSTED)).user.id).toBe(session.user.id);
  });

  test('does not open that account from another Google account', async () => {
    const session = await server.createSession();
    await linkGoogleAccount(session, session.user.email);

    const { error } = await signInWithGoogle(session.user.email, { ...UNHOSTED, sub: 'another' });

    expect(error.code).toBe('email_unconfirmed');
  });

  test('is not linked to an account with another address', async () => {
    const { body } = await linkGoogleAccount(await server.createSession(), generateTestEmail());

    expect(body.error.code).toBe('identity_invalid');
  });

  test('keeps opening an account of its own that has no address', async () => {
    const email = generateTestEmail();
    const { user } = await signInWithGoogle(email, { email_verified: false });

    await linkGoogleAccount(await server.createSession(email), email);

    expect((await signInWithGoogle(email, UNHOSTED)).user.id).toBe(user.id);
  });
});

test('refuses an Apple token that was issued for another nonce', async () => {
  const { error } = await signInWithApple(generateTestEmail(), { nonce: 'another-nonce' });

  expect(error.code).toBe('identity_invalid');
});

test("reports unreachable signing keys as the provider's outage", async () => {
  const client = createAppleClient(
    server.apple.clientCredentials,
    clock,
    `${server.url}/dev/apple`,
  );
  const proof = await buildAppleProof(server, generateTestEmail());
  startAppleOutage();

  await expect(client.verifyIdentity(proof)).rejects.toMatchObject({ code: 'unavailable' });
});

test("signs in when Apple's code exchange fails", async () => {
  const proof = await buildAppleProof(server, generateTestEmail());

  const response = await postJson(server, '/auth/apple', {
    ...proof,
    authorizationCode: 'expired',
  });

  expect(response.status).toBe(200);
});

test("revokes Apple's refresh token when the account is deleted", async () => {
  const email = generateTestEmail();
  const client = createClient(server.url, await signInWithApple(email));
  expect(server.apple.hasRefreshToken(email)).toBe(true);

  await client.http.delete('/account');

  expect(server.apple.hasRefreshToken(email)).toBe(false);
});

test('retries a revocation that failed during an outage', async () => {
  const email = generateTestEmail();
  const client = createClient(server.url, await signInWithApple(email));
  startAppleOutage();
  await client.http.delete('/account').expect(200);
  server.apple.isAvailable = true;

  await runMaintenance(server.dependencies);

  expect(server.apple.hasRefreshToken(email)).toBe(false);
});
