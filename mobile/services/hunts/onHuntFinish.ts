import type { Hunt } from '@furrow/core';

import type { RecordStorage } from '../storage/recordStorage';

/** Calls `listener` when a local write sets a hunt's `status` to `finished`. Pulls are ignored. */
export function onHuntFinish(storage: RecordStorage, listener: (hunt: Hunt) => void): void {
  storage.onWrite((writes) => {
    for (const { previous, next } of writes) {
      if (!next.isDirty || next.record.entity !== 'hunt' || previous?.record.entity !== 'hunt') {
        continue;
      }
      const { id, updatedAt, payload } = next.record;
      const wasFinished = previous.record.payload?.status === 'finished';
      if (payload?.status === 'finished' && !wasFinished) listener({ ...payload, id, updatedAt });
    }
  });
}
