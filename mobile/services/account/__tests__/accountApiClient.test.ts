import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';

import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { createAccountApiClient } from '../accountApiClient';

const REQUEST = { method: 'GET', path: '/count', responseSchema: z.object({ count: z.int() }) };
const UNAUTHORIZED_BODY = { error: { code: 'unauthorized', message: 'Unknown token' } };

/** The real client against a server that answers with `handleRequest`. */
async function createClient(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const adapters = createFakeAdapters(0);
  adapters.apiClient.serverUrl = `http://127.0.0.1:${server.address().port}`;
  await adapters.tokenStore.writeToken('first-token');
  const closeController = new AbortController();
  const onUnauthorized = vi.fn();
  const client = createAccountApiClient(adapters, closeController.signal, onUnauthorized);
  return { ...adapters, client, closeController, onUnauthorized };
}

function respondWith(status, body) {
  return (_request, response) => response.writeHead(status).end(JSON.stringify(body));
}

test('rejects with the code and details of a refusal', async () => {
  const error = { code: 'rate_limited', message: 'Too many', retryAfterSeconds: 12 };
  const { client } = await createClient(respondWith(429, { error }));

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({
    code: 'rate_limited',
    details: { retryAfterSeconds: 12 },
  });
});

test('rejects a response that fails its schema', async () => {
  const { client } = await createClient(respondWith(200, 'Welcome to the campsite Wi-Fi'));

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({ code: 'invalid_response' });
});

test('reports a dropped connection as offline', async () => {
  const { client } = await createClient((request) => request.socket.destroy());

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({ code: 'offline' });
});

test('reports a timeout as offline', async () => {
  const { client } = await createClient(() => vi.advanceTimersByTime(30_000));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({ code: 'offline' });
});

test('aborts a request when the account closes', async () => {
  const { client, closeController } = await createClient(() => closeController.abort());

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({ code: 'aborted' });
});

test('sends nothing when the account closes while its token is being read', async () => {
  const { client, closeController, apiClient } = await createClient(respondWith(200, { count: 1 }));
  apiClient.beforeRequest = vi.fn();

  const response = client.sendRequest(REQUEST);
  closeController.abort();

  await expect(response).rejects.toMatchObject({ code: 'aborted' });
  expect(apiClient.beforeRequest).not.toHaveBeenCalled();
});

test('reports a 401 through the callback', async () => {
  const { client, onUnauthorized } = await createClient(respondWith(401, UNAUTHORIZED_BODY));

  await Promise.allSettled([client.sendRequest(REQUEST)]);

  expect(onUnauthorized).toHaveBeenCalledOnce();
});

test('does not report the 401 of a token that has been replaced', async () => {
  const { client, onUnauthorized, apiClient, tokenStore } = await createClient(
    respondWith(401, UNAUTHORIZED_BODY),
  );
  apiClient.beforeRequest = () => tokenStore.writeToken('second-token');

  await Promise.allSettled([client.sendRequest(REQUEST)]);

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('leaves no file after an interrupted download', async () => {
  const { client, fileStore } = await createClient((_request, response) =>
    response.writeHead(200, { 'Content-Length': 100 }).write('partial', () => response.destroy()),
  );

  const download = client.downloadFile({ path: '/media/photo.jpg', filePath: 'photo.jpg' });

  await expect(download).rejects.toMatchObject({ code: 'offline' });
  expect(await fileStore.hasFile('photo.jpg')).toBe(false);
});
