import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createTemporaryDatabase } from './databases';
import { startDevServer, type DevServer, type DevServerOptions } from './startDevServer';

export type TestServerOptions = Omit<DevServerOptions, 'databaseUrl' | 'mediaDirectory'>;

export interface TemporaryStorage {
  databaseUrl: string;
  mediaDirectory: string;
  deleteStorage(): Promise<void>;
}

export async function createTemporaryStorage(): Promise<TemporaryStorage> {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'furrow-media-'));
  return {
    databaseUrl: database.url,
    mediaDirectory,
    async deleteStorage() {
      await Promise.all([database.drop(), rm(mediaDirectory, { recursive: true })]);
    },
  };
}

/** Starts a server on its own empty database and media directory, which `stop` deletes. */
export async function startTestServer(options: TestServerOptions = {}): Promise<DevServer> {
  const { deleteStorage, ...storage } = await createTemporaryStorage();
  const server = await startDevServer({ ...options, ...storage }).catch(async (error: unknown) => {
    await deleteStorage();
    throw error;
  });
  return { ...server, stop: () => server.stop().finally(deleteStorage) };
}
