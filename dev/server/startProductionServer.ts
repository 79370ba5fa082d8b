import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { parseJson, type Session } from '@furrow/core';
import { createPool } from '@furrow/server/database/pool';
import { createLogger } from '@furrow/server/logging/logger';
import { systemClock } from '@furrow/server/time';
import type { Pool } from 'pg';
import type { SMTPServerOptions } from 'smtp-server';
import { z } from 'zod';

import { startMailInbox, type MailInbox } from './mailInbox';
import { createTemporaryStorage } from './startTestServer';
import { createTestSession } from './testLogin';

const ROOT_DIRECTORY = join(__dirname, '../..');

const listeningLineSchema = z.object({
  msg: z.literal('Server listening'),
  port: z.int(),
  pid: z.int(),
});

interface ProductionServerOptions {
  /** Further environment variables of the server. */
  environment?: Record<string, string>;
  smtpOptions?: SMTPServerOptions;
}

export interface ProductionServer {
  url: string;
  processId: number;
  inbox: MailInbox;
  /** A separate pool on the server's database. */
  pool: Pool;
  /** Writes a new user and a session directly into the database. */
  createSession(): Promise<Session>;
  /** Sends SIGTERM and resolves to the exit code. */
  stop(): Promise<number | null>;
}

/** Builds the production entry and runs it through `npm start`, on temporary storage. */
export async function startProductionServer({
  environment,
  smtpOptions,
}: ProductionServerOptions = {}): Promise<ProductionServer> {
  await promisify(execFile)('npm', ['run', 'build', '--workspace', 'server'], {
    cwd: ROOT_DIRECTORY,
  });
  const { databaseUrl, mediaDirectory, deleteStorage } = await createTemporaryStorage();
  const inbox = await startMailInbox(smtpOptions);
  const pool = createPool(databaseUrl, createLogger('error'));
  const child = spawn('npm', ['start'], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      PATH: process.env.PATH,
      NODE_ENV: 'production',
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.smtpUrl,
      PUBLIC_URL: 'https://furrow.example.com',
      MEDIA_DIRECTORY: mediaDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      npm_config_update_notifier: 'false',
      ...environment,
    },
  });
  const exit = once(child, 'exit');

  async function stopServer(): Promise<number | null> {
    child.kill('SIGTERM');
    await Promise.all([exit, inbox.stop(), pool.end()]);
    await deleteStorage();
    return child.exitCode;
  }

  const listening = await new Promise<z.infer<typeof listeningLineSchema> | null>((resolve) => {
    child.once('exit', () => resolve(null));
    createInterface(child.stdout).on('line', (line) => {
      const listeningLine = parseJson(line, listeningLineSchema);
      if (listeningLine) resolve(listeningLine);
    });
  });
  if (!listening) throw new Error(`The server exited at start with code ${await stopServer()}`);

  return {
    url: `http://127.0.0.1:${listening.port}`,
    processId: listening.pid,
    inbox,
    pool,
    createSession: () => createTestSession({ pool, clock: systemClock }),
    stop: stopServer,
  };
}
