import type { Hunt } from '@furrow/core';

import type { RecordStorage } from '../storage/recordStorage';

/**
 * Calls `listener` when a local write finishes a hunt, or inserts one that the watch has finished.
 * Pulls and imports are ignored.
 */
export function onHuntFinish(storage: RecordStorage, listener: (hunt: Hunt) => void): void {
  storage.onWrite((writes) => {
    for (const { previous, next } of writes) {
      if (!next.isDirty || next.record.entity !== 'hunt') continue;
      const { id, updatedAt, payload } = next.record;
      const wasFinished =
        previous?.record.entity === 'hunt' && previous.record.payload?.status === 'finished';
      if (payload?.status !== 'finished' || payload.importId || wasFinished) continue;
      listener({ ...payload, id, updatedAt });
    }
  });
}
