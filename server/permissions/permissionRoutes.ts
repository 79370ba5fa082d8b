import { Router } from 'express';
import { z } from 'zod';

import { getSession } from '../auth/authenticator';
import type { Dependencies } from '../dependencies';
import type { Guards } from '../http/guards';
import { parseInput } from '../http/parseInput';
import { requestPermission } from './requestPermission';

const permissionParamsSchema = z.object({ id: z.uuid() });

export function createPermissionRoutes(dependencies: Dependencies, guards: Guards): Router {
  const router = Router();

  router.post('/permissions/:id/request', guards.user, async (request, response) => {
    const { id } = parseInput(permissionParamsSchema, request.params);
    response.json(await requestPermission(dependencies, getSession(request).user.id, id));
  });

  return router;
}
