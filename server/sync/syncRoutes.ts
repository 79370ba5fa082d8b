import { promisify } from 'node:util';

import {
  API_LIMITS,
  APP_VERSION_HEADER,
  lookupRequestSchema,
  MAX_CLOCK_SKEW_MS,
  parseJson,
  pullQuerySchema,
  pushRequestSchema,
  SYNC_FORMAT_VERSION,
  type PushRequest,
  type PushResponse,
} from '@furrow/core';
import express, { Router, type RequestHandler } from 'express';

import { getSession } from '../account/auth/authenticator';
import { recordUsage } from '../account/usageData';
import type { Dependencies } from '../dependencies';
import { createAdmissionControl } from '../http/admission';
import { ApiError } from '../http/apiError';
import { createFairQueue } from '../http/fairQueue';
import type { Guards } from '../http/guards';
import { parseInput, readJsonBody } from '../http/parseInput';
import { formatCursor, readSyncPosition } from './cursors';
import { ENTITIES } from './entityTables';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import { readRecords } from './recordRows';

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

/** The status must not be 401, after which format 1's app would delete its unsent photos. */
function requireCurrentFormat(formatVersion: number): void {
  if (formatVersion >= SYNC_FORMAT_VERSION) return;
  const message = `formatVersion is ${formatVersion}, expected at least ${SYNC_FORMAT_VERSION}`;
  throw new ApiError('update_required', message);
}

/** Times from a wrong clock would decide conflicts, so the phone must correct them first. */
function requireAccurateClock(sentAtMs: number | undefined, receivedAtMs: number): void {
  if (sentAtMs === undefined || Math.abs(sentAtMs - receivedAtMs) <= MAX_CLOCK_SKEW_MS) return;
  throw new ApiError('clock_skew', `sentAtMs is ${sentAtMs}, expected about ${receivedAtMs}`);
}

export function createSyncRoutes(dependencies: Dependencies, guards: Guards): Router {
  const router = Router();
  const readPushBody = promisify(
    express.raw({ type: 'application/json', limit: API_LIMITS.pushBodyBytes }),
  );
  const admitRequest = createAdmissionControl(dependencies.resourceLimits.activeSyncRequests);
  const queuePush = createFairQueue(MAX_CONCURRENT_PUSHES);

  // The body of a push can take a minute to arrive, so its time is taken at the headers.
  const recordArrivalTime: RequestHandler = (_request, response, next) => {
    response.locals.receivedAtMs = dependencies.clock.getNowMs();
    next();
  };

  router.post(
    '/sync/push',
    recordArrivalTime,
    guards.user,
    admitRequest(async (request, response) => {
      const { user, sessionToken } = getSession(request);
      await readPushBody(request, response);
      await recordUsage(dependencies, user.id, request.get(APP_VERSION_HEADER));
      await queuePush(user.id, async () => {
        const { formatVersion, cursor, sentAtMs, records } = parsePushBody(request.body);
        requireCurrentFormat(formatVersion);
        const { cursorNumber } = await readSyncPosition(dependencies, user.id, cursor);
        requireAccurateClock(sentAtMs, response.locals.receivedAtMs);

        const result = await pushRecords(dependencies, user, records, sessionToken);
        const { revisionId } = await readSyncPosition(dependencies, user.id, cursor);
        response.json({
          ...result,
          cursor: formatCursor(cursorNumber, revisionId),
        } satisfies PushResponse);
      });
    }),
  );

  router.get(
    '/sync/pull',
    guards.user,
    admitRequest(async (request, response) => {
      const { user } = getSession(request);
      const query = parseInput(pullQuerySchema, request.query);
      await recordUsage(dependencies, user.id, request.get(APP_VERSION_HEADER));
      requireCurrentFormat(query.formatVersion);
      response.json(await pullRecords(dependencies, user, query));
    }),
  );

  router.post(
    '/sync/lookup',
    guards.user,
    readJsonBody,
    admitRequest(async (request, response) => {
      const { user } = getSession(request);
      const { ids } = parseInput(lookupRequestSchema, request.body);
      const recordsByEntity = await Promise.all(
        ENTITIES.map((entity) => readRecords(dependencies.pool, user.id, entity, ids)),
      );
      response.json({ records: recordsByEntity.flat() });
    }),
  );

  return router;
}
