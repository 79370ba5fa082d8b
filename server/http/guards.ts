import { MS_PER_MINUTE } from '@furrow/core';
import { Router, type Request, type RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

import { createAuthenticator, getSession } from '../account/auth/authenticator';
import type { Dependencies } from '../dependencies';
import { ApiError } from './apiError';

/** The first handler of a route. It runs before the body is read. */
export interface Guards {
  anonymous: RequestHandler;
  /** Requires a session, which `getSession` then returns. */
  user: RequestHandler;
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

export function createGuards(dependencies: Dependencies): Guards {
  const { rateLimits } = dependencies;

  function createUserGuard(limit: number): RequestHandler {
    return Router().use(
      createAuthenticator(dependencies),
      createRateLimiter(limit, (request) => getSession(request).user.id),
    );
  }

  return {
    anonymous: createRateLimiter(rateLimits.anonymousRequestsPerMinute),
    user: createUserGuard(rateLimits.userRequestsPerMinute),
    media: createUserGuard(rateLimits.mediaRequestsPerMinute),
  };
}
