import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startProductionServer } from '../../dev/server/startProductionServer';
import { saveSubscription } from '../billing/subscriptions';
import { startFakeServices } from '../test-utils/fakeServices';
import { createBuyer } from '../test-utils/purchases';
import { buildAppleProof, generateTestEmail, postJson } from '../test-utils/signInRequests';
import { createUserClient } from '../test-utils/testClient';
import { systemClock } from '../time';

let outage;
const requestedPaths = [];

const services = await startFakeServices((request, response) => {
  requestedPaths.push(request.path);
  if (outage === 'fails') response.sendStatus(503);
});
const server = await startProductionServer({
  environment: services.environment,
  smtpOptions: {
    onMailFrom(_address, _session, callback) {
      if (outage === 'fails') callback(new Error('Unavailable'));
    },
  },
});
afterAll(() => server.stop());

async function createAppStoreSubscriber() {
  const buyer = await createBuyer(server);
  const { userId } = buyer.order;
  const subscription = {
    storeName: 'appStore',
    purchaseId: userId,
    isSandbox: false,
    period: 'year',
    isActive: true,
    willRenew: true,
    // The renewal is due, so only a retryable error keeps Pro.
    expiresAtMs: Date.now(),
  };
  await saveSubscription({ pool: server.pool, clock: systemClock }, subscription, userId);
  return { ...buyer, purchaseId: userId };
}

describe.each(['fails', 'hangs'])('while each outside service %s', (outageName) => {
  beforeAll(() => {
    outage = outageName;
  });

  test.concurrent('answers a request for a link with 503', async () => {
    const { status } = await postJson(server, '/auth/magic', { email: generateTestEmail() });

    expect(status).toBe(503);
  });

  test.concurrent('answers a Google Play purchase with 503', async () => {
    const buyer = await createBuyer(server, 'playStore');

    const { status } = await buyer.submitPurchase(services.playStore.sellSubscription(buyer.order));

    expect(status).toBe(503);
  });

  test.concurrent("keeps an App Store subscriber's Pro", async () => {
    const { refreshStatus, purchaseId } = await createAppStoreSubscriber();

    const { user } = await refreshStatus();

    expect(requestedPaths).toContain(`/inApps/v1/subscriptions/${purchaseId}`);
    expect(user.isPro).toBe(true);
  });

  test.concurrent('answers a Google sign-in with 503', async () => {
    const proof = await services.google.issueCredential('user@gmail.com');

    expect((await postJson(server, '/auth/google', proof)).status).toBe(503);
  });

  test.concurrent('answers an Apple sign-in with 503', async () => {
    const proof = await buildAppleProof(services, generateTestEmail());

    expect((await postJson(server, '/auth/apple', proof)).status).toBe(503);
  });

  test.concurrent("deletes an account and queues the revocation of Apple's token", async () => {
    const { http, user } = await createUserClient(server);
    const token = `token-${user.id}`;
    await server.pool.query('INSERT INTO apple_refresh_tokens VALUES ($1, $2)', [token, user.id]);

    await http.delete('/account').expect(200);

    const { rows } = await server.pool.query(
      'SELECT user_id FROM apple_refresh_tokens WHERE refresh_token = $1',
      [token],
    );
    expect(rows).toEqual([{ user_id: null }]);
  });
});
