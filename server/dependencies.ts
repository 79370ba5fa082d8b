import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { AppleClient } from './account/auth/appleClient';
import type { GoogleClient } from './account/auth/googleClient';
import type { StoreVerifier } from './billing/storeVerifier';
import type { RateLimits } from './http/rateLimits';
import type { ResourceLimits } from './http/resourceLimits';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/mediaStore';
import type { PortalMap } from './overlays/portal/portalMap';
import type { Clock } from './time';

/** The dependencies that an entry injects into `createApp`. */
export interface Dependencies {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  mediaStore: MediaStore;
  portalMap: PortalMap;
  /** Null disables the provider. */
  googleClient: GoogleClient | null;
  appleClient: AppleClient | null;
  /** A store without a verifier is disabled. */
  storeVerifiers: StoreVerifier[];
  /** The server's origin as users reach it, without a trailing slash. */
  publicUrl: string;
  /** The prefix that turns a route of the app, such as `verify`, into a link that opens it. */
  appLinkBase: string;
  /** The addresses and subnets whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  rateLimits: RateLimits;
  resourceLimits: ResourceLimits;
}
