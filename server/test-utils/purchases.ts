import { createUserClient } from './testClient';

/** A new user with the billing requests of a phone that uses `storeName`. */
export async function createBuyer(server, storeName = 'appStore') {
  const { http, user } = await createUserClient(server);
  return {
    http,
    order: { userId: user.id, period: 'month' },
    submitPurchase: ({ purchaseToken }) =>
      http.post('/billing/purchases').send({ storeName, purchaseToken }),
    refreshStatus: async () => (await http.post('/billing/refresh').expect(200)).body,
    getUser: async () => (await http.get('/account').expect(200)).body.user,
  };
}

/** A new user whose monthly subscription from `store` the server has verified. */
export async function createSubscriber(server, store = server.appStore, storeName = 'appStore') {
  const buyer = await createBuyer(server, storeName);
  const purchase = await store.sellSubscription(buyer.order);
  await buyer.submitPurchase(purchase).expect(200);
  return { ...buyer, ...purchase };
}
