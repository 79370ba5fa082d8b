import {
  buildTombstone,
  editRecord,
  formatTimestamp,
  overlaySchema,
  type Overlay,
  type OverlayChanges,
  type OverlayInput,
  type SyncRecord,
} from '@furrow/core';

import type { Queryable } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { readRecords, selectLiveRecords } from '../sync/recordRows';
import { runRecordTransaction, writeRecords } from '../sync/recordTransaction';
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
    const [previous] = await readRecords(transaction.client, userId, 'overlay', [id]);
    if (previous?.deletedAt) throw new ApiError('not_found', `Overlay ${id} was deleted`);
    await requireImagePath(dependencies, userId, input.imageKey);

    const createdAt = formatTimestamp(transaction.nowMs);
    const payload = { ...input, createdAt };
    const next: SyncRecord =
      previous?.entity === 'overlay'
        ? editRecord(previous, input, transaction.nowMs)
        : { entity: 'overlay', id, updatedAt: createdAt, deletedAt: null, payload };
    await writeRecords(transaction, [{ previous, next }]);
    return convertToOverlay(next);
  });
}

export function updateOverlay(
  dependencies: Dependencies,
  userId: string,
  id: string,
  changes: OverlayChanges,
): Promise<Overlay> {
  return runRecordTransaction(dependencies, userId, async (transaction) => {
    const [previous] = await readRecords(transaction.client, userId, 'overlay', [id]);
    if (previous?.entity !== 'overlay' || previous.deletedAt) {
      throw new ApiError('not_found', `Overlay ${id} is missing or deleted`);
    }
    const next = editRecord(previous, changes, transaction.nowMs);
    await writeRecords(transaction, [{ previous, next }]);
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
    const [previous] = await readRecords(transaction.client, userId, 'overlay', [id]);
    if (!previous || previous.deletedAt) return;

    const next = buildTombstone(previous, transaction.nowMs);
    await writeRecords(transaction, [{ previous, next }]);
  });
}
