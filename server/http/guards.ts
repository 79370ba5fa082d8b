import { finished } from 'node:stream';

import { MS_PER_MINUTE } from '@furrow/core';
import { Router, type Request, type RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

import { createAuthenticator, getSession } from '../account/auth/authenticator';
import type { Dependencies } from '../dependencies';
import { createSlotCounter } from './admission';
import { ApiError } from './apiError';
import { getClientAddress } from './clientAddress';
import type { ResourceLimits } from './resourceLimits';

/** The first handler of a route. It runs before the body is read. */
export interface Guards {
  anonymous: RequestHandler;
  /** Requires a session of the app, which `getSession` then returns. */
  user: RequestHandler;
  /** As `user`, but also accepts a session of the portal. */
  portal: RequestHandler;
  /** As `user`, with a separate and higher rate limit. */
  media: RequestHandler;
}

/** Counts by IP address unless `keyGenerator` is given. */
function createRateLimiter(
  limit: number,
  keyGenerator?: (request: Request) => string,
): RequestHandler {
  return rateLimit({
    windowMs: MS_PER_MINUTE,
    limit,
    keyGenerator,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, response, next) =>
      next(
        new ApiError('rate_limited', `The limit is ${limit} requests per minute`, {
          retryAfterSeconds: Number(response.get('Retry-After')),
        }),
      ),
  });
}

/** Limits a client's open requests, and closes one whose body has stopped arriving. */
function createConcurrencyLimiter(
  { activeRequestsPerClient, bodyIdleTimeoutMs }: ResourceLimits,
  getClientKey: (request: Request) => string,
): RequestHandler {
  const acquireSlot = createSlotCounter({ perClient: activeRequestsPerClient, total: Infinity });
  return (request, response, next) => {
    const releaseSlot = acquireSlot(getClientKey(request));
    finished(response, releaseSlot);
    response.setTimeout(bodyIdleTimeoutMs, () => {
      if (!request.complete) request.destroy();
    });
    next();
  };
}

function getUserId(request: Request): string {
  return getSession(request).user.id;
}

export function createGuards(dependencies: Dependencies): Guards {
  const { rateLimits, resourceLimits } = dependencies;
  const authenticateApp = createAuthenticator(dependencies, ['app']);
  const authenticateAppOrPortal = createAuthenticator(dependencies, ['app', 'portal']);
  const limitUserRate = createRateLimiter(rateLimits.userRequestsPerMinute, getUserId);
  const limitMediaRate = createRateLimiter(rateLimits.mediaRequestsPerMinute, getUserId);
  const limitUserConcurrency = createConcurrencyLimiter(resourceLimits, getUserId);

  return {
    anonymous: Router().use(
      createRateLimiter(rateLimits.anonymousRequestsPerMinute),
      createConcurrencyLimiter(resourceLimits, getClientAddress),
    ),
    user: Router().use(authenticateApp, limitUserRate, limitUserConcurrency),
    portal: Router().use(authenticateAppOrPortal, limitUserRate, limitUserConcurrency),
    media: Router().use(authenticateApp, limitMediaRate, limitUserConcurrency),
  };
}
