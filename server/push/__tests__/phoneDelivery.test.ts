import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';

import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters';
import { createWebSocketPush } from '../../../mobile/adapters/push/createWebSocketPush';
import { createServices } from '../../../mobile/services/createServices';
import { waitUntilIdle } from '../../../mobile/test-utils/syncedApps';
import { createRequest } from '../../test-utils/permissions';
import { setUpTestServer } from '../../test-utils/setUpTestServer';

const { server } = await setUpTestServer();
vi.stubGlobal('WebSocket', WebSocket);

/** The app's services on the real push adapter, once they are connected and have synced. */
async function connectPhone(session) {
  const adapters = createFakeAdapters(Date.now());
  adapters.apiClient.serverUrl = server.url;
  const push = createWebSocketPush({ ...adapters, baseUrl: server.url });
  const firstMessage = new Promise((resolve) => push.onMessage(resolve));
  const account = await createServices({ ...adapters, push }).sessionService.startSession(session);
  onTestFinished(() => adapters.connectivity.setIsOnline(false));
  await firstMessage;
  await waitUntilIdle({ account });
  return account;
}

test("an open app receives the landowner's answer without any action of its user", async () => {
  const { client, submitAnswer } = await createRequest(server);
  const { answerStore } = (await connectPhone(client.session)).permissionService;
  const nextState = new Promise((resolve) => answerStore.subscribe(resolve));

  await submitAnswer();

  expect(await nextState).toMatchObject({ unannouncedAnswers: [{ status: 'granted' }] });
});
