import pg from 'pg';

import type { Dependencies } from '../dependencies';
import { PUSH_CHANNEL } from './topics';

const RECONNECT_DELAY_MS = 1000;
/** The connection sends nothing, so only TCP keepalive detects that its peer is gone. */
const KEEP_ALIVE_DELAY_MS = 30_000;

interface TopicHandlers {
  onTopic(topic: string, excludedTopic: string | undefined): void;
  /** The notifications since the connection was lost are not delivered. */
  onReconnect(): void;
}

/** Listens on its own connection, and reopens it whenever it is lost. Resolves to a stop function. */
export async function startTopicListener(
  { pool, logger }: Dependencies,
  { onTopic, onReconnect }: TopicHandlers,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function openConnection(): Promise<void> {
    client = new pg.Client({ ...pool.options, keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS });
    client.on('notification', ({ payload = '' }) => {
      const [topic = '', excludedTopic] = payload.split(' ');
      onTopic(topic, excludedTopic);
    });
    client.on('error', scheduleReconnect);
    await client.connect();
    await client.query(`LISTEN ${PUSH_CHANNEL}`);
  }

  /** One lost connection can report several errors, which share one reconnection. */
  function scheduleReconnect(error: unknown): void {
    if (isStopped || reconnectTimeout) return;
    logger.warn({ err: error }, 'Push listener disconnected');
    void client.end();
    reconnectTimeout = setTimeout(() => {
      reconnectTimeout = undefined;
      openConnection().then(onReconnect, scheduleReconnect);
    }, RECONNECT_DELAY_MS);
  }

  await openConnection();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimeout);
    await client.end();
  };
}
