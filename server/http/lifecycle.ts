import { once } from 'node:events';
import type { Server } from 'node:http';

/** Above the 60 s idle timeout of common load balancers, so they never reuse a closing socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Node's default of 5 minutes would end the upload of a 2 MB photo at 56 kbit/s. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Resolves to the bound port, which the operating system selects when `port` is 0. */
export async function startListening(server: Server, port: number, host?: string): Promise<number> {
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  server.requestTimeout = REQUEST_TIMEOUT_MS;
  await once(server.listen(port, host), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address, got ${address}`);
  }
  return address.port;
}

/** Refuses new connections and gives active requests `SHUTDOWN_TIMEOUT_MS` to finish. */
export async function stopListening(server: Server): Promise<void> {
  // `close` ends only the connections that are idle when it is called.
  const interval = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(interval);
  clearTimeout(timeout);
}

/** The listeners stay, because both a terminal and npm send the signal for one Ctrl-C. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
