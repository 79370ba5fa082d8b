import {
  getMediaFormat,
  mediaKeyListSchema,
  mediaKeySchema,
  overlayImageKeySchema,
} from '@furrow/core';
import { Router } from 'express';
import { z } from 'zod';

import { getSession } from '../account/auth/authenticator';
import type { Dependencies } from '../dependencies';
import { createAdmissionControl } from '../http/admission';
import { ApiError } from '../http/apiError';
import type { Guards } from '../http/guards';
import { parseInput, readJsonBody } from '../http/parseInput';
import { validateRestoredImage } from '../overlays/overlayImages';
import { startRevision } from '../sync/recordTransaction';
import { addMediaUsage, requireMediaCapacity } from './mediaQuota';
import { getContentLength, readUpload } from './readUpload';
import { eraseLateUpload, isMediaReleased } from './releasedMedia';

const mediaParamsSchema = z.object({ key: mediaKeySchema });

export function createMediaRoutes(dependencies: Dependencies, guards: Guards): Router {
  const { pool, mediaStore, resourceLimits } = dependencies;
  const router = Router();
  const admitUpload = createAdmissionControl(resourceLimits.activeMediaUploads);

  router.put(
    '/media/:key',
    guards.media,
    admitUpload(async (request, response) => {
      const { user } = getSession(request);
      const { key } = parseInput(mediaParamsSchema, request.params);
      const chunks = readUpload(request, getMediaFormat(key));
      await requireMediaCapacity(dependencies, user.id, key, getContentLength(request));
      const sha256 = await mediaStore.writeFile(user.id, key, chunks, async (path) => {
        const isOverlayImage = overlayImageKeySchema.safeParse(key).success;
        if (isOverlayImage) await validateRestoredImage(pool, user.id, key, path);
      });
      await addMediaUsage(dependencies, user.id, key);
      await eraseLateUpload(dependencies, user.id, key);
      await startRevision(dependencies, user.id);
      response.json({ sha256 });
    }),
  );

  router.post('/media/missing', guards.media, readJsonBody, async (request, response) => {
    const { mediaKeys } = parseInput(mediaKeyListSchema, request.body);
    const storedKeys = new Set(await mediaStore.listMediaKeys(getSession(request).user.id));
    response.json({ mediaKeys: mediaKeys.filter((key) => !storedKeys.has(key)) });
  });

  router.get('/media/:key/checksum', guards.media, async (request, response) => {
    const { user } = getSession(request);
    const { key } = parseInput(mediaParamsSchema, request.params);
    const isReleased = await isMediaReleased(pool, user.id, key);
    const sha256 = isReleased ? null : await mediaStore.computeSha256(user.id, key);
    if (sha256 === null) throw new ApiError('not_found', `${key} is not uploaded, or was removed`);
    response.json({ sha256 });
  });

  router.get('/media/:key', guards.media, async (request, response) => {
    const { user } = getSession(request);
    const { key } = parseInput(mediaParamsSchema, request.params);
    if (await isMediaReleased(pool, user.id, key)) {
      throw new ApiError('not_found', `${key} was removed from its record`);
    }
    response.sendFile(key, { root: mediaStore.getUserDirectory(user.id) });
  });

  return router;
}
