import {
  API_LIMITS,
  APP_VERSION_HEADER,
  parseJson,
  pullQuerySchema,
  pushRequestSchema,
  type PushRequest,
} from '@furrow/core';
import { Semaphore } from 'async-mutex';
import express, { Router } from 'express';

import { getSession } from '../account/auth/authenticator';
import { recordUsage } from '../account/usageData';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import type { Guards } from '../http/guards';
import { parseInput } from '../http/parseInput';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';

/**
 * A parsed push takes several times the memory of its body, so further pushes wait unparsed.
 * This also leaves most of the pool's 10 connections to other requests.
 */
const MAX_CONCURRENT_PUSHES = 4;

function parsePushBody(body: Buffer | undefined): PushRequest {
  const pushRequest = parseJson(body?.toString() ?? null, pushRequestSchema);
  if (!pushRequest) throw new ApiError('invalid_request', 'Expected JSON with a records array');
  return pushRequest;
}

export function createSyncRoutes(dependencies: Dependencies, guards: Guards): Router {
  const router = Router();
  const readPushBody = express.raw({ type: 'application/json', limit: API_LIMITS.pushBodyBytes });
  const pushSemaphore = new Semaphore(MAX_CONCURRENT_PUSHES);

  router.post('/sync/push', guards.user, readPushBody, async (request, response) => {
    const { user } = getSession(request);
    await recordUsage(dependencies, user.id, request.get(APP_VERSION_HEADER));
    await pushSemaphore.runExclusive(async () => {
      const { records } = parsePushBody(request.body);
      response.json(await pushRecords(dependencies, user.id, records));
    });
  });

  router.get('/sync/pull', guards.user, async (request, response) => {
    const { user } = getSession(request);
    const { since } = parseInput(pullQuerySchema, request.query);
    await recordUsage(dependencies, user.id, request.get(APP_VERSION_HEADER));
    response.json(await pullRecords(dependencies.pool, user, Number(since ?? 0)));
  });

  return router;
}
