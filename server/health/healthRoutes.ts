import { awaitWithTimeout } from '@furrow/core';
import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { requireFreeDiskSpace } from '../media/mediaQuota';
import { systemTimer } from '../time';

export function createHealthRoutes(dependencies: Dependencies): Router {
  const { pool, resourceLimits } = dependencies;

  async function awaitCheck(check: Promise<unknown>, failureMessage: string): Promise<void> {
    await awaitWithTimeout(check, resourceLimits.healthTimeoutMs, systemTimer).catch(
      (cause: unknown) => {
        throw new ApiError('unavailable', failureMessage, { cause });
      },
    );
  }

  return Router().get('/health', async (_request, response) => {
    await Promise.all([
      awaitCheck(pool.query('SELECT 1'), 'The database is unreachable'),
      awaitCheck(requireFreeDiskSpace(dependencies), 'The media volume is full or unreachable'),
    ]);
    response.json({ status: 'ok' });
  });
}
