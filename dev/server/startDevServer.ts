import { createServer } from 'node:http';

import type { Session } from '@furrow/core';
import { createAppleClient } from '@furrow/server/account/auth/appleClient';
import { createGoogleClient } from '@furrow/server/account/auth/googleClient';
import { PRIVATE_NETWORKS } from '@furrow/server/config';
import { createApp } from '@furrow/server/createApp';
import { migrateDatabase } from '@furrow/server/database/migrateDatabase';
import { createPool } from '@furrow/server/database/pool';
import type { Dependencies } from '@furrow/server/dependencies';
import { startListening, stopListening } from '@furrow/server/http/lifecycle';
import type { RateLimits } from '@furrow/server/http/rateLimits';
import { RESOURCE_LIMITS, type ResourceLimits } from '@furrow/server/http/resourceLimits';
import { createLogger } from '@furrow/server/logging/logger';
import { createMailer } from '@furrow/server/mail/mailer';
import { openMediaStore } from '@furrow/server/media/mediaStore';
import { startPushServer } from '@furrow/server/push/pushServer';
import { systemClock } from '@furrow/server/time';
import cors from 'cors';
import express from 'express';

import { FARMLAND_PORTAL_MAP } from '../map/farmlandPortalMap';
import { createDevRoutes, type ServerFakes } from './devRoutes';
import { FakeAppleIssuer } from './FakeAppleIssuer';
import { FakeGoogleIssuer } from './FakeGoogleIssuer';
import { startMailInbox } from './mailInbox';
import { FakeAppStore } from './stores/FakeAppStore';
import { createTestSession } from './testLogin';

/** The test logins need no proof, so the server must not be reachable from another machine. */
const LOOPBACK_HOST = '127.0.0.1';

/** Parallel tests share one IP address, and some share one user. */
const DEV_RATE_LIMITS: RateLimits = {
  anonymousRequestsPerMinute: 1_000_000,
  userRequestsPerMinute: 1_000_000,
  mediaRequestsPerMinute: 1_000_000,
  pendingLinksPerMailbox: 1_000_000,
};

/** Tests of concurrent edits push for many phones of one user, and a developer's disk can be low. */
export const DEV_RESOURCE_LIMITS: ResourceLimits = {
  ...RESOURCE_LIMITS,
  activeSyncRequests: { perClient: 200, total: 1000 },
  minFreeDiskBytes: 0,
};

/** Any of the server's dependencies, such as `clock`, can be replaced. */
export interface DevServerOptions extends Partial<Dependencies> {
  databaseUrl: string;
  mediaDirectory: string;
  /** The default is an ephemeral port. */
  port?: number;
  /** The browser preview. Its origin may call the API, and sign-in links open it. */
  previewUrl?: string;
}

export interface DevServer extends ServerFakes {
  url: string;
  databaseUrl: string;
  mediaDirectory: string;
  dependencies: Dependencies;
  /** Signs in as `email`, or as a new user, without a proof. */
  createSession(email?: string): Promise<Session>;
  stop(): Promise<void>;
}

/** Migrates the database and serves the real app, with the fakes and test logins under /dev. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, mediaDirectory, port = 0, previewUrl, ...overrides } = options;
  const { clock = systemClock, logger = createLogger('error') } = overrides;
  const previewOrigin = previewUrl && new URL(previewUrl).origin;

  const pool = createPool(databaseUrl, logger);
  await migrateDatabase(pool, logger);
  const inbox = await startMailInbox();
  const google = new FakeGoogleIssuer(clock);
  const apple = new FakeAppleIssuer(clock);
  const appStore = await FakeAppStore.createStore(clock);
  const mediaStore = await openMediaStore(mediaDirectory);

  // The dependencies contain the server's URL, and an ephemeral port is known only once bound.
  const app = express();
  const server = createServer(app);
  const url = `http://${LOOPBACK_HOST}:${await startListening(server, port, LOOPBACK_HOST)}`;
  const dependencies: Dependencies = {
    pool,
    clock,
    logger,
    mailer: createMailer(inbox.smtpUrl, 'Furrow <no-reply@example.com>'),
    mediaStore,
    portalMap: FARMLAND_PORTAL_MAP,
    googleClient: createGoogleClient([google.clientId], clock, `${url}/dev/google/certs`),
    appleClient: createAppleClient(apple.clientCredentials, clock, `${url}/dev/apple`),
    storeVerifiers: [appStore.createVerifier()],
    publicUrl: url,
    appLinkBase: previewOrigin ? `${previewOrigin}/` : 'furrow://',
    trustedProxies: PRIVATE_NETWORKS,
    rateLimits: DEV_RATE_LIMITS,
    resourceLimits: DEV_RESOURCE_LIMITS,
    ...overrides,
  };
  const fakes = { inbox, google, apple, appStore };

  if (previewOrigin) app.use(cors({ origin: [previewOrigin] }));
  app.use('/dev', createDevRoutes(dependencies, fakes));
  app.use(createApp(dependencies));
  const stopPushServer = await startPushServer(server, dependencies);

  return {
    ...fakes,
    url,
    databaseUrl,
    mediaDirectory,
    dependencies,
    createSession: (email) => createTestSession(dependencies, email),
    async stop() {
      await Promise.all([stopListening(server), stopPushServer()]);
      await Promise.all([inbox.stop(), pool.end()]);
    },
  };
}
