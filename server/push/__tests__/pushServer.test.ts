import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { startDevServer } from '../../../dev/server/startDevServer';
import { createSession } from '../../account/auth/sessions';
import { startDatabaseProxy } from '../../test-utils/databaseProxy';
import { createRequest } from '../../test-utils/permissions';
import { createSocketHelpers, SYNC_MESSAGE } from '../../test-utils/pushSockets';
import { buildFindRecord } from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { createUserClient } from '../../test-utils/testClient';
import { notifyUser } from '../topics';

const { server, logLines } = await setUpTestServer();
const { pool, logger } = server.dependencies;
const { openSocket, registerSocket } = createSocketHelpers(server);

function startInstance(databaseUrl = server.databaseUrl) {
  return startDevServer({ databaseUrl, mediaDirectory: server.mediaDirectory, logger });
}

test('starts each connection with a sync message', async () => {
  const { firstMessage } = await registerSocket(await createUserClient(server));

  expect(firstMessage).toBe(SYNC_MESSAGE);
});

test("reports a landowner's answer on another instance, without any of its data", async () => {
  const otherInstance = await startInstance();
  onTestFinished(() => otherInstance.stop());
  const { client, submitAnswer } = await createRequest(server);
  const { readMessage } = await registerSocket(client, otherInstance);

  await submitAnswer();

  expect(await readMessage()).toBe(SYNC_MESSAGE);
});

test("reports a push to the user's other phone", async () => {
  const client = await createUserClient(server);
  const { readMessage } = await registerSocket(await createUserClient(server, client.user.email));

  await client.pushRecords([buildFindRecord()]);

  expect(await readMessage()).toBe(SYNC_MESSAGE);
});

test('does not report a push to the phone that sent it', async () => {
  const client = await createUserClient(server);
  const { readMessage } = await registerSocket(client);

  await client.pushRecords([buildFindRecord()]);
  await client.http.post('/auth/sign-out');

  expect(await readMessage()).toBeUndefined();
});

test("refuses the portal's session", async () => {
  const { user } = await server.createSession();
  const session = await createSession(pool, user, 'portal', server.dependencies.clock.getNowMs());

  expect(await (await registerSocket({ session })).closeCode).toBe(4401);
});

test("does not send one user's message to another", async () => {
  const [client, otherClient] = [await createUserClient(server), await createUserClient(server)];
  const { readMessage } = await registerSocket(client);

  await notifyUser(pool, otherClient.user.id);
  await client.http.post('/auth/sign-out');

  expect(await readMessage()).toBeUndefined();
});

test.each([
  ['an unknown token', '{"sessionToken":"unknown"}', 4401],
  ['text that is not JSON', 'text', 4401],
  ['an oversized message', 'a'.repeat(2000), 1009],
])('closes a connection that sends %s', async (_name, message, expectedCode) => {
  const { socket, closeCode } = await openSocket();

  socket.send(message);

  expect(await closeCode).toBe(expectedCode);
});

test.each([
  ['sign-out', ({ http }) => http.post('/auth/sign-out')],
  ['account deletion', ({ http }) => http.delete('/account')],
])('closes the connection on %s', async (_name, endSession) => {
  const client = await createUserClient(server);
  const { closeCode } = await registerSocket(client);

  await endSession(client);

  expect(await closeCode).toBe(4401);
});

test('closes its connections on shutdown', async () => {
  const instance = await startInstance();
  const { closeCode } = await registerSocket(await createUserClient(server), instance);

  await instance.stop();

  expect(await closeCode).toBe(1006);
});

test('makes its clients reconnect after a database restart, and delivers again', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const instance = await startInstance(proxy.databaseUrl);
  onTestFinished(() => instance.stop());
  const client = await createUserClient(server);
  const { closeCode } = await registerSocket(client, instance);
  const hasRetryFailed = () =>
    logLines.filter((line) => line.includes('Push listener disconnected')).length > 1;
  proxy.startOutage();
  await vi.waitUntil(hasRetryFailed, 20_000);

  proxy.endOutage();
  await closeCode;
  const { readMessage } = await registerSocket(client, instance);
  await notifyUser(pool, client.user.id);

  expect(await readMessage()).toBe(SYNC_MESSAGE);
});

describe('the heartbeat', () => {
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'], shouldClearNativeTimers: true });
    return () => vi.useRealTimers();
  });

  test('reaches a registered client after 25 seconds', async () => {
    const { readMessage } = await registerSocket(await createUserClient(server));

    vi.advanceTimersByTime(25_000);

    expect(await readMessage()).toBe('{"type":"heartbeat"}');
  });

  test('ends a connection that answers no ping', async () => {
    const { closeCode } = await registerSocket(await createUserClient(server), server, {
      autoPong: false,
    });

    vi.advanceTimersByTime(50_000);

    expect(await closeCode).toBe(1006);
  });

  test('ends a connection that never registers', async () => {
    const { closeCode } = await openSocket();

    vi.advanceTimersByTime(25_000);

    expect(await closeCode).toBe(1006);
  });
});
