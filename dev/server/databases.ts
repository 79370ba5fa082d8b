import { randomUUID } from 'node:crypto';

import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/furrow_dev';
const CONNECTION_TIMEOUT_MS = 10_000;

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `action` in the maintenance database of the PostgreSQL server at `databaseUrl`. */
async function runAsAdministrator(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: unknown) => {
    const reason = cause instanceof pg.DatabaseError ? ` (${cause.message})` : '';
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}${reason}. Start it, or set DATABASE_URL.`,
    );
  });
  try {
    await action(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return runAsAdministrator(databaseUrl, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  });
}

/** Creates an empty database on the PostgreSQL server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `furrow_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () => runAsAdministrator(url, (client) => client.query(`DROP DATABASE ${name} (FORCE)`)),
  };
}
