import { setImmediate } from 'node:timers/promises';

import { mapChunks } from '@furrow/core';

/** Another user's request can wait for one chunk at each of its queries. */
const CHUNK_RECORD_COUNT = 5;

/** Calls `visitRecord` for each of `records` in order, and lets other requests run in between. */
export async function visitRecords<T>(
  records: readonly T[],
  visitRecord: (record: T) => void,
): Promise<void> {
  await mapChunks(records, CHUNK_RECORD_COUNT, setImmediate, (chunk) => chunk.forEach(visitRecord));
}
