import { feedbackSchema } from '@furrow/core';
import { Router } from 'express';

import { getSession } from '../account/auth/authenticator';
import type { Dependencies } from '../dependencies';
import type { Guards } from '../http/guards';
import { parseInput, readJsonBody } from '../http/parseInput';

export function createFeedbackRoutes({ pool, clock }: Dependencies, guards: Guards): Router {
  const router = Router();

  router.post('/feedback', guards.user, readJsonBody, async (request, response) => {
    const { id, topic, message, diagnostics } = parseInput(feedbackSchema, request.body);
    await pool.query(
      `INSERT INTO feedback (user_id, id, topic, message, diagnostics, received_at)
       VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
      [getSession(request).user.id, id, topic, message, diagnostics, new Date(clock.getNowMs())],
    );
    response.sendStatus(204);
  });

  return router;
}
