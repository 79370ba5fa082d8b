import { expect, test, vi } from 'vitest';

import { createTestApp } from '../../../test-utils/createTestApp';

async function createRegisteredApp() {
  const app = await createTestApp();
  const getRegisteredToken = () => app.adapters.push.registeredToken;
  await vi.waitUntil(getRegisteredToken);
  return { ...app, getRegisteredToken };
}

test('syncs on a message', async () => {
  const { adapters, account } = await createRegisteredApp();
  const syncRecords = vi.spyOn(account.syncService, 'syncRecords');

  adapters.push.sendMessage({ type: 'sync' });

  expect(syncRecords).toHaveBeenCalledOnce();
});

test.each([
  ['in the background', ({ adapters }) => adapters.device.setIsInForeground(false)],
  ['on sign-out', ({ services }) => services.sessionService.endSession()],
  ['when the session expires', ({ services }) => services.sessionService.expireSession()],
])('unregisters %s', async (_name, changeState) => {
  const app = await createRegisteredApp();

  await changeState(app);

  await expect.poll(app.getRegisteredToken).toBeNull();
});

test("registers with the session's token on returning to the foreground", async () => {
  const { adapters, getRegisteredToken } = await createRegisteredApp();
  adapters.device.setIsInForeground(false);
  await vi.waitUntil(() => getRegisteredToken() === null);

  adapters.device.setIsInForeground(true);

  await expect.poll(getRegisteredToken).toBe(await adapters.tokenStore.readToken());
});
