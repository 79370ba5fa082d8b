import { fileURLToPath, URL } from 'node:url';

import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

/** The same relative path holds for this file and for the bundle in dist/. */
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies the pending migrations in one transaction. A second instance waits for the first. */
export async function migrateDatabase(pool: Pool, logger: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      logger,
    });
  } finally {
    client.release();
  }
}
