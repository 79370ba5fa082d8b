import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { waitForShutdownSignal } from '@furrow/server/http/lifecycle';
import { scheduleMaintenance } from '@furrow/server/maintenance/maintenance';

import { readPort } from '../scripts/readPort';
import { createDatabaseIfMissing, getDatabaseUrl } from './databases';
import { startDevServer, type DevServer } from './startDevServer';
import { startTestServer } from './startTestServer';

const MEDIA_DIRECTORY = join(__dirname, '../.data/media');

/**
 * With `--temporary`, the database and the media are new and are deleted at exit.
 * With `--phone`, sign-in links open a development build instead of the preview.
 */
async function startServer(): Promise<DevServer> {
  const { values } = parseArgs({
    options: { temporary: { type: 'boolean' }, phone: { type: 'boolean' } },
  });
  const previewUrl =
    process.env.PREVIEW_URL || `http://localhost:${readPort('PREVIEW_PORT', 8081)}`;
  const options = {
    port: readPort('SERVER_PORT', 3000),
    previewUrl: values.phone ? undefined : previewUrl,
  };
  if (values.temporary) return startTestServer(options);

  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  return startDevServer({ ...options, databaseUrl, mediaDirectory: MEDIA_DIRECTORY });
}

async function main(): Promise<void> {
  const server = await startServer();
  const shutdownSignal = waitForShutdownSignal();
  const stopMaintenance = scheduleMaintenance(server.dependencies);
  console.log(`Server listening at ${server.url}`);

  await shutdownSignal;
  await stopMaintenance();
  await server.stop();
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
