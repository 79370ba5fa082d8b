import { createServer } from 'node:http';

import { createAppleClient } from './account/auth/appleClient';
import { createGoogleClient } from './account/auth/googleClient';
import { createStoreVerifiers } from './billing/storeSettings';
import { parseConfig, type Config } from './config';
import { createApp } from './createApp';
import { migrateDatabase } from './database/migrateDatabase';
import { createPool } from './database/pool';
import type { Dependencies } from './dependencies';
import { startListening, stopListening, waitForShutdownSignal } from './http/lifecycle';
import { RATE_LIMITS } from './http/rateLimits';
import { RESOURCE_LIMITS } from './http/resourceLimits';
import { createLogger } from './logging/logger';
import { createMailer } from './mail/mailer';
import { scheduleMaintenance } from './maintenance/maintenance';
import { openMediaStore } from './media/mediaStore';
import { BLANK_PORTAL_MAP, createMapboxPortalMap } from './overlays/portal/portalMap';
import { startPushServer } from './push/pushServer';
import { systemClock } from './time';

/** Ends the requests that wait for a frozen database. */
const QUERY_TIMEOUT_MS = 60_000;

async function createDependencies(config: Config): Promise<Dependencies> {
  const { googleClientIds, appleCredentials } = config;
  const clock = systemClock;
  const logger = createLogger(config.logLevel);
  return {
    pool: createPool(config.databaseUrl, logger, QUERY_TIMEOUT_MS),
    clock,
    logger,
    mailer: createMailer(config.smtpUrl, config.mailFrom),
    mediaStore: await openMediaStore(config.mediaDirectory),
    portalMap: config.mapboxToken ? createMapboxPortalMap(config.mapboxToken) : BLANK_PORTAL_MAP,
    googleClient: googleClientIds.length > 0 ? createGoogleClient(googleClientIds, clock) : null,
    appleClient: appleCredentials && createAppleClient(appleCredentials, clock),
    storeVerifiers: createStoreVerifiers(config.storeSettings, clock),
    publicUrl: config.publicUrl,
    appLinkBase: 'furrow://',
    trustedProxies: config.trustedProxies,
    rateLimits: RATE_LIMITS,
    resourceLimits: RESOURCE_LIMITS,
  };
}

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const dependencies = await createDependencies(config);
  const { pool, logger } = dependencies;
  // A migration can take longer than `QUERY_TIMEOUT_MS`.
  const migrationPool = createPool(config.databaseUrl, logger);
  await migrateDatabase(migrationPool, logger);
  await migrationPool.end();

  const shutdownSignal = waitForShutdownSignal();
  const server = createServer(createApp(dependencies));
  const port = await startListening(server, config.port, config.host);
  const stopPushServer = await startPushServer(server, dependencies);
  const stopMaintenance = scheduleMaintenance(dependencies);
  logger.info({ port }, 'Server listening');

  logger.info({ signal: await shutdownSignal }, 'Server stopping');
  await Promise.all([stopListening(server), stopPushServer(), stopMaintenance()]);
  await pool.end();
  // Apple's library cannot cancel a request, and a hanging one would keep the process alive.
  process.exit(0);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
});
