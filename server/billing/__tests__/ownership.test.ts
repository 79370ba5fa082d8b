import { MS_PER_DAY } from '@furrow/core';
import { expect, test } from 'vitest';

import { runMaintenance } from '../../maintenance/maintenance';
import { createBuyer, createSubscriber } from '../../test-utils/purchases';
import { setUpTestServer } from '../../test-utils/setUpTestServer';

const { server, clock } = await setUpTestServer();

test('refuses a purchase that another account holds', async () => {
  const subscriber = await createSubscriber(server);
  const otherUser = await createBuyer(server);

  const { body } = await otherUser.submitPurchase(subscriber);

  expect(body.error.code).toBe('purchase_in_use');
  expect((await otherUser.getUser()).isPro).toBe(false);
});

test('credits the buyer when another account delivers the purchase', async () => {
  const buyer = await createBuyer(server);
  const otherUser = await createBuyer(server);

  await otherUser.submitPurchase(await server.appStore.sellSubscription(buyer.order));

  expect((await buyer.getUser()).isPro).toBe(true);
});

test('gives a purchase without a buyer to one of two concurrent requests', async () => {
  const users = [await createBuyer(server), await createBuyer(server)];
  const overrides = { appAccountToken: undefined };
  const purchase = await server.appStore.sellSubscription(users[0].order, overrides);

  const responses = await Promise.all(users.map((user) => user.submitPurchase(purchase)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('moves a subscription to the account that paid for its latest transaction', async () => {
  const firstUser = await createSubscriber(server);
  const secondUser = await createBuyer(server);
  const { originalTransactionId } = firstUser.subscription.transaction;
  const purchase = await server.appStore.sellSubscription(secondUser.order, {
    originalTransactionId,
  });

  await secondUser.submitPurchase(purchase);

  expect((await firstUser.getUser()).isPro).toBe(false);
  expect((await secondUser.getUser()).isPro).toBe(true);
});

test.each([
  [29, 409],
  [30, 200],
])(
  '%i days after its account is deleted, a submission answers %i',
  async (dayCount, expectedStatus) => {
    const subscriber = await createSubscriber(server);
    await subscriber.http.delete('/account');
    clock.advanceBy(dayCount * MS_PER_DAY);
    await runMaintenance(server.dependencies);

    const { status } = await (await createBuyer(server)).submitPurchase(subscriber);

    expect(status).toBe(expectedStatus);
  },
);
