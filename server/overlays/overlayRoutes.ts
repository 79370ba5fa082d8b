import { buffer } from 'node:stream/consumers';

import {
  MAX_OVERLAY_UPLOAD_BYTES,
  OVERLAY_UPLOAD_CONTENT_TYPE,
  overlayChangesSchema,
  overlayImageKeySchema,
  overlayInputSchema,
  type MediaFormat,
} from '@furrow/core';
import { Router, type Request } from 'express';
import { z } from 'zod';

import { getSession } from '../account/auth/authenticator';
import { requireProAccess } from '../billing/requireProAccess';
import type { Dependencies } from '../dependencies';
import { createAdmissionControl } from '../http/admission';
import { createFairQueue } from '../http/fairQueue';
import type { Guards } from '../http/guards';
import { parseInput, readJsonBody } from '../http/parseInput';
import { readUpload } from '../media/readUpload';
import { renderThumbnail, requireImagePath, storeOverlayImage } from './overlayImages';
import { deleteOverlay, listOverlays, saveOverlay, updateOverlay } from './overlayRecords';

/** A decoded image takes hundreds of megabytes and a thread of the pool that file access shares. */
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
  const { pool, mediaStore, resourceLimits } = dependencies;
  const router = Router();
  const admitUpload = createAdmissionControl(resourceLimits.activeOverlayUploads);
  const queueEncoding = createFairQueue(MAX_CONCURRENT_ENCODINGS);

  router.get('/overlays', guards.portal, async (request, response) => {
    response.json({ overlays: await listOverlays(pool, getProUserId(request)) });
  });

  router.put('/overlays/:id', guards.portal, readJsonBody, async (request, response) => {
    const userId = getProUserId(request);
    const { id } = parseInput(overlayParamsSchema, request.params);
    const input = parseInput(overlayInputSchema, request.body);
    response.json(await saveOverlay(dependencies, userId, id, input));
  });

  router.patch('/overlays/:id', guards.portal, readJsonBody, async (request, response) => {
    const userId = getProUserId(request);
    const { id } = parseInput(overlayParamsSchema, request.params);
    const changes = parseInput(overlayChangesSchema, request.body);
    response.json(await updateOverlay(dependencies, userId, id, changes));
  });

  router.delete('/overlays/:id', guards.portal, async (request, response) => {
    const userId = getProUserId(request);
    const { id } = parseInput(overlayParamsSchema, request.params);
    await deleteOverlay(dependencies, userId, id);
    response.sendStatus(204);
  });

  router.post(
    '/overlays/images',
    guards.portal,
    admitUpload(async (request, response) => {
      const userId = getProUserId(request);
      const upload = await buffer(readUpload(request, UPLOAD_FORMAT));
      const image = await queueEncoding(userId, () =>
        storeOverlayImage(dependencies, userId, upload),
      );
      response.status(201).json(image);
    }),
  );

  // Unlike `/media/:key`, this also serves an image whose overlay is not saved yet.
  router.get('/overlays/images/:key', guards.portal, (request, response) => {
    const userId = getProUserId(request);
    const { key } = parseInput(imageParamsSchema, request.params);
    response.sendFile(key, { root: mediaStore.getUserDirectory(userId) });
  });

  router.get('/overlays/thumbnails/:key', guards.portal, async (request, response) => {
    const userId = getProUserId(request);
    const { key } = parseInput(imageParamsSchema, request.params);
    const imagePath = await requireImagePath(dependencies, userId, key);
    const thumbnail = await queueEncoding(userId, () => renderThumbnail(imagePath));
    response.type('webp').send(thumbnail);
  });

  return router;
}
