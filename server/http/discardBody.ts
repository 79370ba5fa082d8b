import { setTimeout } from 'node:timers/promises';

import { Mutex } from 'async-mutex';
import type { Request } from 'express';

/** A chunk has up to 64 KB, so all refused bodies together are read at up to 32 MB/s. */
const CHUNK_INTERVAL_MS = 2;

const throttleMutex = new Mutex();

/**
 * Reads the rest of a refused request's body, because many clients read no response until they
 * have sent it. It is throttled, so that a flood of refused bodies cannot occupy the event loop.
 */
export async function discardBody(request: Request): Promise<void> {
  const chunks = request.iterator({ destroyOnReturn: false });
  try {
    while (!(await chunks.next()).done) {
      await throttleMutex.runExclusive(() => setTimeout(CHUNK_INTERVAL_MS));
    }
  } catch (error) {
    request.log.debug({ err: error }, 'Refused request aborted');
  }
}
