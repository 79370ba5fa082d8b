import { fileURLToPath, URL } from 'node:url';

import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { FORMAT_2_MIGRATION_NUMBER, migrateToFormat2 } from './migrateToFormat2';

/** The same relative path holds for this file and for the bundle in dist/. */
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies the pending files up to the one numbered `maxNumber`, in one transaction. */
async function runSqlMigrations(pool: Pool, logger: Logger, maxNumber: number): Promise<void> {
  const client = await pool.connect();
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      // With `timestamp`, `count` is compared with the numeric prefix of each file's name.
      timestamp: true,
      count: maxNumber,
      singleTransaction: true,
      advisoryLockMode: 'wait',
      logger,
    });
  } finally {
    client.release();
  }
}

/** Applies the pending migrations. A second instance waits for the first. */
export async function migrateDatabase(pool: Pool, logger: Logger): Promise<void> {
  await runSqlMigrations(pool, logger, FORMAT_2_MIGRATION_NUMBER);
  await migrateToFormat2(pool);
  await runSqlMigrations(pool, logger, Infinity);
}
