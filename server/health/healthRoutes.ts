import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';

export function createHealthRoutes({ pool }: Dependencies): Router {
  return Router().get('/health', async (_request, response) => {
    await pool.query('SELECT 1').catch((cause: unknown) => {
      throw new ApiError('unavailable', 'The database is unreachable', { cause });
    });
    response.json({ status: 'ok' });
  });
}
