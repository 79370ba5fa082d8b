import { buffer } from 'node:stream/consumers';

import {
  MAX_OVERLAY_UPLOAD_BYTES,
  OVERLAY_UPLOAD_CONTENT_TYPE,
  overlayImageKeySchema,
  overlayInputSchema,
  type MediaFormat,
} from '@furrow/core';
import { Semaphore } from 'async-mutex';
import { Router, type Request } from 'express';
import { z } from 'zod';

import { getSession } from '../account/auth/authenticator';
import { requireProAccess } from '../billing/requireProAccess';
import type { Dependencies } from '../dependencies';
import type { Guards } from '../http/guards';
import { parseInput, readJsonBody } from '../http/parseInput';
import { readUpload } from '../media/readUpload';
import { renderThumbnail, requireImagePath, storeOverlayImage } from './overlayImages';
import { deleteOverlay, listOverlays, saveOverlay } from './overlayRecords';

/** A decoded image takes up to 400 MB and a thread of the pool that file access shares. */
const MAX_CONCURRENT_ENCODINGS = 2;

const UPLOAD_FORMAT: MediaFormat = {
  contentType: OVERLAY_UPLOAD_CONTENT_TYPE,
  maxBytes: MAX_OVERLAY_UPLOAD_BYTES,
  signature: [],
};

const overlayParamsSchema = z.object({ id: z.uuid() });
const imageParamsSchema = z.object({ key: overlayImageKeySchema });

function getProUserId(request: Request): string {
  const { user } = getSession(request);
  requireProAccess(user);
  return user.id;
}

export function createOverlayRoutes(dependencies: Dependencies, guards: Guards): Router {
  const { pool, mediaStore } = dependencies;
  const router = Router();
  const encodingSemaphore = new Semaphore(MAX_CONCURRENT_ENCODINGS);

  router.get('/overlays', guards.user, async (request, response) => {
    response.json({ overlays: await listOverlays(pool, getProUserId(request)) });
  });

  router.put('/overlays/:id', guards.user, readJsonBody, async (request, response) => {
    const userId = getProUserId(request);
    const { id } = parseInput(overlayParamsSchema, request.params);
    const input = parseInput(overlayInputSchema, request.body);
    response.json(await saveOverlay(dependencies, userId, id, input));
  });

  router.delete('/overlays/:id', guards.user, async (request, response) => {
    const userId = getProUserId(request);
    const { id } = parseInput(overlayParamsSchema, request.params);
    await deleteOverlay(dependencies, userId, id);
    response.sendStatus(204);
  });

  router.post('/overlays/images', guards.user, async (request, response) => {
    const userId = getProUserId(request);
    const upload = await buffer(readUpload(request, UPLOAD_FORMAT));
    await encodingSemaphore.runExclusive(async () => {
      response.status(201).json(await storeOverlayImage(dependencies, userId, upload));
    });
  });

  // Unlike `/media/:key`, this also serves an image whose overlay is not saved yet.
  router.get('/overlays/images/:key', guards.user, (request, response) => {
    const userId = getProUserId(request);
    const { key } = parseInput(imageParamsSchema, request.params);
    response.sendFile(key, { root: mediaStore.getUserDirectory(userId) });
  });

  router.get('/overlays/thumbnails/:key', guards.user, async (request, response) => {
    const userId = getProUserId(request);
    const { key } = parseInput(imageParamsSchema, request.params);
    const thumbnail = await renderThumbnail(await requireImagePath(dependencies, userId, key));
    response.type('webp').send(thumbnail);
  });

  return router;
}
