import type { AccountResponse } from '@furrow/core';
import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import type { Guards } from '../http/guards';
import { deleteAccount } from './accountDeletion';
import { getSession } from './auth/authenticator';

export function createAccountRoutes(dependencies: Dependencies, guards: Guards): Router {
  const router = Router();

  router.get('/account', guards.portal, (request, response) => {
    response.json({ user: getSession(request).user } satisfies AccountResponse);
  });

  router.delete('/account', guards.user, async (request, response) => {
    response.json(await deleteAccount(dependencies, getSession(request).user.id));
  });

  return router;
}
