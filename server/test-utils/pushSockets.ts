import { on, once } from 'node:events';

import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

export const SYNC_MESSAGE = '{"type":"sync"}';

/** Each function connects to `server` unless it is given another `instance`. */
export function createSocketHelpers(server) {
  async function openSocket(instance = server, options = {}) {
    const socket = new WebSocket(`${instance.url}/push`, options);
    onTestFinished(() => socket.terminate());
    const messages = on(socket, 'message', { close: ['close'] });
    const closeCode = once(socket, 'close').then(([code]) => code);
    await once(socket, 'open');
    /** Resolves to undefined once the socket has closed. */
    const readMessage = async () => (await messages.next()).value?.[0].toString();
    return { socket, closeCode, readMessage };
  }

  async function registerSocket({ session }, instance = server, options = {}) {
    const connection = await openSocket(instance, options);
    connection.socket.send(JSON.stringify({ sessionToken: session.sessionToken }));
    return { ...connection, firstMessage: await connection.readMessage() };
  }

  return { openSocket, registerSocket };
}
