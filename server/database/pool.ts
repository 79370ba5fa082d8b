import pg, { type Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 20_000;
/** Releases the locks of an instance that lost its network in the middle of a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** A pool or the client of a transaction. */
export type Queryable = Pick<Pool, 'query'>;

/** Reads columns in the form that records use: ISO timestamps, `YYYY-MM-DD` dates and numbers. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseDate: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(TIMESTAMPTZ, 'text', (text) => parseDate(text).toISOString());
  parsers.setTypeParser(DATE, 'text', String);
  parsers.setTypeParser(INT8, 'text', Number);
  return parsers;
}

export function createPool(databaseUrl: string, logger: Logger, queryTimeoutMs?: number): Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
    types: createTypeParsers(),
  });
  // A lost connection emits `error` on its client and, if idle, on the pool. Without a listener,
  // either event ends the process.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => logger.debug('Idle database connection discarded'));
  return pool;
}

/** Commits when `action` resolves and rolls back when it rejects. */
export async function runTransaction<T>(
  pool: Pool,
  action: (client: PoolClient) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query('BEGIN');
    const result = await action(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/** Serializes the transactions that lock the same `name`, across all server instances. */
export async function acquireAdvisoryLock(client: PoolClient, name: string): Promise<void> {
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
}
