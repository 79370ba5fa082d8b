import { getMediaFormat, mediaKeySchema, overlayImageKeySchema } from '@furrow/core';
import { Router } from 'express';
import { z } from 'zod';

import { getSession } from '../account/auth/authenticator';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import type { Guards } from '../http/guards';
import { parseInput } from '../http/parseInput';
import { readUpload } from './readUpload';
import { eraseLateUpload, isMediaReleased } from './releasedMedia';

const uploadParamsSchema = z.object({ key: mediaKeySchema });
const downloadParamsSchema = z.object({ key: mediaKeySchema.or(overlayImageKeySchema) });

export function createMediaRoutes(dependencies: Dependencies, guards: Guards): Router {
  const { pool, mediaStore } = dependencies;
  const router = Router();

  router.put('/media/:key', guards.media, async (request, response) => {
    const { user } = getSession(request);
    const { key } = parseInput(uploadParamsSchema, request.params);
    await mediaStore.writeFile(user.id, key, readUpload(request, getMediaFormat(key)));
    await eraseLateUpload(dependencies, user.id, key);
    response.sendStatus(204);
  });

  router.get('/media/:key', guards.media, async (request, response) => {
    const { user } = getSession(request);
    const { key } = parseInput(downloadParamsSchema, request.params);
    if (await isMediaReleased(pool, user.id, key)) {
      throw new ApiError('not_found', `${key} was removed from its record`);
    }
    response.sendFile(key, { root: mediaStore.getUserDirectory(user.id) });
  });

  return router;
}
