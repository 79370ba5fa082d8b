import { API_LIMITS, APP_VERSION_HEADER, pullQuerySchema, pushRequestSchema } from '@furrow/core';
import express, { Router } from 'express';

import { recordUsage } from '../account/usageData';
import { getSession } from '../auth/authenticator';
import type { Dependencies } from '../dependencies';
import type { Guards } from '../http/guards';
import { parseInput } from '../http/parseInput';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';

export function createSyncRoutes(dependencies: Dependencies, guards: Guards): Router {
  const router = Router();
  const readPushBody = express.json({ limit: API_LIMITS.pushBodyBytes });

  router.post('/sync/push', guards.user, readPushBody, async (request, response) => {
    const { user } = getSession(request);
    const { records } = parseInput(pushRequestSchema, request.body);
    await recordUsage(dependencies, user.id, request.get(APP_VERSION_HEADER));
    response.json(await pushRecords(dependencies, user.id, records));
  });

  router.get('/sync/pull', guards.user, async (request, response) => {
    const { user } = getSession(request);
    const { since } = parseInput(pullQuerySchema, request.query);
    await recordUsage(dependencies, user.id, request.get(APP_VERSION_HEADER));
    response.json(await pullRecords(dependencies.pool, user, Number(since ?? 0)));
  });

  return router;
}
