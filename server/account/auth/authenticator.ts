import type { Session } from '@furrow/core';
import type { Request, RequestHandler } from 'express';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { createFairQueue } from '../../http/fairQueue';
import { findRestoreDeadline, findSession, type Audience } from './sessions';

const sessionByRequest = new WeakMap<Request, Session>();

export function createAuthenticator(
  dependencies: Dependencies,
  audiences: readonly Audience[],
): RequestHandler {
  // The lookup precedes every per-user limit, so one client's burst would fill the pool's queue.
  const queueLookup = createFairQueue(Infinity);

  return async (request, response, next) => {
    const sessionToken = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const session = sessionToken
      ? await queueLookup(sessionToken, () => findSession(dependencies, sessionToken, audiences))
      : null;
    if (!session) {
      response.set('WWW-Authenticate', 'Bearer');
      throw new ApiError(
        'unauthorized',
        'The session token is missing, unknown, ended or for other routes',
        {
          restorableUntil: sessionToken && (await findRestoreDeadline(dependencies, sessionToken)),
        },
      );
    }
    sessionByRequest.set(request, session);
    next();
  };
}

export function getSession(request: Request): Session {
  const session = sessionByRequest.get(request);
  if (!session) throw new Error('Cannot get the session: the route has no user guard');
  return session;
}
