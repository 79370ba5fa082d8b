import {
  parseJson,
  PUSH_HEARTBEAT_INTERVAL_MS,
  PUSH_SOCKET_PATH,
  PUSH_UNAUTHORIZED_CLOSE_CODE,
  pushMessageSchema,
  type PushMessage,
  type PushRegistration,
} from '@furrow/core';

import { getRetryDelayMs } from '../../utils/backoff';
import { createEmitter } from '../../utils/createEmitter';
import type { CancelTimeout, Clock } from '../clock/clock';
import type { Connectivity } from '../connectivity/connectivity';
import type { Push } from './push';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;
/** A socket emits no error when the signal is lost, so it times out after two missed heartbeats. */
const IDLE_TIMEOUT_MS = 2.5 * PUSH_HEARTBEAT_INTERVAL_MS;

interface WebSocketPushOptions {
  /** The server's HTTP or HTTPS origin. */
  baseUrl: string;
  clock: Clock;
  connectivity: Connectivity;
}

/** The jitter spreads out the phones that one server restart has disconnected. */
function getReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = getRetryDelayMs(
    failureCount + 1,
    MAX_RECONNECT_DELAY_MS,
    MIN_RECONNECT_DELAY_MS,
  );
  return (maxDelayMs * (1 + Math.random())) / 2;
}

export function createWebSocketPush({ baseUrl, clock, connectivity }: WebSocketPushOptions): Push {
  const socketUrl = `${baseUrl.replace(/^http/, 'ws')}${PUSH_SOCKET_PATH}`;
  const messageEmitter = createEmitter<PushMessage>();

  function register(sessionToken: string): () => void {
    const registration: PushRegistration = { sessionToken };
    let currentSocket: WebSocket | null = null;
    let cancelTimeout: CancelTimeout | null = null;
    let failureCount = 0;
    let isRegistered = true;

    function replaceTimeout(callback: () => void, delayMs: number): void {
      cancelTimeout?.();
      cancelTimeout = clock.startTimeout(callback, delayMs);
    }

    function closeSocket(): void {
      const socket = currentSocket;
      currentSocket = null;
      cancelTimeout?.();
      socket?.close();
    }

    function scheduleReconnect(): void {
      closeSocket();
      failureCount += 1;
      replaceTimeout(openSocket, getReconnectDelayMs(failureCount));
    }

    function handleMessage(text: string): void {
      failureCount = 0;
      replaceTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
      const message = parseJson(text, pushMessageSchema);
      if (message?.type === 'sync') messageEmitter.emitEvent(message);
    }

    function handleClose(code: number | undefined): void {
      if (code !== PUSH_UNAUTHORIZED_CLOSE_CODE) return scheduleReconnect();
      closeSocket();
      // The resulting sync request fails with a 401, which ends the session.
      messageEmitter.emitEvent({ type: 'sync' });
    }

    function openSocket(): void {
      const socket = new WebSocket(socketUrl);
      currentSocket = socket;
      replaceTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
      socket.onopen = () => {
        if (socket === currentSocket) socket.send(JSON.stringify(registration));
      };
      socket.onmessage = ({ data }) => {
        if (socket === currentSocket) handleMessage(String(data));
      };
      // A close event follows every error event.
      socket.onclose = ({ code }) => {
        if (socket === currentSocket) handleClose(code);
      };
    }

    /** A socket does not survive a change of network, so each change replaces it. */
    function handleConnectivity(isOnline: boolean): void {
      closeSocket();
      if (isOnline && isRegistered) openSocket();
    }

    const removeListener = connectivity.onConnectivityChange(handleConnectivity);
    connectivity.isOnline().then(handleConnectivity, () => handleConnectivity(true));
    return () => {
      isRegistered = false;
      removeListener();
      closeSocket();
    };
  }

  return { register, onMessage: messageEmitter.addListener };
}
