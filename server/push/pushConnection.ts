import type { EventEmitter } from 'node:events';

import {
  parseJson,
  PUSH_HEARTBEAT_INTERVAL_MS,
  PUSH_UNAUTHORIZED_CLOSE_CODE,
  pushRegistrationSchema,
  type PushMessage,
} from '@furrow/core';
import type { WebSocket } from 'ws';

import { findSession } from '../account/auth/sessions';
import type { Dependencies } from '../dependencies';
import { getSessionTopic, getUserTopic } from './topics';

const INTERNAL_ERROR_CLOSE_CODE = 1011;
const TRY_AGAIN_LATER_CLOSE_CODE = 1013;

/** Serves one socket until it closes. `topics` emits an event named after each notified topic. */
export function servePushConnection(
  dependencies: Dependencies,
  topics: EventEmitter,
  socket: WebSocket,
  onRegistration: () => void,
): void {
  const { logger, resourceLimits } = dependencies;
  /** Set by the registration, then by each pong. A socket has one interval for either. */
  let hasResponded = false;

  function sendMessage(message: PushMessage): void {
    socket.send(JSON.stringify(message));
  }

  function subscribeToTopic(topic: string, listener: (excludedTopic?: string) => void): void {
    if (socket.readyState !== socket.OPEN) return;
    topics.on(topic, listener);
    socket.once('close', () => topics.off(topic, listener));
  }

  async function registerSession(text: string): Promise<void> {
    const closeAsUnauthorized = (): void => socket.close(PUSH_UNAUTHORIZED_CLOSE_CODE);
    const registration = parseJson(text, pushRegistrationSchema);
    if (!registration) return closeAsUnauthorized();

    const sessionTopic = getSessionTopic(registration.sessionToken);
    // Subscribing first catches a sign-out that commits while the session is being read.
    subscribeToTopic(sessionTopic, closeAsUnauthorized);
    const session = await findSession(dependencies, registration.sessionToken, ['app']);
    if (!session) return closeAsUnauthorized();

    const userTopic = getUserTopic(session.user.id);
    const limit = resourceLimits.pushSocketsPerUser;
    if (topics.listenerCount(userTopic) >= limit) {
      return socket.close(TRY_AGAIN_LATER_CLOSE_CODE, `The limit is ${limit} sockets per user`);
    }

    onRegistration();
    hasResponded = true;
    socket.on('pong', () => {
      hasResponded = true;
    });
    subscribeToTopic(userTopic, (excludedTopic) => {
      if (excludedTopic !== sessionTopic) sendMessage({ type: 'sync' });
    });
    sendMessage({ type: 'sync' });
  }

  function sendHeartbeat(): void {
    if (!hasResponded) return socket.terminate();
    hasResponded = false;
    socket.ping();
    // A client's WebSocket API answers pings without reporting them.
    sendMessage({ type: 'heartbeat' });
  }

  const heartbeatInterval = setInterval(sendHeartbeat, PUSH_HEARTBEAT_INTERVAL_MS);
  socket.once('close', () => clearInterval(heartbeatInterval));
  socket.on('error', (error) => logger.info({ err: error }, 'Push connection failed'));
  socket.once('message', (data) => {
    registerSession(data.toString()).catch((error: unknown) => {
      logger.error({ err: error }, 'Push registration failed');
      socket.close(INTERNAL_ERROR_CLOSE_CODE);
    });
  });
}
