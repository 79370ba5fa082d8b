import { contributionSchema, withdrawalSchema } from '@furrow/core';
import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import type { Guards } from '../http/guards';
import { parseInput, readJsonBody } from '../http/parseInput';

/** Neither route reads a session, and neither response reveals whether an id exists. */
export function createContributionRoutes({ pool }: Dependencies, guards: Guards): Router {
  const router = Router();

  router.post('/contrib', guards.anonymous, readJsonBody, async (request, response) => {
    const contribution = parseInput(contributionSchema, request.body);
    const { id, lat, lon, month, activeMinutes, areaM2, findCount, trashCount } = contribution;
    await pool.query(
      `INSERT INTO contributions
         (id, lat, lon, month, active_minutes, area_m2, find_count, trash_count)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT DO NOTHING`,
      [id, lat, lon, month, activeMinutes, areaM2, findCount, trashCount],
    );
    response.sendStatus(204);
  });

  router.post('/contrib/withdraw', guards.anonymous, readJsonBody, async (request, response) => {
    const { ids } = parseInput(withdrawalSchema, request.body);
    await pool.query('DELETE FROM contributions WHERE id = ANY ($1)', [ids]);
    response.sendStatus(204);
  });

  return router;
}
