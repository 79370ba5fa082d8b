import {
  getNextUpdatedAt,
  overlaySchema,
  type Overlay,
  type OverlayInput,
  type SyncRecord,
} from '@furrow/core';

import type { Queryable } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { notifyUser } from '../push/topics';
import { selectLiveRecords } from '../sync/recordRows';
import {
  buildTombstone,
  readRecords,
  runRecordTransaction,
  writeRecords,
} from '../sync/recordTransaction';
import { requireImagePath } from './overlayImages';

function convertToOverlay({ id, updatedAt, payload }: SyncRecord): Overlay {
  return overlaySchema.parse({ id, updatedAt, ...payload });
}

export async function listOverlays(database: Queryable, userId: string): Promise<Overlay[]> {
  const filter = { sql: 'true ORDER BY created_at DESC, id', values: [] };
  const rows = await selectLiveRecords(database, userId, 'overlay', filter);
  return rows.map(({ record }) => convertToOverlay(record));
}

export async function saveOverlay(
  dependencies: Dependencies,
  userId: string,
  id: string,
  input: OverlayInput,
): Promise<Overlay> {
  // Deleting an overlay erases its image, so no two overlays may share one.
  if (!input.imageKey.includes(id)) {
    throw new ApiError('invalid_request', `imageKey: Expected the image of overlay ${id}`);
  }
  return runRecordTransaction(dependencies, userId, async (transaction) => {
    const [previous] = await readRecords(transaction, 'overlay', [id]);
    if (previous?.deletedAt) throw new ApiError('not_found', `Overlay ${id} was deleted`);
    await requireImagePath(dependencies, userId, input.imageKey);

    const updatedAt = getNextUpdatedAt(previous, transaction.nowMs);
    const createdAt = previous ? convertToOverlay(previous).createdAt : updatedAt;
    const payload = { ...input, createdAt };
    const next: SyncRecord = { entity: 'overlay', id, updatedAt, deletedAt: null, payload };
    await writeRecords(transaction, [{ previous, next }]);
    await notifyUser(transaction.client, userId);
    return convertToOverlay(next);
  });
}

/** Does nothing when the overlay is already deleted or never existed. */
export function deleteOverlay(
  dependencies: Dependencies,
  userId: string,
  id: string,
): Promise<void> {
  return runRecordTransaction(dependencies, userId, async (transaction) => {
    const [previous] = await readRecords(transaction, 'overlay', [id]);
    if (!previous || previous.deletedAt) return;

    const next = buildTombstone(previous, transaction.nowMs);
    await writeRecords(transaction, [{ previous, next }]);
    await notifyUser(transaction.client, userId);
  });
}
