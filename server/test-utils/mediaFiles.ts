import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { DevServer } from '../../dev/server/startDevServer';

export function listUserFiles(server: DevServer, userId: string) {
  const directory = server.dependencies.mediaStore.getUserDirectory(userId);
  return existsSync(directory) ? readdirSync(directory) : [];
}

export function listTemporaryFiles(server: DevServer) {
  return readdirSync(join(server.mediaDirectory, 'temporary'));
}
