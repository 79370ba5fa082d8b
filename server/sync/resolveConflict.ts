import { isNewerVersion, type Entity, type SyncRecord } from '@furrow/core';

import type { EntityTable } from './entityTable';

/** Returns the version to keep. A tombstone wins whatever its time, and `stored` wins a tie. */
export function resolveConflict<E extends Entity>(
  pushed: SyncRecord<E>,
  stored: SyncRecord<E> | undefined,
  { mergeVersions }: Pick<EntityTable<E>, 'mergeVersions'>,
): SyncRecord<E> {
  if (stored?.deletedAt) return stored;
  if (!pushed.payload) return pushed;

  if (mergeVersions) {
    const { updatedAt, payload } = mergeVersions(
      { updatedAt: pushed.updatedAt, payload: pushed.payload },
      stored?.payload ? { updatedAt: stored.updatedAt, payload: stored.payload } : null,
    );
    return { ...pushed, updatedAt, payload };
  }
  return !stored || isNewerVersion(pushed, stored) ? pushed : stored;
}
