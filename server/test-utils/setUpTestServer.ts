import { afterAll } from 'vitest';

import { FakeClock } from '../../dev/fakes/FakeClock';
import { startTestServer, type TestServerOptions } from '../../dev/server/startTestServer';
import { createLogger } from '../logging/logger';

/** Starts one server for a test file. Tests stay independent by using their own users. */
export async function setUpTestServer(options: TestServerOptions = {}) {
  const clock = new FakeClock(Date.now());
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const server = await startTestServer({ clock, logger, ...options });
  afterAll(() => server.stop());
  return { server, clock, logLines };
}
