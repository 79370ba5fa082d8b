import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { onTestFinished } from 'vitest';

async function* passChunks(chunks) {
  yield* chunks;
}

/**
 * Routes the requests of `phone` through a proxy. `getPageStatus` returns the status of an HTML
 * page that replaces the server's response, or null. `transformChunks` sees each forwarded body.
 */
export async function startProxy(
  phone,
  { getPageStatus = () => null, transformChunks = passChunks },
) {
  const { apiClient } = phone.adapters;
  const { serverUrl } = apiClient;
  const proxy = createServer(async (request, response) => {
    const pageStatus = getPageStatus(request);
    if (pageStatus) {
      response
        .writeHead(pageStatus, { 'Content-Type': 'text/html' })
        .end('<h1>Campsite Wi-Fi</h1>');
      return;
    }
    const { method, headers, url } = request;
    const closeConnection = () => response.destroy();
    // Buffered, so that `transformChunks` can advance fake timers while the server is idle.
    const body = await buffer(transformChunks(request));
    const forwardedRequest = sendRequest(`${serverUrl}${url}`, { method, headers }, (reply) => {
      response.writeHead(reply.statusCode, reply.headers);
      pipeline(reply, transformChunks, response).catch(closeConnection);
    });
    forwardedRequest.on('error', closeConnection).end(body);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => proxy.close().closeAllConnections());

  apiClient.serverUrl = `http://127.0.0.1:${proxy.address().port}`;
  return { removeProxy: () => (apiClient.serverUrl = serverUrl) };
}
