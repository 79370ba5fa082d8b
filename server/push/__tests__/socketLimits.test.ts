import { expect, test } from 'vitest';

import { DEV_RESOURCE_LIMITS } from '../../../dev/server/startDevServer';
import { createSocketHelpers, SYNC_MESSAGE } from '../../test-utils/pushSockets';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { createUserClient } from '../../test-utils/testClient';
import { notifyUser } from '../topics';

const { server } = await setUpTestServer({
  resourceLimits: { ...DEV_RESOURCE_LIMITS, pushSocketsPerUser: 1, unregisteredPushSockets: 1 },
});
const { openSocket, registerSocket } = createSocketHelpers(server);

test("closes a user's socket past the limit with the code for trying later", async () => {
  const client = await createUserClient(server);
  await registerSocket(client);

  const { closeCode } = await registerSocket(client);

  expect(await closeCode).toBe(1013);
});

test('closes the oldest unregistered socket to admit a phone', async () => {
  const { closeCode } = await openSocket();

  const { firstMessage } = await registerSocket(await createUserClient(server));

  expect([await closeCode, firstMessage]).toEqual([1006, SYNC_MESSAGE]);
});

test('keeps a registered socket while unregistered ones pass their limit', async () => {
  const client = await createUserClient(server);
  const { readMessage } = await registerSocket(client);
  await openSocket();
  await openSocket();

  await notifyUser(server.dependencies.pool, client.user.id);

  expect(await readMessage()).toBe(SYNC_MESSAGE);
});
