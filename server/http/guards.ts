import { MS_PER_MINUTE } from '@furrow/core';
import { Router, type Request, type RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

import { createAuthenticator, getSession } from '../account/auth/authenticator';
import type { Dependencies } from '../dependencies';
import { ApiError } from './apiError';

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

function getUserId(request: Request): string {
  return getSession(request).user.id;
}

export function createGuards(dependencies: Dependencies): Guards {
  const { rateLimits } = dependencies;
  const authenticateApp = createAuthenticator(dependencies, ['app']);
  const authenticateAppOrPortal = createAuthenticator(dependencies, ['app', 'portal']);
  const limitUserRate = createRateLimiter(rateLimits.userRequestsPerMinute, getUserId);
  const limitMediaRate = createRateLimiter(rateLimits.mediaRequestsPerMinute, getUserId);

  return {
    anonymous: createRateLimiter(rateLimits.anonymousRequestsPerMinute),
    user: Router().use(authenticateApp, limitUserRate),
    portal: Router().use(authenticateAppOrPortal, limitUserRate),
    media: Router().use(authenticateApp, limitMediaRate),
  };
}
