import { EventEmitter } from 'node:events';
import type { Server } from 'node:http';

import { PUSH_SOCKET_PATH } from '@furrow/core';
import { WebSocketServer, type WebSocket } from 'ws';

import type { Dependencies } from '../dependencies';
import { servePushConnection } from './pushConnection';
import { startTopicListener } from './topicListener';

const MAX_MESSAGE_BYTES = 1024;

/** Resolves to a stop function. `server` cannot finish closing until that has been called. */
export async function startPushServer(
  server: Server,
  dependencies: Dependencies,
): Promise<() => Promise<void>> {
  const topics = new EventEmitter().setMaxListeners(Infinity);
  const socketServer = new WebSocketServer({
    server,
    path: PUSH_SOCKET_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  const unregisteredSockets = new Set<WebSocket>();

  /** A phone registers within one round trip, so idle sockets cannot keep it from connecting. */
  function evictOldestSockets(): void {
    for (const socket of unregisteredSockets) {
      if (unregisteredSockets.size <= dependencies.resourceLimits.unregisteredPushSockets) return;
      unregisteredSockets.delete(socket);
      socket.terminate();
    }
  }

  socketServer.on('connection', (socket) => {
    unregisteredSockets.add(socket);
    socket.once('close', () => unregisteredSockets.delete(socket));
    servePushConnection(dependencies, topics, socket, () => unregisteredSockets.delete(socket));
    evictOldestSockets();
  });

  /** Each client then reconnects, which checks its session again and makes it sync. */
  function disconnectClients(): void {
    for (const socket of socketServer.clients) socket.terminate();
  }

  const stopListener = await startTopicListener(dependencies, {
    onTopic: (topic, excludedTopic) => topics.emit(topic, excludedTopic),
    onReconnect: disconnectClients,
  });

  return async () => {
    socketServer.close();
    disconnectClients();
    await stopListener();
  };
}
