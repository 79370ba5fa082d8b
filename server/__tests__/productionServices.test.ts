import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { startProductionServer } from '../../dev/server/startProductionServer';
import { createTlsCertificate } from '../../dev/server/tlsCertificate';
import { startFakeServices } from '../test-utils/fakeServices';
import { createSubscriber } from '../test-utils/purchases';
import { buildAppleProof, generateTestEmail, postJson } from '../test-utils/signInRequests';
import { createClient, createUserClient } from '../test-utils/testClient';

const services = await startFakeServices();
const { google, apple, playStore, certificate, environment } = services;

function refusePlainText(_address, { secure }, callback) {
  callback(secure ? null : new Error('Expected TLS'));
}

const STARTTLS_OPTIONS = {
  ...certificate,
  disabledCommands: ['AUTH'],
  onMailFrom: refusePlainText,
};
const server = await startProductionServer({ environment, smtpOptions: STARTTLS_OPTIONS });
afterAll(() => server.stop());

async function countStatuses(requestCount, sendRequest) {
  const countByStatus = {};
  for (let index = 0; index < requestCount; index += 1) {
    const { status } = await sendRequest();
    countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  }
  return countByStatus;
}

describe('a Google Play subscription', () => {
  test('grants Pro', async () => {
    const { getUser } = await createSubscriber(server, playStore, 'playStore');

    expect((await getUser()).isPro).toBe(true);
  });

  test('is acknowledged by the server', async () => {
    const { subscription } = await createSubscriber(server, playStore, 'playStore');

    expect(subscription.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  test('extends Pro when it renews', async () => {
    const { subscription, refreshStatus } = await createSubscriber(server, playStore, 'playStore');

    subscription.lineItems[0].expiryTime = '2099-01-01T00:00:00.000Z';

    expect((await refreshStatus()).user.proExpiresAt).toBe('2099-01-01T00:00:00.000Z');
  });

  test('ends Pro when it is refunded and revoked', async () => {
    const { subscription, refreshStatus } = await createSubscriber(server, playStore, 'playStore');

    subscription.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

    expect((await refreshStatus()).user.isPro).toBe(false);
  });
});

describe('mail', () => {
  async function startInstance(smtpOptions) {
    const instance = await startProductionServer({ environment, smtpOptions });
    onTestFinished(() => instance.stop());
    return instance;
  }

  async function requestLink(instance) {
    const email = generateTestEmail();
    const { status } = await postJson(instance, '/auth/magic', { email });
    return { status, mailCount: instance.inbox.listMail(email).length };
  }

  test('is sent over STARTTLS', async () => {
    expect(await requestLink(server)).toEqual({ status: 204, mailCount: 1 });
  });

  test('is sent over implicit TLS', async () => {
    const instance = await startInstance({ ...certificate, secure: true });

    expect(await requestLink(instance)).toEqual({ status: 204, mailCount: 1 });
  });

  test('is not sent to a server with an untrusted certificate', async () => {
    const untrustedCertificate = await createTlsCertificate([]);
    const instance = await startInstance({ ...untrustedCertificate, disabledCommands: ['AUTH'] });

    expect(await requestLink(instance)).toEqual({ status: 503, mailCount: 0 });
  });
});

test('signs in with Google', async () => {
  const proof = await google.issueCredential('user@gmail.com');

  expect((await postJson(server, '/auth/google', proof)).body.user.email).toBe('user@gmail.com');
});

test("revokes Apple's token when the account is deleted", async () => {
  const email = generateTestEmail();
  const { body } = await postJson(server, '/auth/apple', await buildAppleProof(services, email));
  const hadRefreshToken = apple.hasRefreshToken(email);

  await createClient(server.url, body).http.delete('/account').expect(200);

  expect([hadRefreshToken, apple.hasRefreshToken(email)]).toEqual([true, false]);
});

test('allows an IP address 120 anonymous requests a minute', async () => {
  const sendRequest = () =>
    postJson(server, '/auth/verify', {}).set('X-Forwarded-For', '203.0.113.1');

  expect(await countStatuses(121, sendRequest)).toEqual({ 400: 120, 429: 1 });
});

test.each([
  ['/account', '600'],
  ['/media/key', '20000'],
])('limits %s to %s requests a minute per user', async (path, expectedLimit) => {
  const { http } = await createUserClient(server);

  expect((await http.get(path)).headers['ratelimit-limit']).toBe(expectedLimit);
});

test('allows a mailbox five unused links', async () => {
  const email = generateTestEmail();

  const countByStatus = await countStatuses(6, () => postJson(server, '/auth/magic', { email }));

  expect(countByStatus).toEqual({ 204: 5, 429: 1 });
});
