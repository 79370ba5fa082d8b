import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

/** A TCP proxy to PostgreSQL. To its clients, an outage looks like a restart of the database. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const upstream = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isAvailable = true;
  const proxy = createServer((socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(upstream), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  url.host = `127.0.0.1:${proxy.address().port}`;

  return {
    databaseUrl: url.href,
    startOutage() {
      isAvailable = false;
      for (const socket of sockets) socket.destroy();
    },
    /** The open connections deliver no query until the test has finished. */
    freezeConnections() {
      for (const socket of sockets) socket.pause();
      onTestFinished(() => {
        for (const socket of sockets) socket.resume();
      });
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
